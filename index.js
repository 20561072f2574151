// Defines crypto.getRandomValues, so it must precede every import of uuid.
import 'react-native-get-random-values';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/device/native/createNativeAdapters';
import { registerBackgroundNotificationHandler } from './src/device/native/notificationPresses';

/** MainActivity.kt and AppDelegate.swift pass the version of the installed build as `appVersion`. */
function NativeApp({ appVersion }) {
  const [device] = useState(() => createNativeAdapters(appVersion));
  return <App device={device} />;
}

registerBackgroundNotificationHandler();
AppRegistry.registerComponent(appName, () => NativeApp);
