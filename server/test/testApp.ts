import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, inject } from 'vitest';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createDatabase } from '../src/db/database.js';
import { createMediaStorage } from '../src/features/media/mediaStorage.js';
import { createLogger } from '../src/logger.js';
import type { Change } from '../src/realtime/changePublisher.js';
import { ApiClient } from './apiClient.js';
import { createEnvironmentVariables } from './environmentVariables.js';
import { FakeClock, INITIAL_TIME } from './fakeClock.js';
import { FakeMailer } from './fakeMailer.js';
import { cloneDatabase, executeOnCluster } from './testDatabase.js';

/**
 * Creates a migrated database, a media directory and their configuration, and removes them after
 * the test file. Call it at the top level of the file.
 */
export async function createTestEnvironment(
  overrides: Record<string, string> = {},
) {
  const testDatabase = await cloneDatabase(inject('templateDatabaseName'));
  // A throwaway database does not need to wait for the disk at each commit.
  await executeOnCluster(
    `ALTER DATABASE ${testDatabase.name} SET synchronous_commit = off`,
  );
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'shirafu-test-'));
  const environment = createEnvironmentVariables({
    DATABASE_URL: testDatabase.url,
    MEDIA_DIRECTORY: mediaDirectory,
    ...overrides,
  });
  const database = createDatabase(testDatabase.url);

  afterAll(async () => {
    await database.$client.end();
    await testDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  });
  return {
    environment,
    config: parseConfig(environment),
    database,
    databaseName: testDatabase.name,
    mediaDirectory,
  };
}

/** Serves the HTTP API on loopback, without sockets or jobs. Call it at the top level of a file. */
export async function createTestApp(overrides: Record<string, string> = {}) {
  const testEnvironment = await createTestEnvironment(overrides);
  const logLines: string[] = [];
  const publishedChanges: Change[] = [];
  const context = {
    ...testEnvironment,
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    logger: createLogger('info', { write: line => logLines.push(line) }),
    mediaStorage: await createMediaStorage(testEnvironment.config.media),
    publisher: {
      publishChange: (change: Change) => void publishedChanges.push(change),
    },
  };
  const httpServer = createApp(context).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  afterEach(() => {
    context.clock.setTime(INITIAL_TIME);
    context.mailer.isAvailable = true;
  });
  afterAll(() => once(httpServer.close(), 'close'));
  return {
    ...context,
    url,
    logLines,
    publishedChanges,
    api: new ApiClient(url),
  };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
