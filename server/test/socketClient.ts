import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import type { JoinResult } from '../src/features/videoSessions/signalingProtocol.js';

export const OFFER = {
  type: 'offer',
  negotiationId: 1,
  connectionId: 1,
  sdp: 'v=0',
};
export const ANSWER = { type: 'answer', negotiationId: 1, sdp: 'v=0' };

/** Rejects with the server's refusal. The socket records its events and closes after the test. */
export async function connectSocket(namespaceUrl: string, auth: object) {
  const socket = io(namespaceUrl, {
    auth,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) =>
    events.push({ name, payload }),
  );
  socket.on('disconnect', reason =>
    events.push({ name: 'disconnect', payload: reason }),
  );
  onTestFinished(() => void socket.disconnect());
  await new Promise<void>((resolve, reject) =>
    socket
      .once('connect', resolve)
      .once('connect_error', reject)
      .once('disconnect', reason => reject(new Error(reason))),
  );

  function getPayloads(eventName: string) {
    return events
      .filter(({ name }) => name === eventName)
      .map(({ payload }) => payload);
  }

  /** Returns the payload of the first event with eventName, also if it has already arrived. */
  async function waitForEvent(eventName: string) {
    await expect
      .poll(() => events.map(({ name }) => name))
      .toContain(eventName);
    return getPayloads(eventName)[0];
  }

  return { socket, getPayloads, waitForEvent };
}

export function connectEventsSocket(serverUrl: string, token: unknown) {
  return connectSocket(`${serverUrl}/events`, { token });
}

export async function connectVideoSocket(
  serverUrl: string,
  token: unknown,
  joinedAtMs?: number,
) {
  const client = await connectSocket(`${serverUrl}/video`, {
    token,
    joinedAtMs,
  });
  return {
    ...client,
    joinResult: (await client.waitForEvent('joined')) as JoinResult,
    sendSignal: (signal: unknown): Promise<unknown> =>
      client.socket.emitWithAck('signal', signal),
    reportPeerConnected: (): Promise<unknown> =>
      client.socket.emitWithAck('peer_connected'),
  };
}
