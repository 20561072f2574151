import type { Server } from 'socket.io';
import { createHandshakeMiddleware } from '../../realtime/handshakeMiddleware.js';
import type { RealtimeContext } from '../../realtime/realtimeContext.js';
import { registerPageReplacement } from './pageReplacement.js';
import { registerSignalRelay } from './signalRelay.js';
import { authorizeVideoHandshake } from './videoAuthorization.js';
import { findEndedRollCallIds } from './videoSessionRepository.js';
import {
  endSocket,
  getLocalSockets,
  type VideoSocket,
  type VideoSocketNamespace,
} from './videoSocket.js';

interface VideoNamespace {
  /** Makes every process end the call of rollCallId if it is no longer in session. */
  announceRollCallChange(rollCallId: string): void;
  /** Ends this process's calls that are no longer in session. */
  revalidateCalls(): Promise<void>;
  getAuthSessionIds(): string[];
  disconnectAuthSession(authSessionId: string): void;
}

export function createVideoNamespace(
  io: Server,
  context: RealtimeContext,
): VideoNamespace {
  const { database, clock, logger } = context;
  const namespace = io.of('/video') as VideoSocketNamespace;

  async function disconnectEndedCalls(sockets: VideoSocket[]): Promise<void> {
    const rollCallIds = sockets.map(socket => socket.data.rollCallId);
    const endedIds = new Set(
      await findEndedRollCallIds(database, rollCallIds, clock.now()),
    );
    for (const socket of sockets) {
      if (endedIds.has(socket.data.rollCallId)) endSocket(socket, 'call_ended');
    }
  }

  function handleRollCallChange(rollCallId: string): void {
    const sockets = getLocalSockets(namespace).filter(
      socket => socket.data.rollCallId === rollCallId,
    );
    disconnectEndedCalls(sockets).catch((error: unknown) =>
      logger.warn({ err: error, rollCallId }, 'Call revalidation failed'),
    );
  }

  namespace.use(
    createHandshakeMiddleware(logger, async (socket: VideoSocket) => {
      socket.data = await authorizeVideoHandshake(
        context,
        socket.handshake.auth,
      );
    }),
  );
  registerSignalRelay(namespace, context);
  registerPageReplacement(namespace);
  namespace.on('roll_call_changed', handleRollCallChange);

  return {
    announceRollCallChange(rollCallId) {
      namespace.serverSideEmit('roll_call_changed', rollCallId);
      handleRollCallChange(rollCallId);
    },
    revalidateCalls() {
      return disconnectEndedCalls(getLocalSockets(namespace));
    },
    getAuthSessionIds() {
      return getLocalSockets(namespace).map(
        socket => socket.data.authSessionId,
      );
    },
    disconnectAuthSession(authSessionId) {
      for (const socket of getLocalSockets(namespace)) {
        if (socket.data.authSessionId === authSessionId)
          endSocket(socket, 'unauthorized');
      }
    },
  };
}
