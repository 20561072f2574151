import type { Namespace, Socket } from 'socket.io';
import type {
  EndReason,
  VideoClientEvents,
  VideoRole,
  VideoServerEvents,
} from './signalingProtocol.js';
import type { VideoGrant } from './videoSessionTokens.js';

export interface VideoSocketData extends VideoGrant {
  joinedAtMs: number;
}

export type PageAnnouncement = Pick<
  VideoSocketData,
  'rollCallId' | 'role' | 'joinedAtMs'
>;

/** A client's arguments are unknown until validated. */
type UnvalidatedEvents = Record<
  keyof VideoClientEvents,
  (...values: unknown[]) => void
>;

interface InterServerEvents {
  page_joined: (page: PageAnnouncement) => void;
  roll_call_changed: (rollCallId: string) => void;
}

export type VideoSocket = Socket<
  UnvalidatedEvents,
  VideoServerEvents,
  InterServerEvents,
  VideoSocketData
>;
export type VideoSocketNamespace = Namespace<
  UnvalidatedEvents,
  VideoServerEvents,
  InterServerEvents,
  VideoSocketData
>;

export function getRoleRoom(rollCallId: string, role: VideoRole): string {
  return `${rollCallId}:${role}`;
}

/** Returns the sockets of this process only. */
export function getLocalSockets(
  namespace: VideoSocketNamespace,
): VideoSocket[] {
  return [...namespace.sockets.values()];
}

export function endSocket(socket: VideoSocket, reason: EndReason): void {
  socket.emit('ended', reason);
  socket.disconnect(true);
}
