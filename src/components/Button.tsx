import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type ColorName, type Colors, FIXED_COLORS } from '../theme/colors';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onPrimary',
  text: 'accent',
};

function getVariantStyle(variant: ButtonVariant, colors: Colors): ViewStyle {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.primary };
    case 'secondary':
      return {
        backgroundColor: colors.surface,
        borderColor: colors.divider,
        borderWidth: 1,
      };
    case 'destructive':
      return { backgroundColor: FIXED_COLORS.destructive };
    case 'text':
      return { minHeight: SIZES.touchTarget };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        getVariantStyle(variant, colors),
        isDisabled && { backgroundColor: colors.divider },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <Text variant="button" color={labelColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
});
