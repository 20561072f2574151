import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import {
  combineDayAndTime,
  HOUR_MS,
  roundUpToMinutes,
} from '../../domain/time';
import { useDuty } from '../../hooks/useDuty';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/metrics';
import { DayPicker } from './components/DayPicker';
import { DriverRequestFormLayout } from './components/DriverRequestFormLayout';
import { RequestedTimeField } from './components/RequestedTimeField';
import { useDriverRequestForm } from './useDriverRequestForm';

const KINDS = ['departure', 'return', 'other'] as const;
const REASON_PRESETS = ['earlyStart', 'lateFinish', 'dayOff'] as const;

function LabeledField({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong">{label}</Text>
      {children}
    </View>
  );
}

export function OutOfHoursRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { duty } = useDuty();
  const [initialTimeMs] = useState(() =>
    roundUpToMinutes(Date.now() + HOUR_MS, 30),
  );
  const form = useDriverRequestForm({
    timeMs: initialTimeMs,
    reason: '',
    kind: duty?.onDutyTrip ? 'return' : 'departure',
  });
  const { timeMs, kind } = form.values;

  return (
    <Screen>
      <ScreenHeader title={t('outOfHours.title')} action="close" />
      <DriverRequestFormLayout
        form={form}
        reasonPresets={REASON_PRESETS.map(preset =>
          t(`outOfHours.reason.${preset}`),
        )}
        notice={t('outOfHours.notice')}
      >
        <LabeledField label={t('outOfHours.kind')}>
          <SegmentedControl
            isStretched
            label={t('outOfHours.kind')}
            options={KINDS.map(value => ({
              value,
              label: t(`requests.kind.${value}`),
            }))}
            value={kind}
            onChange={value => form.setValue('kind', value)}
          />
        </LabeledField>
        <LabeledField label={t('outOfHours.date')}>
          <DayPicker
            label={t('outOfHours.date')}
            selectedTimeMs={timeMs}
            onChange={dayMs =>
              form.setValue('timeMs', combineDayAndTime(dayMs, timeMs))
            }
          />
        </LabeledField>
        <RequestedTimeField
          label={t('outOfHours.time')}
          mode="time"
          valueText={formatTime(timeMs)}
          timeMs={timeMs}
          error={form.errors.timeMs?.message}
          onChange={clockTimeMs =>
            form.setValue('timeMs', combineDayAndTime(timeMs, clockTimeMs))
          }
        />
      </DriverRequestFormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
});
