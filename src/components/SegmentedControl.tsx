import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../device/DeviceContext';
import { useFontScale } from '../hooks/useFontScale';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Fills the parent's width. Otherwise the control is as wide as its labels. */
  isStretched?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isStretched = false,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { haptics } = useDevice();

  function handleSelect(option: Option<Value>): void {
    haptics.playEffect('selection');
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={label}
            onPress={() => handleSelect(option)}
            style={[
              styles.target,
              isStretched && styles.stretchedTarget,
              { minWidth: MIN_SEGMENT_WIDTH * fontScale },
            ]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const MIN_SEGMENT_WIDTH = 58;
const SEGMENT_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.input },
  stretchedTarget: { flexGrow: 1 },
  target: { padding: SEGMENT_INSET },
  segment: {
    minHeight: SIZES.touchTarget - 2 * SEGMENT_INSET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm - 1,
    borderRadius: RADII.input - SEGMENT_INSET,
  },
});
