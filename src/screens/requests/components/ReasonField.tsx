import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { FreeTextField } from '../../../components/FreeTextField';
import { Row } from '../../../components/Row';
import { LIMITS } from '../../../domain/models';
import { SPACING } from '../../../theme/metrics';

interface Props {
  reason: string;
  presets: string[];
  error?: string;
  onChange: (reason: string) => void;
}

export function ReasonField({
  reason,
  presets,
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [inputKey, setInputKey] = useState(0);
  // A preset replaces the text, so none is offered once the driver has typed their own.
  const hasTypedReason = reason !== '' && !presets.includes(reason);

  function handlePresetPress(preset: string): void {
    onChange(preset);
    setInputKey(inputKey + 1);
  }

  return (
    <View style={styles.field}>
      <FreeTextField
        key={inputKey}
        label={t('fields.reason')}
        multiline
        text={reason}
        maxCharacterCount={LIMITS.reasonMaxLength}
        error={error}
        onChangeText={onChange}
        style={styles.input}
      />
      {!hasTypedReason && (
        <Row isWrapping>
          {presets.map(preset => (
            <Chip
              key={preset}
              label={preset}
              variant={preset === reason ? 'selected' : 'outlined'}
              onPress={() => handlePresetPress(preset)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: { minHeight: 92 },
});
