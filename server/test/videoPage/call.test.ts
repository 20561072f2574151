import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../cleanupStack.js';
import { createTestServer } from '../testServer.js';
import {
  expectVideoInBothDirections,
  launchVideoBrowser,
  type VideoPage,
} from '../videoBrowser.js';
import { createVideoCall } from '../videoCall.js';

const server = await createTestServer();
const browser = await launchVideoBrowser();

it.each([
  ['driver', 'officer'],
  ['officer', 'driver'],
] as const)(
  'connects when the %s joins before the %s',
  async (firstRole, secondRole) => {
    const call = await createVideoCall(server);
    const firstPage = await browser.openVideoPage(
      server.url,
      call[`${firstRole}Token`],
    );
    await firstPage.page.locator('#self-video.has-frame').waitFor();

    const secondPage = await browser.openVideoPage(
      server.url,
      call[`${secondRole}Token`],
    );

    await expectVideoInBothDirections(firstPage, secondPage);
  },
);

// The tests share one call, because opening a page is slow. Each leaves the call connected.
describe('a connected call', () => {
  const { registerCleanup, runCleanups } = createCleanupStack();
  let pages: Record<'driver' | 'officer', VideoPage>;

  // Not beforeAll, in which expect.poll is unavailable.
  beforeEach(async () => {
    pages ??= await browser.connectVideoCall(
      server.url,
      await createVideoCall(server),
      { registerCleanup },
    );
  });

  afterAll(runCleanups);

  async function expectIceRestart(interruptCall: () => Promise<void>) {
    const { driver, officer } = pages;
    const { localUsernameFragment } = await driver.getConnectionStats();
    const connectionCount = await driver.runProbe(probe =>
      probe.getConnectionCount(),
    );

    await interruptCall();

    await driver
      .pollProbe(
        async probe => (await probe.getConnectionStats()).localUsernameFragment,
      )
      .not.toBeOneOf([localUsernameFragment, undefined]);
    await expectVideoInBothDirections(driver, officer);
    expect(await driver.runProbe(probe => probe.getConnectionCount())).toBe(
      connectionCount,
    );
  }

  it('caps the bitrates', async () => {
    const { maxBitrates } = await pages.driver.getConnectionStats();

    expect(maxBitrates).toEqual({ audio: 32_000, video: 450_000 });
  });

  it('restarts ICE after a dropped socket', async () => {
    await expectIceRestart(() =>
      pages.driver.runProbe(probe => probe.closeSockets()),
    );
  });

  it('restarts ICE after a network change', async () => {
    await expectIceRestart(() =>
      pages.officer.runProbe(probe => probe.dispatchWindowEvent('online')),
    );
  });

  it('sends video again after the camera track ends', async () => {
    await pages.driver.runProbe(probe => probe.endVideoTrack());

    await pages.driver
      .pollProbe(probe => probe.getLiveTracks())
      .toHaveLength(2);
    await expectVideoInBothDirections(pages.driver, pages.officer);
  });

  it.each(['driver', 'officer'] as const)(
    'resumes after a reload of the %s page',
    async role => {
      await pages[role].page.reload();

      // Until the reloaded page connects, the other page still reports its previous connection.
      await pages[role].expectRemoteVideo();
      await expectVideoInBothDirections(pages.driver, pages.officer);
    },
  );
});
