import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDailyDistancesQuery } from '../../../api/trips';
import { PlateNumber } from '../../../components/PlateNumber';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Duty } from '../../../domain/duty';
import { getTotalDistanceKm, toMonth } from '../../../domain/history';
import type { Trip } from '../../../domain/models';
import { suggestVehicle } from '../../../domain/prefill';
import { getCompanyDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { GRADIENTS } from '../../../theme/colors';
import { OnDutyCard } from './OnDutyCard';
import { StatisticsPanel } from './StatisticsPanel';
import { StatusCardFrame } from './StatusCardFrame';

const NO_VALUE = '—';

interface Props {
  duty: Duty;
}

function NotDepartedCard({ duty }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime, formatDistance, formatLongDate } = useFormatters();
  const { driver, lastTrip, nowMs } = duty;
  const dailyDistances = useDailyDistancesQuery(driver.company).data;
  const month = toMonth(getCompanyDate(driver.company, nowMs));
  const vehicle = suggestVehicle(duty);

  const statistics = [
    {
      label: t('home.lastReturn'),
      value: lastTrip?.returnedAt
        ? formatDayTime(lastTrip.returnedAt)
        : NO_VALUE,
    },
    {
      label: t('home.monthDistance'),
      value: dailyDistances
        ? formatDistance(getTotalDistanceKm(dailyDistances, month))
        : NO_VALUE,
    },
  ];

  return (
    <StatusCardFrame
      gradient={GRADIENTS.notDeparted}
      icon="garage-variant"
      caption={formatLongDate(nowMs)}
      title={t('home.status.notDeparted')}
    >
      {vehicle && (
        <Row isSpread isWrapping>
          <Text variant="secondary" color="onPrimary">
            {t('home.usualVehicle')}
          </Text>
          <PlateNumber plateNumber={vehicle.plateNumber} />
        </Row>
      )}
      <StatisticsPanel statistics={statistics} />
    </StatusCardFrame>
  );
}

function ReturnedCard({
  duty: { driver, nowMs },
  trip,
}: Props & { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatLongDate, formatShortDayTime } =
    useFormatters();
  const dailyDistances = useDailyDistancesQuery(driver.company).data ?? [];
  // The daily totals can lag behind the trip, or be unavailable offline.
  const distanceKm = Math.max(
    getTotalDistanceKm(dailyDistances, trip.date),
    trip.distanceKm ?? 0,
  );
  const isOvernightTrip = trip.date !== getCompanyDate(driver.company, nowMs);

  const statistics = [
    {
      label: t('home.departed'),
      value: trip.departedAt ? formatShortDayTime(trip.departedAt) : NO_VALUE,
    },
    {
      label: t('home.arrived'),
      value: trip.returnedAt ? formatShortDayTime(trip.returnedAt) : NO_VALUE,
    },
    isOvernightTrip
      ? {
          label: t('fields.distanceKm'),
          value: formatDistance(trip.distanceKm ?? 0),
        }
      : { label: t('home.todayDistance'), value: formatDistance(distanceKm) },
  ];

  return (
    <StatusCardFrame
      gradient={GRADIENTS.returned}
      icon="flag-checkered"
      caption={formatLongDate(nowMs)}
      title={t('home.status.returned')}
    >
      <StatisticsPanel statistics={statistics} />
    </StatusCardFrame>
  );
}

export function StatusCard({ duty }: Props): ReactElement {
  if (duty.onDutyTrip) {
    return <OnDutyCard trip={duty.onDutyTrip} nowMs={duty.nowMs} />;
  }
  if (duty.returnedTrip) {
    return <ReturnedCard duty={duty} trip={duty.returnedTrip} />;
  }
  return <NotDepartedCard duty={duty} />;
}
