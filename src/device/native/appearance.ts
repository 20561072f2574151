import { Appearance } from 'react-native';
import type { AppearanceAdapter } from '../DeviceAdapters';

export const appearance: AppearanceAdapter = {
  setColorScheme: preference =>
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    ),
};
