import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { loadEnvironment } from '../../server/src/config';
import { SetupError } from './SetupError';

const DEFAULT_DATABASE_URL =
  'postgres://shirafu:shirafu@localhost:5432/shirafu_dev';
const CONNECTION_TIMEOUT_MS = 5000;

const INVALID_AUTHORIZATION_CLASS = '28';
const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns DATABASE_URL from the environment or server/.env, or the default. */
export function getDatabaseUrl(): string {
  const databaseUrl = loadEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL;
  if (
    !/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(databaseUrl) ||
    !URL.canParse(databaseUrl)
  ) {
    throw new SetupError(
      'DATABASE_URL is invalid. Set it to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
  return databaseUrl;
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

function describeFailure(error: unknown, { host, port, user }: Client): string {
  if (!(error instanceof DatabaseError)) {
    return `Cannot connect to PostgreSQL at ${host}:${port}. Start it, or set DATABASE_URL in server/.env.`;
  }
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS)) {
    return `PostgreSQL refused the role "${user}". Create it as the README shows, or set DATABASE_URL in server/.env.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `PostgreSQL: ${error.message}. As a superuser, run: ALTER ROLE "${user}" CREATEDB;`;
  }
  return `PostgreSQL: ${error.message}`;
}

async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new SetupError(describeFailure(error, client), { cause: error });
  } finally {
    await client.end();
  }
}

/** Connects to the `postgres` database, because the one in databaseUrl may not exist. */
function executeMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  return executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    statement,
  );
}

function isMissingDatabaseError(error: unknown): boolean {
  return (
    error instanceof SetupError &&
    error.cause instanceof DatabaseError &&
    error.cause.code === INVALID_CATALOG_NAME
  );
}

export function assertPostgresReachable(databaseUrl: string): Promise<void> {
  return executeMaintenanceStatement(databaseUrl, 'SELECT 1');
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!isMissingDatabaseError(error)) throw error;
    await executeMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
