import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type {
  OfficerDriverRequest,
  RequestResponse,
} from '../../OfficerClient';
import { PanelCard } from '../controls/PanelCard';
import { PanelRow } from '../controls/PanelRow';
import { formatInstant } from '../shared/formatInstant';
import { useOfficerListQuery, type WithOfficer } from './officerQueries';

function PendingRequest({
  request,
}: {
  request: WithOfficer<OfficerDriverRequest>;
}): ReactElement {
  const [response, setResponse] = useState('');
  const {
    mutate: sendResponse,
    isPending,
    error,
  } = useMutation({
    mutationFn: (status: RequestResponse['status']) =>
      request.officer.respondToRequest(request.id, { status, response }),
  });
  const typeLabel = request.kind
    ? `Out-of-hours (${request.kind})`
    : 'Return-time change';

  return (
    <>
      <PanelRow
        title={typeLabel}
        detail={`${request.driverName} · ${request.reason}`}
      >
        <span className="badge">{formatInstant(request.requestedTime)}</span>
      </PanelRow>
      <div className="actions">
        <input
          type="text"
          aria-label="Response"
          placeholder="Response"
          value={response}
          onChange={event => setResponse(event.target.value)}
        />
        <button
          data-tone="success"
          disabled={isPending}
          onClick={() => sendResponse('accepted')}
        >
          Accept
        </button>
        <button
          data-tone="danger"
          disabled={isPending}
          onClick={() => sendResponse('declined')}
        >
          Decline
        </button>
      </div>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}

export function RequestsCard(): ReactElement {
  const { data: requests = [], error } = useOfficerListQuery(
    'pendingRequests',
    officer => officer.listPendingRequests(),
  );

  return (
    <PanelCard title="Requests" icon="message-text-clock-outline" error={error}>
      {requests.length === 0 && <p>No request is pending.</p>}
      {requests.map(request => (
        <PendingRequest key={request.id} request={request} />
      ))}
    </PanelCard>
  );
}
