import type { NotificationsAdapter } from '../../../src/device/DeviceAdapters';
import { notificationStore } from '../device/deviceStores';

export const fakeNotifications: NotificationsAdapter = {
  async replaceScheduledNotifications(notifications) {
    notificationStore.updateState({
      scheduledNotifications: notifications.map(notification => ({
        ...notification,
        triggerAt: notification.triggerAt.toISOString(),
      })),
    });
  },
  async cancelAllNotifications() {
    notificationStore.updateState({ scheduledNotifications: [] });
  },
  subscribeToPresses(listener) {
    function deliverPress(): void {
      const { pressedNotificationId } = notificationStore.getState();
      if (pressedNotificationId === null) return;
      notificationStore.updateState({ pressedNotificationId: null });
      listener(pressedNotificationId);
    }
    deliverPress();
    return notificationStore.subscribe(deliverPress);
  },
};
