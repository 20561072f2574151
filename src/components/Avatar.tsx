import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Text } from './Text';

interface Props {
  name: string;
}

export function Avatar({ name }: Props): ReactElement {
  const { colors } = useTheme();
  const [initial] = Array.from(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: colors.accentSurface }]}
    >
      <Text variant="heading" color="accent" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
