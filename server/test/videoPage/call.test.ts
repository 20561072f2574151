import { describe, expect, it } from 'vitest';
import { createTestServer } from '../testServer.js';
import {
  expectVideoInBothDirections,
  launchVideoBrowser,
} from '../videoBrowser.js';
import { createVideoCall } from '../videoCall.js';

const server = await createTestServer();
const browser = await launchVideoBrowser();

async function connectCall() {
  const call = await createVideoCall(server);
  return { ...call, ...(await browser.connectVideoCall(server.url, call)) };
}

it('caps the bitrates', async () => {
  const { driver } = await connectCall();

  const { maxBitrates } = await driver.getConnectionStats();

  expect(maxBitrates).toEqual({ audio: 32_000, video: 450_000 });
});

describe.each([
  { role: 'driver', peerRole: 'officer' },
  { role: 'officer', peerRole: 'driver' },
] as const)('the $role page', ({ role, peerRole }) => {
  it('connects when it joins first', async () => {
    const call = await createVideoCall(server);
    const firstPage = await browser.openVideoPage(
      server.url,
      call[`${role}Token`],
    );
    await firstPage.page.locator('#self-video.has-frame').waitFor();

    const secondPage = await browser.openVideoPage(
      server.url,
      call[`${peerRole}Token`],
    );

    await expectVideoInBothDirections(firstPage, secondPage);
  });

  it('rejoins with the same token after a reload', async () => {
    const call = await connectCall();

    await call[role].page.reload();

    await call[role].expectRemoteVideo();
    await call[peerRole].expectRemoteVideo();
  });
});

describe('recovery', () => {
  async function expectIceRestart(
    { driver, officer }: Awaited<ReturnType<typeof connectCall>>,
    interrupt: () => Promise<void>,
  ) {
    const { localUsernameFragment } = await driver.getConnectionStats();
    const connectionCount = await driver.runProbe(probe =>
      probe.getConnectionCount(),
    );

    await interrupt();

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

  it('restarts ICE after a dropped socket', async () => {
    const call = await connectCall();

    await expectIceRestart(call, () =>
      call.driver.runProbe(probe => probe.closeSockets()),
    );
  });

  it('restarts ICE after a network change', async () => {
    const call = await connectCall();

    await expectIceRestart(call, () =>
      call.officer.runProbe(probe => probe.dispatchWindowEvent('online')),
    );
  });

  it('sends video again after the camera track ends', async () => {
    const { driver, officer } = await connectCall();

    await driver.runProbe(probe => probe.endVideoTrack());

    await driver.pollProbe(probe => probe.getFacingModes()).toHaveLength(2);
    await expectVideoInBothDirections(driver, officer);
  });
});
