import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimePicker } from '../../../components/DateTimePicker';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

interface Props extends Omit<
  ComponentProps<typeof DateTimePicker>,
  'isOpen' | 'onClose' | 'title'
> {
  label: string;
  valueText: string;
  error?: string;
}

export function RequestedTimeField({
  label,
  valueText,
  error,
  ...pickerProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const [picker, openPicker] = useDisclosure();

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondaryStrong">
        {label}
      </Text>
      <Touchable aria-label={`${label} ${valueText}`} onPress={openPicker}>
        <Row
          style={[
            styles.box,
            {
              backgroundColor: colors.surface,
              borderColor: error ? colors.danger : colors.inputBorder,
            },
          ]}
        >
          <Icon name="clock-outline" color="textSecondary" />
          <Text variant="bodyStrong" style={styles.value}>
            {valueText}
          </Text>
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
      </Touchable>
      <FieldError message={error} />
      <DateTimePicker {...picker} {...pickerProps} title={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  box: {
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.md + 2,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  value: { flex: 1 },
});
