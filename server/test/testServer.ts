import { afterAll, afterEach } from 'vitest';
import type { Config } from '../src/config.js';
import { startServer } from '../src/server.js';
import { FakeClock, INITIAL_TIME } from './fakeClock.js';
import { createTestEnvironment } from './testApp.js';

/** Starts an instance on an existing database and closes it after the test file. */
export async function startServerInstance({
  config,
  clock,
}: {
  config: Config;
  clock: FakeClock;
}) {
  const server = await startServer({ config, clock });
  afterAll(() => server.close());
  return { url: server.url };
}

/** Serves the HTTP API with sockets and jobs on loopback. Call it at the top level of a file. */
export async function createTestServer(overrides: Record<string, string> = {}) {
  const testEnvironment = await createTestEnvironment(overrides);
  const clock = new FakeClock();
  const { url } = await startServerInstance({ ...testEnvironment, clock });
  afterEach(() => clock.setTime(INITIAL_TIME));
  return { ...testEnvironment, clock, url };
}
