import { once } from 'node:events';
import { connect, type AddressInfo } from 'node:net';
import { PassThrough } from 'node:stream';
import express, { type Response } from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { handleError } from '../../http/errorHandler.js';
import { createRequestLogger } from '../../http/requestLogger.js';
import { createLogger } from '../../logger.js';
import { sendCsv } from './csvStream.js';

const LARGE_CHUNK = 'x'.repeat(1024 ** 2);

/** Serves the chunks that the test writes to `source`. */
async function startCsvServer() {
  const source = new PassThrough({ objectMode: true });
  const responses: Response[] = [];
  async function* readChunks(): AsyncGenerator<string, void> {
    yield* source;
  }
  const server = express()
    .use(createRequestLogger(createLogger('silent')))
    .get('/', (_request, response) => {
      responses.push(response);
      return sendCsv(response, 'export.csv', readChunks());
    })
    .use(handleError)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;

  function sendRawRequest(httpVersion: string) {
    const socket = connect(port, '127.0.0.1');
    socket.write(`GET / HTTP/${httpVersion}\r\nHost: localhost\r\n\r\n`);
    onTestFinished(() => void socket.destroy());
    return socket;
  }
  return { source, responses, sendRawRequest, url: `http://127.0.0.1:${port}` };
}

it('answers with an error status if the first chunk fails', async () => {
  const { source, responses, url } = await startCsvServer();
  const response = fetch(url);
  await expect.poll(() => responses.length).toBe(1);

  source.destroy(new Error('The query failed'));

  expect((await response).status).toBe(500);
});

it('fails the download if a later chunk fails', async () => {
  const { source, url } = await startCsvServer();
  source.write('header\r\n');
  const response = await fetch(url);

  source.destroy(new Error('The query failed'));

  await expect(response.text()).rejects.toThrow('terminated');
});

it('resets an HTTP/1.0 connection if a later chunk fails', async () => {
  const { source, sendRawRequest } = await startCsvServer();
  source.write('header\r\n');
  const socket = sendRawRequest('1.0');
  await once(socket, 'data');

  source.destroy(new Error('The query failed'));

  await expect(once(socket, 'end')).rejects.toThrow('ECONNRESET');
});

it('reads no further chunk while the client is not reading', async () => {
  const { source, responses, sendRawRequest } = await startCsvServer();
  for (let index = 0; index < 100; index += 1) source.write(LARGE_CHUNK);

  await once(sendRawRequest('1.1'), 'readable');

  await expect.poll(() => responses[0]?.writableNeedDrain).toBe(true);
  expect(responses[0]?.writableLength).toBeLessThan(2 * LARGE_CHUNK.length);
});

it('stops reading when the client disconnects', async () => {
  const { source, sendRawRequest } = await startCsvServer();
  for (let index = 0; index < 100; index += 1) source.write(LARGE_CHUNK);
  const socket = sendRawRequest('1.1');
  await once(socket, 'readable');

  socket.destroy();

  await expect.poll(() => source.destroyed).toBe(true);
});
