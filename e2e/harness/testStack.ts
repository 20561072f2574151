import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { preview } from 'vite';
import { startBackend, type Backend } from '../../dev/services/backend';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/services/postgres';
import { createBackendPlugin } from '../../dev/vite/backendPlugin';
import { createDatabase, type Database } from '../../server/src/db/database';
import { migrateDatabase } from '../../server/src/db/migrate';
import { TestClock } from './TestClock';

export interface TestStack extends Backend {
  clock: TestClock;
  database: Database;
  previewUrl: string;
  /** The officer tokens that the preview hands to OfficerSimulator. */
  simulatorTokens: string[];
}

/** Starts the real server on a throwaway database, and serves the output of `buildPreview`, on free ports. */
export async function startTestStack(
  previewBuildDirectory: string,
): Promise<TestStack> {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `shirafu_e2e_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'shirafu-media-'));

  const clock = new TestClock();
  const backend = await startBackend(
    {
      DATABASE_URL: databaseUrl,
      PORT: '0',
      // The preview routes this host to its proxy, so it need not name the server's port.
      PUBLIC_URL: 'http://shirafu.localhost',
      SECRET_KEY: randomBytes(32).toString('hex'),
      MEDIA_DIRECTORY: mediaDirectory,
    },
    clock,
  );

  const simulatorTokens: string[] = [];
  const previewServer = await preview({
    configFile: false,
    logLevel: 'silent',
    plugins: [createBackendPlugin(backend, simulatorTokens)],
    build: { outDir: previewBuildDirectory },
    preview: { host: '127.0.0.1', port: 0 },
  });
  const { port } = previewServer.httpServer.address() as AddressInfo;

  return {
    ...backend,
    clock,
    database,
    previewUrl: `http://127.0.0.1:${port}`,
    simulatorTokens,
    async close() {
      await previewServer.close();
      await Promise.all([backend.close(), database.$client.end()]);
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
