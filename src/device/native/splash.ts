import BootSplash from 'react-native-bootsplash';
import type { SplashAdapter } from '../DeviceAdapters';

export const splash: SplashAdapter = {
  hideSplash: () => BootSplash.hide({ fade: true }),
};
