import { randomUUID } from 'node:crypto';
import type { Clock } from '../../server/src/clock';
import { parseConfig, type Config } from '../../server/src/config';
import { startServer } from '../../server/src/server';
import { startLoopbackStunServer } from './loopbackStunServer';
import { SmtpCaptureServer } from './SmtpCaptureServer';

export interface Backend {
  config: Config;
  /** The address that the server listens on, which may differ from config.publicUrl. */
  serverUrl: string;
  smtpServer: SmtpCaptureServer;
  close(): Promise<void>;
}

/** Starts the real server in this process, on loopback, with local SMTP and STUN servers. */
export async function startBackend(
  environment: Record<string, string | undefined>,
  clock?: Clock,
): Promise<Backend> {
  const smtpServer = new SmtpCaptureServer();
  const stunServer = await startLoopbackStunServer();
  const config = parseConfig({
    ...environment,
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    SMTP_URL: await smtpServer.listen(),
    MAIL_FROM: 'Shirafu <no-reply@example.com>',
    TURN_URLS: [stunServer.url, environment.TURN_URLS]
      .filter(Boolean)
      .join(','),
    TURN_SECRET: environment.TURN_SECRET || randomUUID(),
  });
  const server = await startServer({ config, clock });

  return {
    config,
    serverUrl: server.url,
    smtpServer,
    async close() {
      await server.close();
      await Promise.all([smtpServer.close(), stunServer.close()]);
    },
  };
}
