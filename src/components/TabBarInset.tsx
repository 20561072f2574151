import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../theme/metrics';

/** Ends a tab's scrolling content above the raised center tab. */
export function TabBarInset(): ReactElement {
  return <View style={{ height: SPACING.xs }} />;
}
