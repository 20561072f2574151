import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Ends scrolling content that has no footer or tab bar below it. */
export function BottomInset(): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={{ height: insets.bottom }} />;
}
