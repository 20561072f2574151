import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import {
  findChromiumPath,
  LOOPBACK_WEBRTC_ARGUMENTS,
} from '../../server/test/chromium';

/** Passes no fake-media flag: the preview's stand-ins supply every photo and stream. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: LOOPBACK_WEBRTC_ARGUMENTS,
  };
}

export const DEFAULT_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;
