import { createSocket } from 'node:dgram';
import { once } from 'node:events';

// RFC 8489, sections 5 and 14.1.
const HEADER_LENGTH = 20;
const BINDING_REQUEST = 0x0001;
const BINDING_SUCCESS_RESPONSE = 0x0101;
const MAPPED_ADDRESS = 0x0001;
const FAMILY_IPV4 = 0x0001;

function createBindingResponse(
  request: Buffer,
  address: string,
  port: number,
): Buffer {
  const attribute = Buffer.alloc(12);
  attribute.writeUInt16BE(MAPPED_ADDRESS, 0);
  attribute.writeUInt16BE(attribute.length - 4, 2);
  attribute.writeUInt16BE(FAMILY_IPV4, 4);
  attribute.writeUInt16BE(port, 6);
  attribute.set(address.split('.').map(Number), 8);

  const header = Buffer.from(request.subarray(0, HEADER_LENGTH));
  header.writeUInt16BE(BINDING_SUCCESS_RESPONSE, 0);
  header.writeUInt16BE(attribute.length, 2);
  return Buffer.concat([header, attribute]);
}

/**
 * Gives each peer the ICE candidate 127.0.0.1. Without a real capture permission, Chromium offers
 * only an mDNS name, which needs a default route and multicast, and so fails offline or on a VPN.
 */
export async function startLoopbackStunServer(): Promise<{
  url: string;
  close(): Promise<void>;
}> {
  const socket = createSocket('udp4', (request, { address, port }) => {
    if (
      request.length >= HEADER_LENGTH &&
      request.readUInt16BE(0) === BINDING_REQUEST
    ) {
      socket.send(createBindingResponse(request, address, port), port, address);
    }
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  return {
    url: `stun:127.0.0.1:${socket.address().port}`,
    close: () => new Promise(resolve => socket.close(resolve)),
  };
}
