import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { OfficerRollCall } from '../../OfficerClient';
import { PanelRow } from '../controls/PanelRow';
import { useStoredState } from '../shared/storedState';
import { useTimeout } from '../shared/useTimeout';
import { describeRollCall } from './labels';
import type { WithOfficer } from './officerQueries';
import { officerSettingsStore } from './officerSettingsStore';

const JOIN_DELAY_MS = 2500;

export function QueuedRollCall({
  rollCall,
}: {
  rollCall: WithOfficer<OfficerRollCall>;
}): ReactElement {
  const { mode } = useStoredState(officerSettingsStore);
  const {
    mutate: joinRollCall,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => rollCall.officer.joinRollCall(rollCall.id),
  });
  useTimeout(
    joinRollCall,
    mode === 'absent' || isPending ? null : JOIN_DELAY_MS,
  );

  return (
    <>
      <PanelRow title={rollCall.driverName} detail={describeRollCall(rollCall)}>
        <span className="badge" data-tone="warning">
          Waiting
        </span>
        <button disabled={isPending} onClick={() => joinRollCall()}>
          Join
        </button>
      </PanelRow>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
