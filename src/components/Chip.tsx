import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipVariant = 'outlined' | 'selected' | 'removable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: ChipVariant;
  icon?: IconName;
  accessibilityLabel?: string;
}

const CHIP_COLORS: Record<
  ChipVariant,
  { label: ColorName; background: ColorName; border: ColorName }
> = {
  outlined: { label: 'text', background: 'surface', border: 'inputBorder' },
  selected: { label: 'onPrimary', background: 'primary', border: 'primary' },
  removable: {
    label: 'accent',
    background: 'accentSurface',
    border: 'accentSurface',
  },
};

export function Chip({
  label,
  onPress,
  variant = 'outlined',
  icon,
  accessibilityLabel = label,
}: Props): ReactElement {
  const { colors } = useTheme();
  const chipColors = CHIP_COLORS[variant];
  const colorStyle = {
    backgroundColor: colors[chipColors.background],
    borderColor: colors[chipColors.border],
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: variant === 'selected' }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, colorStyle]}>
        {icon && <Icon name={icon} size={18} color={chipColors.label} />}
        <Text variant="secondaryStrong" color={chipColors.label}>
          {label}
        </Text>
        {variant === 'removable' && (
          <Icon name="close" size={18} color={chipColors.label} />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.statusCard,
  },
});
