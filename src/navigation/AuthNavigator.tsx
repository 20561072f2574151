import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';

import { LIMITS } from '../domain/models';
import { MINUTE_MS } from '../domain/time';
import { CompanyCodeScreen } from '../screens/auth/CompanyCodeScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useAppStore } from '../store/hooks';
import type { RootState } from '../store/store';
import type { AuthParamList } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthParamList>();

function getInitialRouteName({
  company,
  signInCodeRequest,
}: RootState['account']): keyof AuthParamList {
  if (!company) return 'CompanyCode';
  const codeAgeMs = Date.now() - (signInCodeRequest?.sentAtMs ?? 0);
  return codeAgeMs < LIMITS.signInCodeLifetimeMinutes * MINUTE_MS
    ? 'SignInCode'
    : 'SignIn';
}

export function AuthNavigator(): ReactElement {
  const store = useAppStore();
  const [initialRouteName] = useState(() =>
    getInitialRouteName(store.getState().account),
  );

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={useStackOptions()}
    >
      <Stack.Screen name="CompanyCode" component={CompanyCodeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
