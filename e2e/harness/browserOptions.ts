import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import {
  findChromiumPath,
  LOOPBACK_WEBRTC_ARGUMENTS,
} from '../../server/test/chromium';

const DISABLED_FEATURES = [
  // Chromium otherwise spends a second of CPU on each new context's invisible address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, so it repeats the entries that these tests rely on.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Passes no fake-media flag: the preview's stand-ins supply every photo and stream. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [
      ...LOOPBACK_WEBRTC_ARGUMENTS,
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
}

export const DEFAULT_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;
