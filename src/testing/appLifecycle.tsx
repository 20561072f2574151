import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { renderAsync, screen } from '@testing-library/react-native';
import { format } from 'node:util';

import App from '../../App';
import type { DeviceAdapters } from '../device/DeviceAdapters';
import type { RootState } from '../store/store';
import { flushUpdates, installFakeClock } from './clock';
import { createFakeAdapters } from './fakeAdapters';
import { phone, resetPhone } from './fakePhone';
import { resetServer, server } from './fakeServer';
import { mockSystemEvents } from './systemEvents';

/** bottom-sheet causes this warning in a debug build on a phone too. */
const LIBRARY_WARNING =
  '[Reanimated] Dependencies should only be used on the web';

// In development, React captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

let consoleMessages: string[] = [];

/** Returns and clears the logged warnings and errors. Any that remain fail the test. */
export function takeConsoleMessages(): string[] {
  return consoleMessages
    .splice(0)
    .filter(message => !message.startsWith(LIBRARY_WARNING));
}

/** Starts the app with whatever the phone has stored. */
export async function launchApp(
  adapters: Partial<DeviceAdapters> = {},
): Promise<void> {
  await renderAsync(<App device={{ ...createFakeAdapters(), ...adapters }} />);
  await flushUpdates();
}

export async function terminateApp(): Promise<void> {
  await screen.unmountAsync();
  await flushUpdates();
}

export async function restartApp(): Promise<void> {
  await terminateApp();
  await jest.advanceTimersByTimeAsync(1000);
  await launchApp();
}

export async function storeSignedInState(
  state: Partial<RootState> = {},
): Promise<void> {
  const { id, email, company } = server.driver;
  const slices = {
    account: {
      company: { code: company.code, name: company.name },
      email,
      signInCodeRequest: null,
      driverId: id,
      isAuthSessionExpired: false,
    },
    _persist: { version: 1, rehydrated: true },
    ...state,
  };
  const serializedSlices = Object.entries(slices).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  await AsyncStorage.setItem(
    'persist:root',
    JSON.stringify(Object.fromEntries(serializedSlices)),
  );
  phone.keychainToken = server.token;
}

export async function launchSignedIn(
  state: Partial<RootState> = {},
): Promise<void> {
  await storeSignedInState(state);
  await launchApp();
}

/** Returns all of AsyncStorage's values as one string. */
export async function dumpStorage(): Promise<string> {
  const entries = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  return Object.values(entries).join('\n');
}

beforeEach(async () => {
  installFakeClock();
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values)),
      );
  }
  resetPhone();
  resetServer();
  mockSystemEvents();
  focusManager.setFocused(undefined);
  await AsyncStorage.clear();
});

afterEach(async () => {
  await flushUpdates();
  jest.clearAllTimers();
  jest.clearAllMocks();
  expect(takeConsoleMessages()).toEqual([]);
});
