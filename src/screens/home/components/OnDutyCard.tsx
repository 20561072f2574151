import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PlateNumber } from '../../../components/PlateNumber';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Trip } from '../../../domain/models';
import { getOverdueMinutes, getTripProgress } from '../../../domain/trips';
import { useFormatters } from '../../../hooks/useFormatters';
import { FIXED_COLORS, GRADIENTS } from '../../../theme/colors';
import { RADII } from '../../../theme/metrics';
import { Statistic } from './Statistic';
import { StatusCardFrame } from './StatusCardFrame';

function TripProgressBar({ progress }: { progress: number }): ReactElement {
  return (
    <View aria-hidden style={styles.progressBar}>
      <View
        style={[styles.track, styles.elapsedTrack, { flexGrow: progress }]}
      />
      <View style={styles.marker}>
        <Icon name="van-utility" size={17} color="primary" />
      </View>
      <View style={[styles.track, { flexGrow: 1 - progress }]} />
    </View>
  );
}

interface Props {
  trip: Trip;
  nowMs: number;
}

export function OnDutyCard({ trip, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatLongDate, formatShortDayTime } =
    useFormatters();
  const overdueMinutes = getOverdueMinutes(trip, nowMs);
  const isOverdue = overdueMinutes > 0;

  return (
    <StatusCardFrame
      gradient={isOverdue ? GRADIENTS.overdue : GRADIENTS.onDuty}
      icon={isOverdue ? 'clock-alert-outline' : 'steering'}
      caption={
        isOverdue
          ? t('home.overdue', { duration: formatDuration(overdueMinutes) })
          : formatLongDate(nowMs)
      }
      title={t('home.status.onDuty')}
    >
      <View>
        <TripProgressBar progress={getTripProgress(trip, nowMs)} />
        <Row isSpread>
          <Statistic
            label={t('home.departed')}
            value={formatShortDayTime(trip.departedAt ?? nowMs)}
          />
          <Statistic
            label={t('fields.expectedReturnAt')}
            value={formatShortDayTime(trip.expectedReturnAt)}
            align="right"
          />
        </Row>
      </View>
      <Row gap="md" isWrapping style={styles.route}>
        <PlateNumber plateNumber={trip.plateNumber} />
        {trip.waypoints.length > 0 && (
          <Text variant="secondaryStrong" color="onPrimary" numberOfLines={2}>
            {trip.waypoints.join(' → ')}
          </Text>
        )}
      </Row>
    </StatusCardFrame>
  );
}

const styles = StyleSheet.create({
  progressBar: { flexDirection: 'row', alignItems: 'center', marginBottom: 4 },
  track: {
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.translucentWhite,
  },
  elapsedTrack: { backgroundColor: FIXED_COLORS.white },
  marker: {
    width: 28,
    height: 28,
    marginHorizontal: -3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.white,
  },
  route: { rowGap: 8 },
});
