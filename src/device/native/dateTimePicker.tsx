import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type {
  DateTimePickerAdapter,
  DateTimePickerOptions,
  InlinePickerProps,
} from '../DeviceAdapters';

function truncateToMinute(date: Date): Date {
  return moment(date).startOf('minute').toDate();
}

function InlinePicker(props: InlinePickerProps): ReactElement {
  const { mode, value, locale, colorScheme, onChange } = props;
  return (
    <DateTimePicker
      style={styles.picker}
      display="spinner"
      mode={mode}
      value={value}
      // iOS takes the hour cycle from the locale: en has 12 hours and en_GB has 24.
      locale={locale === 'en' ? 'en_GB' : locale}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(truncateToMinute(date))}
    />
  );
}

function openSystemDialog(
  mode: 'date' | 'time',
  value: Date,
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(truncateToMinute(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog. Each dialog keeps the fields of `value` that it does not edit. */
async function openDialog(
  options: DateTimePickerOptions,
): Promise<Date | null> {
  const date =
    options.mode === 'datetime'
      ? await openSystemDialog('date', options.value)
      : options.value;
  return date ? openSystemDialog('time', date) : null;
}

export function createDateTimePicker(): DateTimePickerAdapter {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', InlinePicker }
    : { presentation: 'dialog', openDialog };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
