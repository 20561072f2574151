import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { Row } from './Row';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>): ReactElement {
  const { colors } = useTheme();

  function handleSelect(option: Option<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => handleSelect(option)}
            >
              <Row
                isSpread
                style={[
                  styles.option,
                  isSelected && { backgroundColor: colors.accentSurface },
                ]}
              >
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'accent' : 'text'}
                >
                  {option.label}
                </Text>
                {isSelected && <Icon name="check" color="accent" />}
              </Row>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.input,
  },
});
