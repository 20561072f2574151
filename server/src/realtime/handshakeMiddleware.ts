import type { Logger } from 'pino';
import type { Socket } from 'socket.io';

/** Refuses a handshake. The client receives the message as its `connect_error`. */
export class HandshakeError extends Error {}

export function createHandshakeMiddleware<
  NamespaceSocket extends Pick<Socket, 'conn'>,
>(
  logger: Logger,
  authorizeSocket: (socket: NamespaceSocket) => Promise<void>,
): (socket: NamespaceSocket, next: (error?: Error) => void) => void {
  return (socket, next) => {
    authorizeSocket(socket).then(
      () => next(),
      (error: unknown) => {
        if (error instanceof HandshakeError) return next(error);
        // A client never retries a refused handshake, but it reconnects after a closed transport.
        logger.error({ err: error }, 'Socket authorization failed');
        socket.conn.close();
      },
    );
  };
}
