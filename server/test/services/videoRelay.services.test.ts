import { expect, it } from 'vitest';
import { createTestServer } from '../testServer.js';
import { launchVideoBrowser } from '../videoBrowser.js';
import { createVideoCall } from '../videoCall.js';
import { startCoturn } from './coturn.js';

const server = await createTestServer(await startCoturn());
const browser = await launchVideoBrowser();

it("decodes video through coturn with the server's credentials", async () => {
  // coturn checks the credentials' expiry against the system clock.
  server.clock.setTime(new Date().toISOString());
  const call = await createVideoCall(server);

  const { driver, officer } = await browser.connectVideoCall(server.url, call, {
    iceTransportPolicy: 'relay',
  });

  for (const page of [driver, officer]) {
    const { localCandidateType, decodedFrameCount } =
      await page.getConnectionStats();
    expect(localCandidateType).toBe('relay');
    expect(decodedFrameCount).toBeGreaterThan(0);
  }
});
