import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: Pool };

/** A Database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** Creates a connection pool, which `database.$client.end()` closes. */
export function createDatabase(databaseUrl: string, logger?: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // Without listeners on idle and on checked-out clients, a PostgreSQL restart ends the process.
  const logConnectionError = (error: Error): void =>
    logger?.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', client => client.on('error', logConnectionError));
  pool.on('release', (_error, client) =>
    client.off('error', logConnectionError),
  );

  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Builds a prepared query once per pool or connection instead of once per request. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Queryable) => Query,
): (database: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return database => {
    let query = queries.get(database);
    if (query === undefined) {
      query = prepareQuery(database);
      queries.set(database, query);
    }
    return query;
  };
}

/** For statements that always return one row. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected rowCount=1, actual rowCount=${rows.length}`);
  }
  return row;
}
