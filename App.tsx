import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ToastHost } from './src/components/ToastHost';
import type { DeviceAdapters } from './src/device/DeviceAdapters';
import { DeviceContext } from './src/device/DeviceContext';
import { createI18n, selectLanguage } from './src/i18n/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import { ServicesProvider } from './src/services/ServicesProvider';
import { ThemeProvider } from './src/theme/ThemeProvider';

interface Props {
  device: DeviceAdapters;
}

export default function App({ device }: Props): ReactElement {
  const [i18n] = useState(() =>
    createI18n(selectLanguage(device.localization.getPreferredLanguages())),
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <I18nextProvider i18n={i18n}>
            {/* The outer boundary catches a failed start. The inner one keeps uploads running. */}
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <ServicesProvider i18n={i18n}>
                <ThemeProvider>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <RootNavigator />
                    <ToastHost />
                  </ErrorBoundary>
                </ThemeProvider>
              </ServicesProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
