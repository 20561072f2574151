import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/DeviceContext';
import { planReminders } from '../domain/reminders';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { notificationPromptShown } from '../store/preferencesSlice';
import { useCanScheduleExactAlarms } from './useCanScheduleExactAlarms';
import { useDuty } from './useDuty';
import { useFormatters } from './useFormatters';
import { NOTIFICATION_PERMISSIONS, usePermissions } from './usePermissions';

/** Keeps the phone's scheduled notifications equal to the reminders that the driver's duty needs. */
export function useReminderSchedule(): void {
  const { t, i18n } = useTranslation();
  const { formatTime } = useFormatters();
  const { notifications } = useDevice();
  const dispatch = useAppDispatch();
  const canScheduleExactAlarms = useCanScheduleExactAlarms();
  const { duty } = useDuty();
  const { areRemindersEnabled, hasPromptedForNotifications } = useAppSelector(
    state => state.preferences,
  );
  const { state: permissionState, requestPermissions } = usePermissions(
    NOTIFICATION_PERMISSIONS,
  );

  const reminders = duty && areRemindersEnabled ? planReminders(duty) : [];
  const scheduleKey =
    duty &&
    JSON.stringify([
      reminders,
      i18n.language,
      permissionState,
      canScheduleExactAlarms,
    ]);
  const shouldPrompt =
    reminders.length > 0 &&
    permissionState === 'undetermined' &&
    !hasPromptedForNotifications;

  const scheduleReminders = useEffectEvent(() => {
    const scheduledNotifications = reminders.map(
      ({ id, type, eventTime, triggerAtMs }) => ({
        id,
        title: t(`reminders.${type}.title`),
        body: t(`reminders.${type}.body`, { time: formatTime(eventTime) }),
        triggerAt: new Date(triggerAtMs),
      }),
    );
    notifications
      .replaceScheduledNotifications(
        scheduledNotifications,
        t('settings.reminders'),
      )
      .catch(console.warn);
  });

  useEffect(() => {
    if (scheduleKey) scheduleReminders();
  }, [scheduleKey]);

  useEffect(() => {
    if (!shouldPrompt) return;
    dispatch(notificationPromptShown());
    void requestPermissions();
  }, [dispatch, shouldPrompt, requestPermissions]);
}
