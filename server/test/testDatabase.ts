import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { loadEnvironment } from '../src/config.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

const DEFAULT_DATABASE_URL =
  'postgres://shirafu:shirafu@localhost:5432/shirafu_dev';

/** Uses the cluster and role of DATABASE_URL, never its database. */
function getDatabaseUrl(databaseName: string) {
  const url = new URL(loadEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeOnCluster(statement: string) {
  const client = new Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a uniquely named copy of templateName. The default template has no tables. */
export async function cloneDatabase(templateName = 'template0') {
  const name = `shirafu_test_${randomBytes(8).toString('hex')}`;
  await executeOnCluster(
    `CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)}`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => executeOnCluster(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
