import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import type { Trip } from '../../domain/models';
import { HOUR_MS, roundUpToMinutes } from '../../domain/time';
import { useDuty } from '../../hooks/useDuty';
import { useFormatters } from '../../hooks/useFormatters';
import type { ColorName } from '../../theme/colors';
import { DriverRequestFormLayout } from './components/DriverRequestFormLayout';
import { RequestedTimeField } from './components/RequestedTimeField';
import { useDriverRequestForm } from './useDriverRequestForm';

const DELAY_PRESETS = [
  { name: 'halfHour', delayMs: HOUR_MS / 2 },
  { name: 'oneHour', delayMs: HOUR_MS },
  { name: 'twoHours', delayMs: 2 * HOUR_MS },
] as const;

const REASON_PRESETS = ['traffic', 'lateJob', 'extraStop'] as const;

interface LabeledTimeProps {
  label: string;
  timeText: string;
  color: ColorName;
}

function LabeledTime({
  label,
  timeText,
  color,
}: LabeledTimeProps): ReactElement {
  return (
    <View accessible style={styles.time}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text variant="title" color={color} isTabular>
        {timeText}
      </Text>
    </View>
  );
}

function ReturnChangeForm({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime, formatTime } = useFormatters();
  // For an overdue trip, a delay counts from now.
  const [baseTimeMs] = useState(() =>
    Math.max(
      Date.parse(trip.expectedReturnAt),
      roundUpToMinutes(Date.now(), 5),
    ),
  );
  const form = useDriverRequestForm({
    timeMs: baseTimeMs + HOUR_MS,
    reason: '',
    kind: null,
  });
  const { timeMs } = form.values;
  const currentTimeText = formatTime(trip.expectedReturnAt);

  return (
    <DriverRequestFormLayout
      form={form}
      reasonPresets={REASON_PRESETS.map(preset =>
        t(`returnChange.reason.${preset}`),
      )}
      notice={t('returnChange.notice', { time: currentTimeText })}
    >
      <Card style={styles.comparison}>
        <LabeledTime
          label={t('returnChange.current')}
          timeText={currentTimeText}
          color="textSecondary"
        />
        <Icon name="arrow-right" color="textSecondary" />
        <LabeledTime
          label={t('returnChange.new')}
          timeText={formatTime(timeMs)}
          color="accent"
        />
      </Card>
      <Row isWrapping>
        {DELAY_PRESETS.map(({ name, delayMs }) => (
          <Chip
            key={name}
            label={t(`returnChange.delay.${name}`)}
            variant={timeMs === baseTimeMs + delayMs ? 'selected' : 'outlined'}
            onPress={() => form.setValue('timeMs', baseTimeMs + delayMs)}
          />
        ))}
      </Row>
      <RequestedTimeField
        label={t('returnChange.time')}
        valueText={formatDayTime(timeMs)}
        timeMs={timeMs}
        error={form.errors.timeMs?.message}
        onChange={pickedTimeMs => form.setValue('timeMs', pickedTimeMs)}
      />
    </DriverRequestFormLayout>
  );
}

export function ReturnChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const trip = useDuty().duty?.onDutyTrip;

  return (
    <Screen>
      <ScreenHeader title={t('returnChange.title')} action="close" />
      {trip ? (
        <ReturnChangeForm trip={trip} />
      ) : (
        <ScrollContent>
          <Notice
            icon="information-outline"
            tone="warning"
            message={t('form.tripEnded')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1, alignItems: 'center' },
});
