import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { parseJsonBody } from './jsonBody.js';

it('refuses a request whose client disconnected before its body was read', async () => {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const clientRequest = createRequest({
    host: '127.0.0.1',
    port: (server.address() as AddressInfo).port,
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
  });
  const parserError = new Promise<unknown>(resolve => {
    app.use((request, response) => {
      request.socket.once('close', () =>
        parseJsonBody(request, response, resolve),
      );
      clientRequest.destroy();
    });
  });

  await once(clientRequest.end('{}'), 'error');

  expect(await parserError).toMatchObject({ code: 'malformed_request' });
});
