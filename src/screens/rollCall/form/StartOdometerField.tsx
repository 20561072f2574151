import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Vehicle } from '../../../domain/models';
import { toOdometerText } from '../../../domain/prefill';
import type { RollCallFormValues } from '../../../domain/rollCallForm';
import { findVehicle } from '../../../domain/vehicles';
import { useFontScale } from '../../../hooks/useFontScale';
import { SIZES, SPACING } from '../../../theme/metrics';
import { OdometerInput } from './OdometerInput';
import { useFormField } from './useFormField';

const INPUT_WIDTH = 140;

interface Props {
  vehicles: Vehicle[];
}

export function StartOdometerField({ vehicles }: Props): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { value: text, error, onChange } = useFormField('odometerText');
  const vehicleId = useWatch<RollCallFormValues, 'vehicleId'>({
    name: 'vehicleId',
  });
  const suggestedText = toOdometerText(
    findVehicle(vehicles, vehicleId)?.lastOdometerKm,
  );
  const previousSuggestionRef = useRef(suggestedText);

  // Another vehicle, or a newer reading of this one, replaces a suggestion but never typed text.
  const applySuggestion = useEffectEvent((suggestion: string) => {
    if (text === '' || text === previousSuggestionRef.current) {
      onChange(suggestion);
    }
    previousSuggestionRef.current = suggestion;
  });

  useEffect(() => {
    if (suggestedText !== previousSuggestionRef.current) {
      applySuggestion(suggestedText);
    }
  }, [suggestedText]);

  return (
    <>
      <Row isWrapping style={styles.row}>
        <View style={styles.label}>
          <Text variant="secondary" color="textSecondary">
            {t('fields.startOdometerKm')}
          </Text>
          {text !== '' && text === suggestedText && (
            <Text variant="caption" color="textSecondary">
              {t('form.odometerSource')}
            </Text>
          )}
        </View>
        <View style={[styles.field, { width: INPUT_WIDTH * fontScale }]}>
          <OdometerInput
            label={t('fields.startOdometerKm')}
            isLabelHidden
            hasDangerColor={error !== undefined}
            textVariant="bodyStrong"
            selectTextOnFocus
            value={text}
            onChangeText={onChange}
            style={styles.input}
          />
        </View>
      </Row>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm - 1 },
  label: { flexGrow: 1, flexBasis: 100 },
  field: { maxWidth: '100%' },
  input: { minHeight: SIZES.touchTarget, textAlign: 'right' },
});
