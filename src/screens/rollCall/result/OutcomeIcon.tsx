import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import type { TonedIcon } from '../../../components/IconTile';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { RADII, SPACING, TRANSITION_DURATION_MS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

export function OutcomeIcon({ icon, tone }: TonedIcon): ReactElement {
  const { colors } = useTheme();
  const isCompactHeight = useIsCompactHeight();
  const size = isCompactHeight ? 84 : 132;
  const scale = useSharedValue(0.5);
  const springStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const haloStyle = {
    width: size,
    height: size,
    padding: size * 0.15,
    marginTop: isCompactHeight ? SPACING.xs : SPACING.xxl,
    backgroundColor: colors[`${tone}Surface`],
  };

  useEffect(() => {
    scale.set(
      withSpring(1, { duration: TRANSITION_DURATION_MS, dampingRatio: 0.55 }),
    );
  }, [scale]);

  return (
    <Animated.View style={[styles.halo, haloStyle, springStyle]}>
      <View style={[styles.circle, { backgroundColor: colors[tone] }]}>
        <Icon name={icon} size={size * 0.4} color="surface" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', borderRadius: RADII.pill },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
