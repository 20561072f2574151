import { createStoredState } from '../shared/storedState';

export type ColorScheme = 'light' | 'dark';

interface PhoneFrameState {
  colorScheme: ColorScheme;
  /** Incrementing it kills and relaunches the app. */
  launchCount: number;
}

export const phoneFrameStore = createStoredState<PhoneFrameState>(
  'dev:phoneFrame',
  {
    colorScheme: matchMedia('(prefers-color-scheme: dark)').matches
      ? 'dark'
      : 'light',
    launchCount: 0,
  },
);

export function restartApp(): void {
  const { launchCount } = phoneFrameStore.getState();
  phoneFrameStore.updateState({ launchCount: launchCount + 1 });
}
