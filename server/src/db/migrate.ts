import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, DatabaseError } from 'pg';
import type { Database } from './database.js';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies pending migrations. An advisory lock serializes concurrent calls. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(
      "SELECT pg_advisory_lock(hashtext('shirafu_migrations'))",
    );
    await migrate(drizzle({ client }), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
  } finally {
    await client.end();
  }
}

export async function assertDatabaseIsMigrated(
  database: Database,
): Promise<void> {
  const expectedCount = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  }).length;
  const appliedCount = await countAppliedMigrations(database);
  if (appliedCount < expectedCount) {
    throw new Error(
      `The database has ${appliedCount} of ${expectedCount} migrations. Run "npm run db:migrate".`,
    );
  }
}

async function countAppliedMigrations(database: Database): Promise<number> {
  try {
    const { rows } = await database.$client.query(
      'SELECT id FROM drizzle.__drizzle_migrations',
    );
    return rows.length;
  } catch (error) {
    if (
      error instanceof DatabaseError &&
      error.code === UNDEFINED_TABLE_SQLSTATE
    )
      return 0;
    throw error;
  }
}
