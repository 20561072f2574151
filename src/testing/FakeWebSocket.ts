import { server } from './fakeServer';

const NAMESPACE_CONNECT_PREFIX = '40/events,';
const EVENT_PREFIX = '42/events,';
const OPEN_PACKET =
  '0{"sid":"1","upgrades":[],"pingInterval":86400000,"pingTimeout":20000}';

/** Replaces the global WebSocket and plays the server's side of the socket.io protocol. */
export class FakeWebSocket {
  onopen?: () => void;
  onerror?: (error: Error) => void;
  onmessage?: (event: { data: string }) => void;

  constructor() {
    setTimeout(() => {
      if (!server.acceptsSockets) {
        return this.onerror?.(new Error('Connection refused'));
      }
      this.onopen?.();
      this.receivePacket(OPEN_PACKET);
    }, 0);
  }

  send(packet: string): void {
    if (!packet.startsWith(NAMESPACE_CONNECT_PREFIX)) return;
    const { token } = JSON.parse(packet.slice(NAMESPACE_CONNECT_PREFIX.length));
    if (token !== server.token) return;
    server.sockets.add(this);
    this.receivePacket(`${NAMESPACE_CONNECT_PREFIX}{"sid":"1"}`);
  }

  close(): void {
    server.sockets.delete(this);
  }

  receiveEvent(name: string, payload: object): void {
    this.receivePacket(EVENT_PREFIX + JSON.stringify([name, payload]));
  }

  private receivePacket(data: string): void {
    setTimeout(() => this.onmessage?.({ data }), 0);
  }
}
