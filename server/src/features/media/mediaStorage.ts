import { mkdir, open } from 'node:fs/promises';
import { join } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { DriverContract } from 'flydrive/types';
import type { Config, S3Config } from '../../config.js';

const S3_TIMEOUT_MS = 10_000;

export interface MediaStorage {
  writePhoto(photoKey: string, jpeg: Uint8Array): Promise<void>;
  readPhoto(photoKey: string): Promise<Uint8Array>;
  /** Succeeds if the photo does not exist. */
  deletePhoto(photoKey: string): Promise<void>;
}

export async function createMediaStorage(
  config: Config['media'],
): Promise<MediaStorage> {
  const disk = new Disk(
    'directory' in config
      ? await createDirectoryDriver(config.directory)
      : await createS3Driver(config),
  );

  return {
    async writePhoto(photoKey, jpeg) {
      const storagePath = getStoragePath(photoKey);
      await disk.put(storagePath, jpeg, { contentType: 'image/jpeg' });
      if ('directory' in config)
        await syncFile(join(config.directory, storagePath));
    },
    readPhoto: photoKey => disk.getBytes(getStoragePath(photoKey)),
    deletePhoto: photoKey => disk.delete(getStoragePath(photoKey)),
  };
}

/** Shards the photos over 256 directories. */
function getStoragePath(photoKey: string): string {
  return `${photoKey.slice(0, 2)}/${photoKey}`;
}

/** An acknowledged photo must survive a power failure, like the row that references it. */
async function syncFile(filePath: string): Promise<void> {
  const file = await open(filePath, 'r+');
  try {
    await file.sync();
  } finally {
    await file.close();
  }
}

async function createDirectoryDriver(
  directory: string,
): Promise<DriverContract> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return new FSDriver({ location: directory, visibility: 'private' });
}

async function createS3Driver(config: S3Config): Promise<DriverContract> {
  // Imported on demand: the AWS SDK adds startup time and memory.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new S3Driver({
    bucket: config.bucket,
    region: config.region,
    endpoint: config.endpoint,
    forcePathStyle: config.endpoint !== undefined,
    credentials: {
      accessKeyId: config.accessKeyId,
      secretAccessKey: config.secretAccessKey,
    },
    requestHandler: {
      connectionTimeout: S3_TIMEOUT_MS,
      socketTimeout: S3_TIMEOUT_MS,
    },
    visibility: 'private',
    supportsACL: false,
  });
}
