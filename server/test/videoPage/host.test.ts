import { describe, expect, it } from 'vitest';
import { createTestServer } from '../testServer.js';
import { launchVideoBrowser } from '../videoBrowser.js';
import { createVideoCall } from '../videoCall.js';

const server = await createTestServer();
const browser = await launchVideoBrowser();

async function openDriverPage(
  options?: Parameters<typeof browser.openPage>[0],
) {
  const call = await createVideoCall(server);
  return {
    ...call,
    driver: await browser.openVideoPage(server.url, call.driverToken, options),
  };
}

async function openCapturingDriverPage() {
  const call = await openDriverPage();
  await call.driver.page.locator('#self-video.has-frame').waitFor();
  return call;
}

describe('errors', () => {
  it('reports a denied permission', async () => {
    const { driver } = await openDriverPage({ permissions: [] });

    await driver.expectLastMessage({
      type: 'error',
      reason: 'permission_denied',
    });
  });

  it('reports a camera that stays busy', async () => {
    const { driver } = await openDriverPage({ busyCaptureCount: 100 });

    await driver.expectLastMessage({
      type: 'error',
      reason: 'media_unavailable',
    });
  });

  it('reports an invalid token', async () => {
    const driver = await browser.openVideoPage(server.url, 'invalid');

    await driver.expectLastMessage({ type: 'error', reason: 'unauthorized' });
  });
});

describe('capture', () => {
  it('retries while the photo screen releases the camera', async () => {
    const { driver } = await openDriverPage({ busyCaptureCount: 1 });

    await driver.pollProbe(probe => probe.getLiveTracks()).toHaveLength(2);
  });

  it('replaces a track that was muted in the background', async () => {
    const { driver } = await openCapturingDriverPage();

    await driver.runProbe(probe => {
      probe.setHidden(true);
      probe.muteVideoTrack();
      probe.setHidden(false);
    });

    await driver
      .pollProbe(probe => probe.getFacingModes())
      .toEqual(['user', 'user']);
  });

  it('stops when the verdict ends the call', async () => {
    const { driver, scenario, rollCallId } = await openCapturingDriverPage();

    await scenario.recordVerdict(rollCallId);

    await driver.expectLastMessage({ type: 'state', state: 'ended' });
    expect(await driver.runProbe(probe => probe.getLiveTracks())).toEqual([]);
  });

  it('stops on pagehide', async () => {
    const { driver } = await openCapturingDriverPage();

    await driver.runProbe(probe => probe.dispatchWindowEvent('pagehide'));

    expect(await driver.runProbe(probe => probe.getLiveTracks())).toEqual([]);
  });
});

describe('commands', () => {
  it("flips the camera on Android's document event", async () => {
    const { driver } = await openDriverPage();

    await driver.runProbe(probe =>
      probe.sendCommand({ type: 'flip_camera' }, 'document'),
    );

    await driver
      .pollProbe(probe => probe.getFacingModes())
      .toEqual(['user', 'environment']);
  });

  it('stays muted after a flip', async () => {
    const { driver } = await openCapturingDriverPage();

    await driver.runProbe(probe => {
      probe.sendCommand({ type: 'set_muted', isMuted: true }, 'window');
      probe.sendCommand({ type: 'flip_camera' }, 'window');
    });

    await driver.pollProbe(probe => probe.getFacingModes()).toHaveLength(2);
    expect(await driver.runProbe(probe => probe.getLiveTracks())).toEqual([
      { kind: 'audio', enabled: false },
      { kind: 'video', enabled: true },
    ]);
  });
});

it('shows a play button until a tap if playback requires a gesture', async () => {
  const { driver } = await openDriverPage({
    requiresGesture: true,
    parameters: { lang: 'en' },
  });
  const playButton = driver.page.getByRole('button', {
    name: 'Tap to start video and sound',
  });

  await playButton.click();

  expect(await playButton.isVisible()).toBe(false);
});
