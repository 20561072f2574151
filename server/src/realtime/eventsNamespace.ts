import type { Namespace, Server, Socket } from 'socket.io';
import { findPrincipal } from '../features/auth/authSessions.js';
import type { Change, ChangeEvent } from './changePublisher.js';
import {
  createHandshakeMiddleware,
  HandshakeError,
} from './handshakeMiddleware.js';
import type { RealtimeContext } from './realtimeContext.js';

interface ChangeEvents {
  changed: (event: ChangeEvent) => void;
}

interface Subscription {
  authSessionId: string;
  room: string;
}

type NoEvents = Record<string, never>;
type EventsSocket = Socket<NoEvents, ChangeEvents, NoEvents, Subscription>;

interface EventsNamespace {
  emitChange(change: Change): void;
  getAuthSessionIds(): string[];
  disconnectAuthSession(authSessionId: string): void;
}

const getDriverRoom = (driverId: string): string => `driver:${driverId}`;
const getOfficersRoom = (companyId: string): string => `officers:${companyId}`;

async function authorizeSubscription(
  context: RealtimeContext,
  token: unknown,
): Promise<Subscription> {
  const principal =
    typeof token === 'string' ? await findPrincipal(context, token) : null;
  if (!principal) throw new HandshakeError('unauthorized');

  const { authSessionId, role, accountId, companyId } = principal;
  return {
    authSessionId,
    room:
      role === 'driver' ? getDriverRoom(accountId) : getOfficersRoom(companyId),
  };
}

export function createEventsNamespace(
  io: Server,
  context: RealtimeContext,
): EventsNamespace {
  const namespace = io.of('/events') as Namespace<
    NoEvents,
    ChangeEvents,
    NoEvents,
    Subscription
  >;
  namespace.use(
    createHandshakeMiddleware(context.logger, async (socket: EventsSocket) => {
      socket.data = await authorizeSubscription(
        context,
        socket.handshake.auth.token,
      );
    }),
  );
  namespace.on('connection', socket => void socket.join(socket.data.room));

  return {
    emitChange({ resource, id, companyId, driverId }) {
      namespace
        .to([getDriverRoom(driverId), getOfficersRoom(companyId)])
        .emit('changed', { resource, id });
    },
    getAuthSessionIds() {
      return [...namespace.sockets.values()].map(
        socket => socket.data.authSessionId,
      );
    },
    disconnectAuthSession(authSessionId) {
      for (const socket of namespace.sockets.values()) {
        if (socket.data.authSessionId === authSessionId)
          socket.disconnect(true);
      }
    },
  };
}
