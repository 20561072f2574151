import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import type { Database, Queryable } from './database.js';

const connections = new WeakMap<PoolClient, Queryable>();

/**
 * Use this instead of `database.transaction()`, which does not release its pool client if BEGIN
 * fails and would therefore exhaust the pool over several PostgreSQL restarts.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const connection =
      connections.get(client) ?? drizzle({ client, casing: 'snake_case' });
    connections.set(client, connection);
    // Unlike Drizzle's transaction object, connection is reused, and with it its prepared queries.
    return await connection.transaction(() => callback(connection));
  } finally {
    client.release();
  }
}
