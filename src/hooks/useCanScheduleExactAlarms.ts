import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '../device/DeviceContext';
import { useForegroundEffect } from './useForegroundEffect';

/** Checked again on return from system settings. */
export function useCanScheduleExactAlarms(): boolean {
  const { permissions } = useDevice();
  const [canSchedule, setCanSchedule] = useState(true);

  const checkAccess = useCallback(() => {
    permissions.canScheduleExactAlarms().then(setCanSchedule, console.warn);
  }, [permissions]);

  useEffect(checkAccess, [checkAccess]);
  useForegroundEffect(checkAccess);
  return canSchedule;
}
