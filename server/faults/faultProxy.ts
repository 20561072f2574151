import { once } from 'node:events';
import {
  createServer,
  request as createRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import type { RegisterCleanup } from '../test/processes/childProcess.js';
import type { NetworkFault } from './faultPlan.js';

/** Forwards HTTP requests to serverUrl, and applies the next of networkFaults to each. */
export async function startFaultProxy(
  serverUrl: string,
  networkFaults: NetworkFault[],
  registerCleanup: RegisterCleanup,
) {
  const appliedFaults: NetworkFault[] = [];
  const repeats: Promise<unknown>[] = [];

  function openUpstreamRequest({ url, method, headers }: IncomingMessage) {
    return createRequest(serverUrl + url, { method, headers });
  }

  async function forwardRequest(request: IncomingMessage, body: Buffer) {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      openUpstreamRequest(request)
        .on('response', resolve)
        .on('error', reject)
        .end(body);
    });
    const { statusCode = 502, headers } = response;
    return { statusCode, headers, body: await buffer(response) };
  }

  function repeatRequest(
    request: IncomingMessage,
    body: Buffer,
    delayMs: number,
  ) {
    const repeat = setTimeout(delayMs).then(() =>
      forwardRequest(request, body),
    );
    repeats.push(Promise.allSettled([repeat]));
  }

  async function truncateRequest(request: IncomingMessage, body: Buffer) {
    const upstreamRequest = openUpstreamRequest(request);
    await new Promise<void>((resolve, reject) => {
      upstreamRequest
        .on('error', reject)
        .write(body.subarray(0, body.length / 2), error =>
          error ? reject(error) : resolve(),
        );
    });
    upstreamRequest.destroy();
  }

  /** Resolves to null if the client gets no response. */
  async function applyFault(request: IncomingMessage, fault: NetworkFault) {
    const body = await buffer(request);
    switch (fault.type) {
      case 'none':
        return forwardRequest(request, body);
      case 'concurrentRepeat':
        repeatRequest(request, body, 0);
        return forwardRequest(request, body);
      case 'lateRepeat':
        repeatRequest(request, body, fault.repeatDelayMs);
        return forwardRequest(request, body);
      case 'droppedResponse':
        await forwardRequest(request, body);
        return null;
      case 'truncatedRequest':
        await truncateRequest(request, body);
        return null;
    }
  }

  let requestCount = 0;

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    const fault = networkFaults[requestCount++ % networkFaults.length];
    if (!fault) throw new Error('networkFaults is empty');
    const upstreamResponse = await applyFault(request, fault);
    appliedFaults.push(fault);
    if (upstreamResponse) {
      const { statusCode, headers, body } = upstreamResponse;
      response.writeHead(statusCode, headers).end(body);
    } else {
      response.destroy();
    }
  }

  const proxy = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(async () => {
    await once(proxy.close(), 'close');
  });

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    appliedFaults,
    waitForRepeats: () => Promise.all(repeats),
  };
}
