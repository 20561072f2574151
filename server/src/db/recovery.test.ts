import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createScenario, type Scenario } from '../../test/scenario.js';
import { createTestApp } from '../../test/testApp.js';
import { executeOnCluster } from '../../test/testDatabase.js';
import { isDatabaseUnavailable } from './connectionErrors.js';
import { createDatabase } from './database.js';
import { runTransaction } from './transaction.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

/** Terminates and refuses this database's connections, as a PostgreSQL restart does. */
async function runDuringOutage<Result>(callback: () => Promise<Result>) {
  await executeOnCluster(
    `ALTER DATABASE ${app.databaseName} ALLOW_CONNECTIONS false`,
  );
  try {
    await executeOnCluster(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${app.databaseName}' AND usename = current_user`,
    );
    await expect.poll(() => app.database.$client.totalCount).toBe(0);
    return await callback();
  } finally {
    await executeOnCluster(
      `ALTER DATABASE ${app.databaseName} ALLOW_CONNECTIONS true`,
    );
  }
}

it('fails the health check during an outage', async () => {
  const response = await runDuringOutage(() => app.api.get('/health'));

  expect(response).toMatchObject({
    status: 503,
    body: { code: 'database_unavailable' },
  });
});

it('treats a missing Unix socket as an outage', async () => {
  const database = createDatabase(
    `postgres://shirafu@/shirafu?host=${app.mediaDirectory}`,
  );
  onTestFinished(() => database.$client.end());

  await expect(database.execute('SELECT 1')).rejects.toSatisfy(
    isDatabaseUnavailable,
  );
});

it('queues a draft on a retry after an outage', async () => {
  const { id } = await scenario.createDraftWithPhoto();
  await runDuringOutage(() => scenario.queueRollCall(id));

  expect((await scenario.queueRollCall(id)).body).toMatchObject({
    status: 'queued',
  });
});

it('releases the client of a transaction whose connection is terminated', async () => {
  const pool = app.database.$client;

  await expect(
    runTransaction(app.database, transaction =>
      transaction.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`),
    ),
  ).rejects.toThrow();

  expect(pool.idleCount).toBe(pool.totalCount);
});
