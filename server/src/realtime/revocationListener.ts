import { Client } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = 1000;

interface RevocationListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onRevoked: (authSessionId: string) => void;
  /** Called after every connection, since notifications sent while disconnected are lost. */
  onListening: () => void;
}

/** Receives the notifications of the auth_sessions_revocation trigger. */
export function startRevocationListener(options: RevocationListenerOptions): {
  close(): Promise<void>;
} {
  let isClosed = false;
  let reconnectTimeout: NodeJS.Timeout | undefined;
  let pendingClient = connectClient();

  function logError(error: unknown): void {
    options.logger.warn({ err: error }, 'Revocation listener disconnected');
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimeout);
    if (isClosed) return;
    reconnectTimeout = setTimeout(() => {
      pendingClient = connectClient();
    }, RECONNECT_DELAY_MS);
  }

  async function connectClient(): Promise<Client> {
    const client = new Client({
      connectionString: options.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('error', logError);
    client.on('end', scheduleReconnect);
    client.on('notification', ({ payload }) => {
      if (payload) options.onRevoked(payload);
    });

    try {
      await client.connect();
      await client.query('LISTEN auth_session_revoked');
      options.onListening();
    } catch (error) {
      logError(error);
      await client.end();
    }
    return client;
  }

  return {
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimeout);
      await (await pendingClient).end();
    },
  };
}
