import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import { systemClock, type Clock } from './clock.js';
import type { Config } from './config.js';
import type { AppContext } from './context.js';
import { createDatabase } from './db/database.js';
import { assertDatabaseIsMigrated } from './db/migrate.js';
import { createMediaStorage } from './features/media/mediaStorage.js';
import { startJobs } from './jobs/scheduler.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { createRealtimeServer } from './realtime/realtimeServer.js';

/** Longer than a reverse proxy's usual 60 s, so that the proxy never reuses a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface ServerOptions {
  config: Config;
  clock?: Clock;
  logger?: Logger;
}

interface RunningServer {
  url: string;
  /** Stops accepting connections and waits for running requests and jobs. */
  close(): Promise<void>;
}

/** Starts the HTTP API, the sockets and the jobs. */
export async function startServer({
  config,
  clock = systemClock,
  logger = createLogger(config.logLevel),
}: ServerOptions): Promise<RunningServer> {
  const mediaStorage = await createMediaStorage(config.media);
  const mailer = createSmtpMailer(config);
  const database = createDatabase(config.databaseUrl, logger);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  try {
    await assertDatabaseIsMigrated(database);
    await once(httpServer.listen(config.port, config.host), 'listening');
  } catch (error) {
    await database.$client.end();
    throw error;
  }

  const realtime = createRealtimeServer({ config, database, clock, logger });
  const context: AppContext = {
    config,
    database,
    clock,
    logger,
    mailer,
    mediaStorage,
    publisher: realtime.publisher,
  };
  httpServer.on('request', createApp(context));
  realtime.attach(httpServer);
  const jobs = startJobs(context);

  return {
    url: getListeningUrl(httpServer),
    async close() {
      drainConnections(httpServer);
      // realtime.close() also closes httpServer.
      await Promise.all([jobs.stop(), realtime.close()]);
      await database.$client.end();
    },
  };
}

function getListeningUrl(httpServer: Server): string {
  const { address, family, port } = httpServer.address() as AddressInfo;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Closes each keep-alive connection once its request ends, and all of them after the timeout. */
function drainConnections(httpServer: Server): void {
  const interval = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  httpServer.once('close', () => {
    clearInterval(interval);
    clearTimeout(timeout);
  });
}
