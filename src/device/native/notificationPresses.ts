import notifee, { EventType } from 'react-native-notify-kit';
import type { Event, Notification } from 'react-native-notify-kit';
import type { Unsubscribe } from '../DeviceAdapters';

type PressListener = (notificationId: string) => void;

const listeners = new Set<PressListener>();
const reportedPressKeys = new Set<string>();
/** The latest press that arrived while there was no listener. */
let pendingNotificationId: string | null = null;

function reportPress(notification: Notification | undefined): void {
  if (!notification?.id) return;
  // A press can arrive both as an event and as the initial notification, in either order.
  // triggerAt distinguishes two notifications that reuse an ID.
  const pressKey = JSON.stringify([
    notification.id,
    notification.data?.triggerAt,
  ]);
  if (reportedPressKeys.has(pressKey)) return;
  reportedPressKeys.add(pressKey);

  if (listeners.size === 0) pendingNotificationId = notification.id;
  for (const listener of listeners) listener(notification.id);
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

/** Must be called from the entry point: Android delivers these events without mounting the app. */
export function registerBackgroundNotificationHandler(): void {
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });
}

export function subscribeToPresses(listener: PressListener): Unsubscribe {
  listeners.add(listener);
  if (pendingNotificationId !== null) {
    listener(pendingNotificationId);
    pendingNotificationId = null;
  }
  const unsubscribeFromEvents = notifee.onForegroundEvent(handleEvent);
  notifee.getInitialNotification().then(
    initialNotification => reportPress(initialNotification?.notification),
    (error: unknown) =>
      console.warn('Cannot read the initial notification', error),
  );
  return () => {
    listeners.delete(listener);
    unsubscribeFromEvents();
  };
}
