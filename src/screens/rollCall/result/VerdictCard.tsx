import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';
import { ListCard } from '../../../components/ListCard';
import type { RollCall } from '../../../domain/models';
import { isPositiveReading } from '../../../domain/reading';
import { useFormatters } from '../../../hooks/useFormatters';

interface Props {
  rollCall: RollCall;
}

export function VerdictCard({ rollCall }: Props): ReactElement | null {
  const { t } = useTranslation();
  const {
    formatDayTime,
    formatDistance,
    formatReadingWithUnit,
    formatShortDayTime,
  } = useFormatters();
  const {
    kind,
    decidedAt,
    officerName,
    readingMgL,
    expectedReturnAt,
    distanceKm,
  } = rollCall;
  const isApproved = rollCall.status === 'approved';

  if (!decidedAt) return null;
  return (
    <ListCard>
      <DetailRow label={t('tabs.RollCall')}>
        {t(`rollCall.kind.${kind}`)}
      </DetailRow>
      <DetailRow label={t('fields.time')}>{formatDayTime(decidedAt)}</DetailRow>
      <DetailRow label={t('fields.officer')}>{officerName}</DetailRow>
      <DetailRow
        label={t('fields.reading')}
        valueColor={isPositiveReading(readingMgL) ? 'danger' : 'text'}
      >
        {formatReadingWithUnit(readingMgL)}
      </DetailRow>
      {isApproved && kind === 'departure' && expectedReturnAt && (
        <DetailRow label={t('fields.expectedReturnAt')}>
          {formatShortDayTime(expectedReturnAt)}
        </DetailRow>
      )}
      {isApproved && distanceKm !== null && (
        <DetailRow label={t('fields.distanceKm')}>
          {formatDistance(distanceKm)}
        </DetailRow>
      )}
    </ListCard>
  );
}
