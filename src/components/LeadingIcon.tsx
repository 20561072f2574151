import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { Icon } from './Icon';

const LINE_HEIGHT = 20;

/** An icon before a message, centered on its first line at any text size. */
export function LeadingIcon(
  iconProps: Omit<ComponentProps<typeof Icon>, 'size'>,
): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={[styles.line, { minHeight: LINE_HEIGHT * fontScale }]}>
      <Icon size={LINE_HEIGHT} {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', justifyContent: 'center' },
});
