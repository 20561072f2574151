import type { ReactElement } from 'react';
import { PanelCard } from '../controls/PanelCard';
import { PanelRow } from '../controls/PanelRow';
import { notificationStore } from '../device/deviceStores';
import { formatInstant } from '../shared/formatInstant';
import { useStoredState } from '../shared/storedState';

export function RemindersCard(): ReactElement {
  const { scheduledNotifications } = useStoredState(notificationStore);

  return (
    <PanelCard title="Reminders" icon="bell-outline">
      {scheduledNotifications.length === 0 && (
        <p>The app has scheduled no reminder.</p>
      )}
      {scheduledNotifications.map(({ id, title, body, triggerAt }) => (
        <PanelRow
          key={id}
          title={title}
          detail={`${formatInstant(triggerAt)} · ${body}`}
        >
          <button
            aria-label={`Press ${title}`}
            onClick={() =>
              notificationStore.updateState({ pressedNotificationId: id })
            }
          >
            Press
          </button>
        </PanelRow>
      ))}
    </PanelCard>
  );
}
