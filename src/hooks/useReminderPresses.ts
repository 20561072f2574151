import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '../device/DeviceContext';
import { getRequestedRollCallKind } from '../domain/driverRequests';
import { findStartableDriverRequest } from '../domain/duty';
import { parseReminderType, type ReminderType } from '../domain/reminders';
import { navigationRef, showTab } from '../navigation/navigationRef';
import { showCall } from '../navigation/rollCallNavigation';
import { useAppStore } from '../store/hooks';
import { useDuty } from './useDuty';
import { useIsOnline } from './useIsOnline';
import { useOpenRollCall } from './useOpenRollCall';

interface ReminderPress {
  type: ReminderType;
  isDutyRefreshed: boolean;
}

/** Opens the screen for a pressed reminder, after loading what the officer decided meanwhile. */
export function useReminderPresses(): void {
  const { notifications } = useDevice();
  const store = useAppStore();
  const isOnline = useIsOnline();
  const { duty, queries } = useDuty();
  const openRollCall = useOpenRollCall();
  const [press, setPress] = useState<ReminderPress | null>(null);

  const handlePress = useEffectEvent(async (notificationId: string) => {
    const type = parseReminderType(notificationId);
    if (!type) return;
    setPress({ type, isDutyRefreshed: false });
    await Promise.all(queries.map(query => query.refetch()));
    setPress(
      currentPress =>
        currentPress && { ...currentPress, isDutyRefreshed: true },
    );
  });

  const openScreen = useEffectEvent(async (type: ReminderType) => {
    const { rollCallId } = store.getState().call;
    if (rollCallId) return showCall(rollCallId);
    if (!duty) return showTab('Home');

    if (type === 'outOfHours') {
      const driverRequest = findStartableDriverRequest({
        ...duty,
        nowMs: Date.now(),
      });
      return driverRequest
        ? openRollCall(getRequestedRollCallKind(driverRequest), duty)
        : showTab('Requests');
    }
    if (!duty.onDutyTrip) return showTab('Home');
    return type === 'returnSoon'
      ? navigationRef.navigate('ReturnChange')
      : openRollCall('return', duty);
  });

  useEffect(
    () =>
      notifications.subscribeToPresses(notificationId =>
        handlePress(notificationId),
      ),
    [notifications],
  );

  useEffect(() => {
    if (!press || (isOnline && !press.isDutyRefreshed)) return;
    setPress(null);
    void openScreen(press.type);
  }, [press, isOnline]);
}
