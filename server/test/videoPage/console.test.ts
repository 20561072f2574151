import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, expect, it } from 'vitest';
import { createTestServer } from '../testServer.js';
import { launchVideoBrowser } from '../videoBrowser.js';
import { createVideoCall } from '../videoCall.js';

const CONSOLE_HTML = `<!doctype html>
<iframe name="video" allow="camera; microphone; autoplay"></iframe>
<iframe name="sibling"></iframe>
<script>
  const messages = [];
  addEventListener('message', event => messages.push(JSON.parse(event.data)));
</script>`;

const consoleServer = createServer((_request, response) =>
  response.setHeader('Content-Type', 'text/html').end(CONSOLE_HTML),
);
await once(consoleServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => once(consoleServer.close(), 'close'));
const consoleOrigin = `http://127.0.0.1:${(consoleServer.address() as AddressInfo).port}`;

const server = await createTestServer({ CONSOLE_ORIGINS: consoleOrigin });
const browser = await launchVideoBrowser();

async function openConsole() {
  const page = await browser.openPage();
  await page.goto(consoleOrigin);

  const pollVideoFrame = (expression: string) =>
    expect.poll(() => page.frame('video')?.evaluate(expression));
  const pollMessages = () => expect.poll(() => page.evaluate('messages'));

  async function joinCall() {
    const call = await createVideoCall(server);
    await page.evaluate(
      `document.querySelector('iframe').src = '${server.url}/video/#token=${call.officerToken}'`,
    );
    await pollVideoFrame('pageProbe.getLiveTracks()').toHaveLength(2);
    return call;
  }

  return { page, pollVideoFrame, pollMessages, joinCall };
}

it('reports consecutive calls in one iframe to the console', async () => {
  const { joinCall, pollMessages } = await openConsole();
  const { scenario, rollCallId } = await joinCall();
  await scenario.recordVerdict(rollCallId);
  await pollMessages().toHaveLength(3);

  await joinCall();

  await pollMessages().toEqual([
    { type: 'ready' },
    { type: 'state', state: 'connecting' },
    { type: 'state', state: 'ended' },
    { type: 'ready' },
    { type: 'state', state: 'connecting' },
  ]);
});

it('accepts commands from the parent window only', async () => {
  const { page, joinCall, pollVideoFrame } = await openConsole();
  await joinCall();

  await page
    .frame('sibling')
    ?.evaluate(
      `parent.frames.video.postMessage('{"type":"set_muted","isMuted":true}', '*')`,
    );
  await page.evaluate(
    `frames.video.postMessage('{"type":"flip_camera"}', '*')`,
  );

  await pollVideoFrame('pageProbe.getFacingModes()').toEqual([
    'user',
    'environment',
  ]);
  await pollVideoFrame('pageProbe.getLiveTracks()').toContainEqual({
    kind: 'audio',
    enabled: true,
  });
});
