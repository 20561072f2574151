import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { createVideoNamespace } from '../features/videoSessions/videoNamespace.js';
import type { Change, ChangePublisher } from './changePublisher.js';
import { createEventsNamespace } from './eventsNamespace.js';
import { HandshakeError } from './handshakeMiddleware.js';
import { installPostgresAdapter } from './postgresAdapter.js';
import type { RealtimeContext } from './realtimeContext.js';
import { findRevokedAuthSessionIds } from './revocationRepository.js';
import { startRevocationListener } from './revocationListener.js';

const MESSAGE_MAX_BYTES = 64 * 1024;
/** The longest that a socket outlives its auth session or call when a notification is lost. */
const REVALIDATION_INTERVAL_MS = 10_000;

interface RealtimeServer {
  publisher: ChangePublisher;
  attach(httpServer: HttpServer): void;
  /** Closes the sockets, which clients then reconnect, and the attached HTTP server. */
  close(): Promise<void>;
}

export function createRealtimeServer(context: RealtimeContext): RealtimeServer {
  const { config, database, clock, logger } = context;
  // Without HTTP long-polling, a load balancer needs no sticky sessions.
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MESSAGE_MAX_BYTES,
  });
  const adapter = installPostgresAdapter(io, config.databaseUrl, logger);
  // The main namespace always exists and would otherwise accept anonymous sockets.
  io.use((_socket, next) => next(new HandshakeError('unauthorized')));
  const events = createEventsNamespace(io, context);
  const video = createVideoNamespace(io, context);

  function disconnectAuthSession(authSessionId: string): void {
    events.disconnectAuthSession(authSessionId);
    video.disconnectAuthSession(authSessionId);
  }

  async function disconnectRevokedAuthSessions(): Promise<void> {
    const authSessionIds = [
      ...events.getAuthSessionIds(),
      ...video.getAuthSessionIds(),
    ];
    const revokedIds = await findRevokedAuthSessionIds(
      database,
      authSessionIds,
      clock.now(),
    );
    revokedIds.forEach(disconnectAuthSession);
  }

  function revalidateSockets(): void {
    Promise.all([
      disconnectRevokedAuthSessions(),
      video.revalidateCalls(),
    ]).catch((error: unknown) =>
      logger.warn({ err: error }, 'Socket revalidation failed'),
    );
  }

  function publishChange(change: Change): void {
    try {
      events.emitChange(change);
      if (change.resource === 'rollCall')
        video.announceRollCallChange(change.id);
    } catch (error) {
      logger.error(
        { err: error, resource: change.resource, id: change.id },
        'Change publication failed',
      );
    }
  }

  const revalidationInterval = setInterval(
    revalidateSockets,
    REVALIDATION_INTERVAL_MS,
  );
  const revocationListener = startRevocationListener({
    databaseUrl: config.databaseUrl,
    logger,
    onRevoked: disconnectAuthSession,
    onListening: revalidateSockets,
  });

  return {
    publisher: { publishChange },
    attach(httpServer) {
      io.attach(httpServer);
    },
    async close() {
      clearInterval(revalidationInterval);
      await io.close();
      await Promise.all([revocationListener.close(), adapter.close()]);
    },
  };
}
