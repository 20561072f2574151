import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useFontScale } from '../hooks/useFontScale';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { ListCard } from './ListCard';
import { Row } from './Row';

const PULSE_DURATION_MS = 800;
const ROW_HEIGHT = 65;

/** Pulses its placeholder blocks and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width,
  borderRadius = RADII.input,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ height, width, borderRadius, backgroundColor: colors.divider }}
    />
  );
}

interface SkeletonRowsProps {
  rowCount: number;
  hasHeader?: boolean;
}

export function SkeletonRows({
  rowCount,
  hasHeader = false,
}: SkeletonRowsProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <ListCard>
      {hasHeader && (
        <Row style={styles.header}>
          <SkeletonBlock width={80} height={14 * fontScale} />
        </Row>
      )}
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={{ height: ROW_HEIGHT * fontScale }}>
          <SkeletonBlock width={SIZES.iconTile} height={SIZES.iconTile} />
          <View style={styles.lines}>
            <SkeletonBlock width="40%" height={14 * fontScale} />
            <SkeletonBlock width="70%" height={14 * fontScale} />
          </View>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    overflow: 'hidden',
  },
  header: { height: SIZES.touchTarget },
  lines: { flex: 1, gap: SPACING.sm },
});
