import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { OfficerRollCall } from '../../OfficerClient';
import { PanelCard } from '../controls/PanelCard';
import { PanelRow } from '../controls/PanelRow';
import { formatInstant } from '../shared/formatInstant';
import { describeRollCall, formatEnumValue } from './labels';
import { useOfficerListQuery, type WithOfficer } from './officerQueries';

const VISIBLE_RECORD_COUNT = 2;

function describeOutcome({
  driverName,
  queuedAt,
  status,
}: OfficerRollCall): string {
  return [
    driverName,
    queuedAt && formatInstant(queuedAt),
    formatEnumValue(status),
  ].join(' · ');
}

export function RecordsCard(): ReactElement {
  const recordsQuery = useOfficerListQuery('unconfirmedRollCalls', officer =>
    officer.listRollCalls({ unconfirmed: 'true' }),
  );
  const {
    mutate: confirmRecords,
    isPending,
    error,
  } = useMutation({
    mutationFn: (rollCalls: WithOfficer<OfficerRollCall>[]) =>
      Promise.all(
        rollCalls.map(({ officer, id }) => officer.confirmRollCall(id)),
      ),
  });
  const records =
    recordsQuery.data?.filter(
      ({ decidedAt, cancelledAt }) => decidedAt ?? cancelledAt,
    ) ?? [];

  const confirmAllButton = records.length > 1 && (
    <button disabled={isPending} onClick={() => confirmRecords(records)}>
      Confirm all {records.length}
    </button>
  );

  return (
    <PanelCard
      title="Records to confirm"
      icon="check-decagram-outline"
      action={confirmAllButton}
      error={error ?? recordsQuery.error}
    >
      {records.length === 0 && <p>The manager has confirmed every record.</p>}
      {records.slice(0, VISIBLE_RECORD_COUNT).map(record => (
        <PanelRow
          key={record.id}
          title={describeRollCall(record)}
          detail={describeOutcome(record)}
        >
          <button disabled={isPending} onClick={() => confirmRecords([record])}>
            Confirm
          </button>
        </PanelRow>
      ))}
    </PanelCard>
  );
}
