import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import {
  isVideoConnected,
  type OfficerRollCall,
  type Verdict,
} from '../../OfficerClient';
import { PanelRow } from '../controls/PanelRow';
import { useStoredState } from '../shared/storedState';
import { useTimeout } from '../shared/useTimeout';
import { CallMedia } from './CallMedia';
import { describeRollCall, formatEnumValue } from './labels';
import type { WithOfficer } from './officerQueries';
import { officerSettingsStore } from './officerSettingsStore';
import { chooseVerdict, getDefaultComment } from './verdictPolicy';

const CALL_DURATION_MS = 4000;
const CONNECTION_TIMEOUT_MS = 10_000;

const VERDICT_BUTTONS: { verdict: Verdict; label: string; tone: string }[] = [
  { verdict: 'approved', label: 'Approve', tone: 'success' },
  { verdict: 'redo', label: 'Redo', tone: 'warning' },
  { verdict: 'rejected', label: 'Reject', tone: 'danger' },
];

export function OfficerCall({
  rollCall,
}: {
  rollCall: WithOfficer<OfficerRollCall>;
}): ReactElement {
  const { mode } = useStoredState(officerSettingsStore);
  const [comment, setComment] = useState('');
  const {
    mutate: recordVerdict,
    isPending,
    error,
  } = useMutation({
    mutationFn: (verdict: Verdict) =>
      rollCall.officer.recordVerdict(
        rollCall,
        verdict,
        comment.trim() || getDefaultComment(verdict),
      ),
  });

  const isConnected = isVideoConnected(rollCall);
  const automaticVerdict = chooseVerdict(mode, rollCall);
  const verdictDelayMs = isConnected ? CALL_DURATION_MS : CONNECTION_TIMEOUT_MS;
  useTimeout(
    () => automaticVerdict && recordVerdict(automaticVerdict),
    automaticVerdict && !isPending ? verdictDelayMs : null,
  );

  return (
    <>
      <PanelRow title={rollCall.driverName} detail={describeRollCall(rollCall)}>
        <span className="badge" data-tone={isConnected ? 'success' : 'warning'}>
          {isConnected ? 'Connected' : 'Connecting'}
        </span>
      </PanelRow>
      <CallMedia rollCall={rollCall} />
      {rollCall.note && <p>{rollCall.note}</p>}
      {rollCall.reviewFlags.length > 0 && (
        <div className="actions">
          {rollCall.reviewFlags.map(flag => (
            <span key={flag} className="badge" data-tone="danger">
              {formatEnumValue(flag)}
            </span>
          ))}
        </div>
      )}
      <div className="actions">
        <input
          type="text"
          aria-label="Comment"
          placeholder="Comment"
          value={comment}
          onChange={event => setComment(event.target.value)}
        />
        {VERDICT_BUTTONS.map(({ verdict, label, tone }) => (
          <button
            key={verdict}
            data-tone={tone}
            disabled={isPending}
            onClick={() => recordVerdict(verdict)}
          >
            {label}
          </button>
        ))}
      </div>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
