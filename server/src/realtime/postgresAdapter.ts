import { setTimeout } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

const POOL_SIZE = 4;
const DATABASE_TIMEOUT_MS = 5000;
const CLOSE_POLL_INTERVAL_MS = 10;

/**
 * The adapter neither handles errors on its LISTEN client nor releases it after a disconnection.
 * The first would end the process and the second would exhaust the pool, so the pool does both.
 */
function createAdapterPool(
  databaseUrl: string,
  onError: (error: Error) => void,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    keepAlive: true,
  });
  const checkedOutClients = new Set<PoolClient>();

  pool.on('error', onError);
  pool.on('acquire', client => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', client => {
    client.on('error', onError);
    client.on('end', () => {
      if (checkedOutClients.has(client)) client.release(true);
    });
  });
  return pool;
}

/** Fans broadcasts out to every server process. Call the returned close() after io.close(). */
export function installPostgresAdapter(
  io: Server,
  databaseUrl: string,
  logger: Logger,
): { close(): Promise<void> } {
  const pool = createAdapterPool(databaseUrl, logError);
  io.adapter(createAdapter(pool, { errorHandler: logError }));

  function logError(error: Error): void {
    if (!pool.ending) logger.warn({ err: error }, 'Socket fan-out failed');
  }

  /** An adapter that is closed while it connects still acquires a client or schedules a retry. */
  async function closeAdapterUntilPoolEnds(): Promise<void> {
    while (!pool.ended) {
      await setTimeout(CLOSE_POLL_INTERVAL_MS);
      await io.sockets.adapter.close();
    }
  }

  return {
    async close() {
      await Promise.all([pool.end(), closeAdapterUntilPoolEnds()]);
    },
  };
}
