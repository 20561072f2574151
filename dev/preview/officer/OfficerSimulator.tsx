import type { ReactElement } from 'react';
import { Icon } from '../controls/Icon';
import { OfficerCall } from './OfficerCall';
import { useOfficerListQuery } from './officerQueries';
import { QueuedRollCall } from './QueuedRollCall';
import { useIsLeaderTab } from './useIsLeaderTab';
import './officer.css';

function IdleStatus({ text }: { text: string }): ReactElement {
  return (
    <p className="officer-status">
      <Icon name="coffee-outline" />
      {text}
    </p>
  );
}

/** Takes roll calls one at a time through the officer API. The server holds its state, so a reload resumes the call. */
export function OfficerSimulator(): ReactElement {
  const isLeaderTab = useIsLeaderTab();
  const { data: rollCalls = [], error } = useOfficerListQuery(
    'activeRollCalls',
    async officer => {
      // In this order, a roll call that is joined between the two requests is not missed.
      const queuedRollCalls = await officer.listQueuedRollCalls();
      return [
        ...(await officer.listRollCalls({ status: 'in_session' })),
        ...queuedRollCalls,
      ];
    },
  );
  const rollCall =
    rollCalls.find(({ status }) => status === 'in_session') ?? rollCalls[0];

  if (!isLeaderTab) {
    return <IdleStatus text="Another tab is taking roll calls." />;
  }
  if (rollCall?.status === 'in_session') {
    return <OfficerCall key={rollCall.id} rollCall={rollCall} />;
  }
  if (rollCall) return <QueuedRollCall key={rollCall.id} rollCall={rollCall} />;
  if (error) return <p role="alert">{error.message}</p>;
  return <IdleStatus text="No driver is waiting." />;
}
