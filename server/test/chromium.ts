import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Without this argument, Chromium gathers no ICE candidate on a host that has only loopback. */
export const LOOPBACK_WEBRTC_ARGUMENTS = [
  '--allow-loopback-in-peer-connection',
];

/** Adds a synthetic camera and microphone. Each browser context still has to be granted them. */
export const FAKE_MEDIA_DEVICE_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
];

/** Returns CHROMIUM_PATH, else the first Chromium or Chrome on PATH or in /Applications. */
export function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH=${configuredPath} does not exist.`);
    }
    return configuredPath;
  }

  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  )
    .concat(MACOS_EXECUTABLE_PATHS)
    .find(candidatePath => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
