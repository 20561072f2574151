import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  /** Moves children that do not fit, as with large text, to the next line. */
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  isSpread = false,
  isWrapping = false,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { columnGap: SPACING[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
});
