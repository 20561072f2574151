import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StatusBar } from 'react-native';

import { ConfirmProvider } from '../components/ConfirmProvider';
import { SheetHost } from '../components/SheetHost';
import { useDevice } from '../device/DeviceContext';
import { useAppSelector } from '../store/hooks';
import { useTheme } from '../theme/ThemeContext';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { navigationRef } from './navigationRef';
import { SignedInEffects } from './SignedInEffects';

interface NavigationRootProps {
  navigator: ReactNode;
  /** Rendered once `navigationRef` accepts actions. */
  effects?: ReactNode;
}

function NavigationRoot({
  navigator,
  effects,
}: NavigationRootProps): ReactElement {
  const { splash } = useDevice();
  const { colors, colorScheme } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const isDark = colorScheme === 'dark';

  async function handleReady(): Promise<void> {
    setIsReady(true);
    await splash.hideSplash();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SheetHost>
        <ConfirmProvider>
          {navigator}
          {isReady && effects}
        </ConfirmProvider>
      </SheetHost>
    </NavigationContainer>
  );
}

/** The keys discard all navigation and screen state at sign-in and sign-out. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector(state => state.auth.token !== null);

  if (!isSignedIn) {
    return <NavigationRoot key="auth" navigator={<AuthNavigator />} />;
  }
  return (
    <NavigationRoot
      key="main"
      navigator={<MainNavigator />}
      effects={<SignedInEffects />}
    />
  );
}
