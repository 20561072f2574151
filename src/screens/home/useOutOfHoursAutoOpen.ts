import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getRequestedRollCallKind } from '../../domain/driverRequests';
import { type Duty, findStartableDriverRequest } from '../../domain/duty';
import { useOpenRollCall } from '../../hooks/useOpenRollCall';
import { useAppSelector } from '../../store/hooks';

/** Opens an accepted request's roll call once, when its time has come and Home is showing. */
export function useOutOfHoursAutoOpen(duty: Duty | null): void {
  const isFocused = useIsFocused();
  const { rollCallId, openedRequestIds } = useAppSelector(state => state.call);
  const openRollCall = useOpenRollCall();

  const driverRequest = duty && findStartableDriverRequest(duty);
  const shouldOpen =
    isFocused &&
    !rollCallId &&
    driverRequest &&
    !openedRequestIds.includes(driverRequest.id);

  const openRequestedRollCall = useEffectEvent(async () => {
    if (driverRequest) {
      await openRollCall(getRequestedRollCallKind(driverRequest), duty);
    }
  });

  useEffect(() => {
    if (shouldOpen) void openRequestedRollCall();
  }, [shouldOpen]);
}
