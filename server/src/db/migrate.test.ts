import { expect, it, onTestFinished } from 'vitest';
import { cloneDatabase } from '../../test/testDatabase.js';
import { createDatabase } from './database.js';
import { assertDatabaseIsMigrated, migrateDatabase } from './migrate.js';

async function createEmptyDatabase() {
  const { url, drop } = await cloneDatabase();
  const database = createDatabase(url);
  onTestFinished(async () => {
    await database.$client.end();
    await drop();
  });
  return { url, database };
}

it('names the command that an empty database needs', async () => {
  const { database } = await createEmptyDatabase();

  await expect(assertDatabaseIsMigrated(database)).rejects.toThrow(
    'npm run db:migrate',
  );
});

it('migrates from several processes at once', async () => {
  const { url, database } = await createEmptyDatabase();

  await Promise.all([
    migrateDatabase(url),
    migrateDatabase(url),
    migrateDatabase(url),
  ]);

  await expect(assertDatabaseIsMigrated(database)).resolves.toBeUndefined();
});
