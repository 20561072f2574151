import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { CopyButton } from '../controls/CopyButton';
import { PanelCard } from '../controls/PanelCard';
import { fetchDevResource } from '../shared/devApi';
import { formatInstant } from '../shared/formatInstant';

const VISIBLE_EMAIL_COUNT = 2;

export function InboxCard(): ReactElement {
  const { data: emails = [], error } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => fetchDevResource('inbox'),
  });

  return (
    <PanelCard title="Inbox" icon="email-outline" error={error}>
      {emails.length === 0 && <p>Sign-in codes arrive here.</p>}
      {emails.slice(0, VISIBLE_EMAIL_COUNT).map(email => (
        <div key={email.id} className="row email">
          <details className="row-text">
            <summary>
              <strong>{email.recipient}</strong>
              <small>
                {formatInstant(email.receivedAt)} · <u>{email.subject}</u>
              </small>
            </summary>
            <p>{email.text}</p>
          </details>
          {email.signInCode && <CopyButton text={email.signInCode} />}
        </div>
      ))}
    </PanelCard>
  );
}
