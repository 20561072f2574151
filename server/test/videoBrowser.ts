import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { chromium, type Page } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import type {
  PageProbe,
  ProbeOptions,
} from '../video-page/test/pageProbeTypes.js';
import {
  FAKE_MEDIA_DEVICE_ARGUMENTS,
  findChromiumPath,
  LOOPBACK_WEBRTC_ARGUMENTS,
} from './chromium.js';
import type { RegisterCleanup } from './processes/childProcess.js';

/** Longer than the default, because each probe is two round trips to the browser. */
const PROBE_INTERVAL_MS = 100;
/** More frames than a jitter buffer holds on loopback. */
const EXPECTED_NEW_FRAME_COUNT = 4;

interface VideoPageOptions extends ProbeOptions {
  permissions?: string[];
  /** Fragment parameters other than the token. */
  parameters?: Record<string, string>;
  registerCleanup?: RegisterCleanup;
}

export class VideoPage {
  constructor(readonly page: Page) {}

  /** The callback runs in the browser, so it cannot refer to the test's variables. */
  async runProbe<Result>(
    callback: (probe: PageProbe) => Result | Promise<Result>,
  ) {
    const probeHandle =
      await this.page.evaluateHandle<PageProbe>('window.pageProbe');
    return probeHandle.evaluate(callback);
  }

  pollProbe<Result>(callback: (probe: PageProbe) => Result | Promise<Result>) {
    return expect.poll(() => this.runProbe(callback), {
      interval: PROBE_INTERVAL_MS,
    });
  }

  getConnectionStats() {
    return this.runProbe(probe => probe.getConnectionStats());
  }

  async expectLastMessage(expectedMessage: object) {
    await this.pollProbe(probe => probe.getMessages().at(-1)).toEqual(
      expectedMessage,
    );
  }

  /** Expects the connected page to decode further frames and to show them. */
  async expectRemoteVideo() {
    await this.expectLastMessage({ type: 'state', state: 'connected' });
    const { decodedFrameCount } = await this.getConnectionStats();
    await this.pollProbe(
      async probe => (await probe.getConnectionStats()).decodedFrameCount,
    ).toBeGreaterThanOrEqual(decodedFrameCount + EXPECTED_NEW_FRAME_COUNT);
    await this.page.locator('#remote-video.has-frame').waitFor();
  }
}

export async function expectVideoInBothDirections(
  ...videoPages: [VideoPage, VideoPage]
) {
  await Promise.all(videoPages.map(videoPage => videoPage.expectRemoteVideo()));
}

async function bundleProbe() {
  const { outputFiles } = await build({
    entryPoints: [
      fileURLToPath(
        new URL('../video-page/test/pageProbe.ts', import.meta.url),
      ),
    ],
    globalName: 'probeModule',
    bundle: true,
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}

/** Launches Chromium with a synthetic camera. Call it at the top level of a file. */
export async function launchVideoBrowser() {
  const probeScript = await bundleProbe();
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: [
      ...LOOPBACK_WEBRTC_ARGUMENTS,
      ...FAKE_MEDIA_DEVICE_ARGUMENTS,
      '--deny-permission-prompts',
    ],
  });
  // One context for the file, because a new context is much slower to open than a new page.
  const context = await browser.newContext({
    viewport: { width: 240, height: 320 },
  });
  afterAll(() => browser.close());

  /** Opens a blank page that by default closes after the test. */
  async function openPage({
    permissions = ['camera', 'microphone'],
    registerCleanup = onTestFinished,
    ...probeOptions
  }: VideoPageOptions = {}) {
    if (permissions.length === 0) await context.clearPermissions();
    await context.grantPermissions(permissions);
    const page = await context.newPage();
    registerCleanup(() => page.close());
    await page.addInitScript(
      `${probeScript}probeModule.installProbe(${JSON.stringify(probeOptions)});`,
    );
    return page;
  }

  /** Loads the video page of the server at serverUrl as the app's WebView does. */
  async function openVideoPage(
    serverUrl: string,
    token: string,
    options: VideoPageOptions = {},
  ) {
    const page = await openPage(options);
    const fragment = new URLSearchParams({
      token,
      ...options.parameters,
    }).toString();
    await page.goto(`${serverUrl}/video/#${fragment}`);
    return new VideoPage(page);
  }

  /** Opens both pages of a call and waits until each shows the other's video. */
  async function connectVideoCall(
    serverUrl: string,
    call: { driverToken: string; officerToken: string },
    options: VideoPageOptions = {},
  ) {
    const [driver, officer] = await Promise.all([
      openVideoPage(serverUrl, call.driverToken, options),
      openVideoPage(serverUrl, call.officerToken, options),
    ]);
    await expectVideoInBothDirections(driver, officer);
    return { driver, officer };
  }

  return { openPage, openVideoPage, connectVideoCall };
}
