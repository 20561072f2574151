import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimePicker } from '../../../components/DateTimePicker';
import { FieldError } from '../../../components/FieldError';
import { TextButton } from '../../../components/TextButton';
import { toIsoString } from '../../../domain/time';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatters } from '../../../hooks/useFormatters';
import { PickerRow } from './PickerRow';
import { useFormField } from './useFormField';

interface Props {
  name: 'departedAt' | 'expectedReturnAt' | 'returnedAt';
  nowMs: number;
}

export function TimeField({ name, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime, formatTime } = useFormatters();
  const { value: time, error, onChange } = useFormField(name);
  const [picker, openPicker] = useDisclosure();
  const label = t(`fields.${name}`);
  const canResetToNow = name !== 'expectedReturnAt' && time !== null;

  return (
    <>
      <PickerRow
        label={label}
        valueColor={error ? 'danger' : 'text'}
        onPress={openPicker}
      >
        {time
          ? formatDayTime(time)
          : t('form.now', { time: formatTime(nowMs) })}
      </PickerRow>
      <FieldError message={error} />
      {canResetToNow && (
        <View style={styles.reset}>
          <TextButton
            label={t('form.resetToNow')}
            onPress={() => onChange(null)}
          />
        </View>
      )}
      <DateTimePicker
        {...picker}
        title={label}
        timeMs={time ? Date.parse(time) : nowMs}
        onChange={timeMs => onChange(toIsoString(timeMs))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reset: { alignSelf: 'flex-end', marginTop: -6 },
});
