import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listHealthConcerns } from '../../domain/health';
import type { RollCall } from '../../domain/models';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailRow } from '../DetailRow';
import { ListCard } from '../ListCard';
import { PlateNumber } from '../PlateNumber';

const MAX_INLINE_WAYPOINT_COUNT = 3;
const TIME_FIELDS = ['departedAt', 'expectedReturnAt', 'returnedAt'] as const;
const KILOMETER_FIELDS = [
  'startOdometerKm',
  'endOdometerKm',
  'distanceKm',
] as const;

interface Props {
  entries: Partial<RollCall> & Pick<RollCall, 'health'>;
  /** Shown as the first row. */
  header?: ReactNode;
}

/** Lists what the driver entered. A field without a value has no row. */
export function EntriesCard({ entries, header }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime, formatDistance, formatList } = useFormatters();
  const { plateNumber, waypoints = [], note = '' } = entries;
  const concerns = listHealthConcerns(entries.health).map(question =>
    t(`health.concern.${question}`),
  );

  function renderTimeRow(field: (typeof TIME_FIELDS)[number]): ReactNode {
    const time = entries[field];
    if (!time) return null;
    return (
      <DetailRow key={field} label={t(`fields.${field}`)}>
        {formatDayTime(time)}
      </DetailRow>
    );
  }

  function renderKilometerRow(
    field: (typeof KILOMETER_FIELDS)[number],
  ): ReactNode {
    const kilometers = entries[field];
    if (typeof kilometers !== 'number') return null;
    return (
      <DetailRow key={field} label={t(`fields.${field}`)}>
        {formatDistance(kilometers)}
      </DetailRow>
    );
  }

  return (
    <ListCard>
      {header}
      {plateNumber && (
        <DetailRow label={t('fields.vehicle')}>
          <PlateNumber plateNumber={plateNumber} />
        </DetailRow>
      )}
      {TIME_FIELDS.map(renderTimeRow)}
      {KILOMETER_FIELDS.map(renderKilometerRow)}
      {waypoints.length > 0 && (
        <DetailRow label={t('fields.waypoints')}>
          {waypoints.length > MAX_INLINE_WAYPOINT_COUNT
            ? waypoints
                .map((waypoint, index) => `${index + 1}. ${waypoint}`)
                .join('\n')
            : formatList(waypoints)}
        </DetailRow>
      )}
      <DetailRow
        label={t('fields.health')}
        valueColor={concerns.length > 0 ? 'warning' : 'text'}
      >
        {concerns.length > 0 ? formatList(concerns) : t('health.noConcerns')}
      </DetailRow>
      {note !== '' && <DetailRow label={t('fields.note')}>{note}</DetailRow>}
    </ListCard>
  );
}
