import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { afterAll } from 'vitest';
import { startProcess } from '../processes/childProcess.js';
import {
  createTemporaryDirectory,
  findAvailablePort,
} from './serviceResources.js';

const BUCKET = 'shirafu-photos';

async function createPortArguments(component: string, httpPort?: number) {
  const grpcPort = await findAvailablePort();
  // SeaweedFS creates this socket at a fixed path and does not always remove it.
  afterAll(() =>
    rm(`/tmp/seaweedfs-${component}-grpc-${grpcPort}.sock`, { force: true }),
  );
  return [
    `-${component}.port=${httpPort ?? (await findAvailablePort())}`,
    `-${component}.port.grpc=${grpcPort}`,
  ];
}

/**
 * Starts SeaweedFS on loopback for the test file, with one bucket that requires credentials.
 * During its first 15 s it can delay a write while it waits for more volume servers.
 */
export async function startSeaweedFs() {
  const directory = await createTemporaryDirectory();
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'shirafu',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin'],
  };
  await writeFile(
    join(directory, 's3.json'),
    JSON.stringify({ identities: [identity] }),
  );

  const s3Port = await findAvailablePort();
  const { waitUntilReady } = await startProcess(
    'weed',
    [
      'server',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      `-dir=${directory}`,
      '-master.volumeSizeLimitMB=16',
      '-volume.max=32',
      '-volume.minFreeSpace=0',
      '-filer.localSocket=filer.sock',
      '-s3',
      '-s3.config=s3.json',
      '-s3.localSocket=s3.sock',
      '-s3.port.iceberg=0',
      ...(await createPortArguments('master')),
      ...(await createPortArguments('volume')),
      ...(await createPortArguments('filer')),
      ...(await createPortArguments('s3', s3Port)),
    ],
    {
      cwd: directory,
      env: { PATH: process.env.PATH, HOME: directory, TMPDIR: directory },
    },
    afterAll,
  );

  const endpoint = `http://127.0.0.1:${s3Port}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  afterAll(() => client.destroy());
  await waitUntilReady(() => client.createBucket({ Bucket: BUCKET }));

  return {
    environment: {
      S3_BUCKET: BUCKET,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    async listFileNames() {
      const { Contents: objects = [] } = await client.listObjectsV2({
        Bucket: BUCKET,
      });
      return objects.map(object => object.Key?.split('/').at(-1));
    },
  };
}
