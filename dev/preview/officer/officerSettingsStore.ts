import { createStoredState } from '../shared/storedState';

export type OfficerMode =
  'automatic' | 'rejected' | 'redo' | 'manual' | 'absent';

interface OfficerSettings {
  mode: OfficerMode;
  isWebcamEnabled: boolean;
}

export const officerSettingsStore = createStoredState<OfficerSettings>(
  'dev:officerSettings',
  { mode: 'automatic', isWebcamEnabled: false },
);
