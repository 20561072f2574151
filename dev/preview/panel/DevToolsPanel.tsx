import type { ReactElement } from 'react';
import { OfficerCard } from '../officer/OfficerCard';
import { RecordsCard } from '../officer/RecordsCard';
import { RequestsCard } from '../officer/RequestsCard';
import { DeviceCard } from './DeviceCard';
import { InboxCard } from './InboxCard';
import { RemindersCard } from './RemindersCard';
import { TestLoginsCard } from './TestLoginsCard';

export function DevToolsPanel(): ReactElement {
  return (
    <div className="panel">
      <header>
        <img src="/logo.svg" alt="" />
        <div>
          <h1>Shirafu preview</h1>
          <p>
            The real app and server, with stand-ins for the phone and the
            officer.
          </p>
        </div>
      </header>
      <div className="panel-column">
        <TestLoginsCard />
        <InboxCard />
        <DeviceCard />
      </div>
      <div className="panel-column">
        <OfficerCard />
        <RequestsCard />
        <RecordsCard />
        <RemindersCard />
      </div>
    </div>
  );
}
