import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
} from 'react-native-notify-kit';
import type {
  NotificationsAdapter,
  ScheduledNotification,
} from '../DeviceAdapters';
import { subscribeToPresses } from './notificationPresses';

const CHANNEL_ID = 'reminders';

let lastOperation: Promise<void> = Promise.resolve();

/** Serializes operations, so that a replacement in progress cannot undo a later cancellation. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

async function scheduleNotification({
  id,
  title,
  body,
  triggerAt,
}: ScheduledNotification): Promise<void> {
  const timestamp = triggerAt.getTime();
  // The library throws for a timestamp that is not in the future.
  if (timestamp <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { triggerAt: triggerAt.toISOString() },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        // Android 7 has no channels and reads these two from the notification.
        importance: AndroidImportance.HIGH,
        sound: 'default',
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Without exact-alarm access, the library uses an inexact alarm that also fires in Doze.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export const notifications: NotificationsAdapter = {
  replaceScheduledNotifications: (scheduledNotifications, channelName) =>
    enqueueOperation(async () => {
      await notifee.cancelTriggerNotifications();
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      for (const notification of scheduledNotifications) {
        await scheduleNotification(notification);
      }
    }),

  cancelAllNotifications: () =>
    enqueueOperation(() => notifee.cancelAllNotifications()),

  subscribeToPresses,
};
