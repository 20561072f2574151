import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { GradientFill } from '../../../components/GradientFill';
import { Icon } from '../../../components/Icon';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { GRADIENTS } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const PULSE_DURATION_MS = 1100;

/** Reanimated skips the pulse when the system's Reduce Motion setting is on. */
export function WaitingRings(): ReactElement {
  const { colors } = useTheme();
  const size = useIsCompactHeight() ? 130 : 236;
  const pulse = useSharedValue(0);
  const outerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - 0.1 * pulse.get() }],
  }));
  const innerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.75 - 0.05 * pulse.get() }],
  }));
  const ringStyle = [
    StyleSheet.absoluteFill,
    styles.ring,
    { backgroundColor: colors.accent },
  ];

  useEffect(() => {
    pulse.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [pulse]);

  return (
    <View aria-hidden style={[styles.rings, { width: size, height: size }]}>
      <Animated.View style={[ringStyle, outerStyle]} />
      <Animated.View style={[ringStyle, innerStyle]} />
      <View style={styles.center}>
        <GradientFill gradient={GRADIENTS.brand} />
        <Icon name="face-agent" size={size / 4} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rings: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
    marginBottom: SPACING.sm,
  },
  ring: { borderRadius: RADII.pill, opacity: 0.11 },
  center: {
    width: '50%',
    height: '50%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
