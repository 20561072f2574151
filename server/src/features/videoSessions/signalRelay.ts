import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { RealtimeContext } from '../../realtime/realtimeContext.js';
import {
  signalSchemasByRole,
  type Acknowledge,
  type Acknowledgement,
} from './signalingProtocol.js';
import { createIceServers } from './turnCredentials.js';
import { recordPeerConnection } from './videoSessionRepository.js';
import {
  endSocket,
  getRoleRoom,
  type VideoSocket,
  type VideoSocketNamespace,
} from './videoSocket.js';

/** Per role and call. A negotiation takes about 30 messages on a host with several interfaces. */
export const MESSAGE_RATE_LIMIT = { points: 150, duration: 10 };

const PEER_ROLES = { driver: 'officer', officer: 'driver' } as const;

function isAcknowledge(value: unknown): value is Acknowledge {
  return typeof value === 'function';
}

function relaySignal(socket: VideoSocket, payload: unknown): Acknowledgement {
  const { rollCallId, role } = socket.data;
  const signal = signalSchemasByRole[role].safeParse(payload);
  if (!signal.success) return 'invalid';
  socket
    .to(getRoleRoom(rollCallId, PEER_ROLES[role]))
    .emit('signal', signal.data);
  return 'accepted';
}

/** Passes each page's signals to the other role's page and stores its connection report. */
export function registerSignalRelay(
  namespace: VideoSocketNamespace,
  { config, database, clock, logger }: RealtimeContext,
): void {
  const rateLimiter = new RateLimiterMemory(MESSAGE_RATE_LIMIT);

  async function handleMessage(
    socket: VideoSocket,
    acknowledge: unknown,
    processMessage: () => Acknowledgement | Promise<Acknowledgement>,
  ): Promise<void> {
    const { rollCallId, role, expiresAt } = socket.data;
    if (clock.now() >= expiresAt) return endSocket(socket, 'call_ended');

    try {
      const acknowledgement = await rateLimiter
        .consume(getRoleRoom(rollCallId, role))
        .then(processMessage, () => 'rate_limited' as const);
      if (isAcknowledge(acknowledge)) acknowledge(acknowledgement);
    } catch (error) {
      // Without an acknowledgement, the page reconnects and sends the message again.
      logger.error({ err: error, rollCallId, role }, 'Video message failed');
    }
  }

  namespace.on('connection', socket => {
    const { rollCallId, role, joinedAtMs } = socket.data;
    void socket.join(getRoleRoom(rollCallId, role));
    socket.on('signal', (payload, acknowledge) => {
      void handleMessage(socket, acknowledge, () =>
        relaySignal(socket, payload),
      );
    });
    socket.on('peer_connected', acknowledge => {
      void handleMessage(socket, acknowledge, async () => {
        await recordPeerConnection(database, socket.data, clock.now());
        return 'accepted' as const;
      });
    });
    socket.emit('joined', {
      role,
      joinedAtMs,
      iceServers: createIceServers(config.turn, socket.data),
    });
  });
}
