import { useCallback, useEffect, useState } from 'react';

import type { PermissionName } from '../device/DeviceAdapters';
import { useDevice } from '../device/DeviceContext';
import { useForegroundEffect } from './useForegroundEffect';

export const CAMERA_PERMISSIONS = ['camera'] as const;
export const CALL_PERMISSIONS = ['camera', 'microphone'] as const;
export const NOTIFICATION_PERMISSIONS = ['notifications'] as const;

/** `undetermined`: not granted, and the driver has not refused it on this screen or in settings. */
type PermissionState = 'checking' | 'undetermined' | 'denied' | 'granted';

export interface Permissions {
  state: PermissionState;
  missingNames: PermissionName[];
  /** Shows the system prompts and resolves to true if every permission is granted. */
  requestPermissions: () => Promise<boolean>;
  /** Prompts first, because Android still allows that after one refusal, then opens system settings. */
  resolveDenial: () => Promise<void>;
}

/** Tracks `names`, which must be a constant, and checks them again on return from system settings. */
export function usePermissions(names: readonly PermissionName[]): Permissions {
  const { permissions } = useDevice();
  const [missingNames, setMissingNames] = useState<PermissionName[] | null>(
    null,
  );
  const [isRefused, setIsRefused] = useState(false);

  const checkPermissions = useCallback(async () => {
    const statuses = await Promise.all(
      names.map(name => permissions.checkPermission(name)),
    );
    setMissingNames(names.filter((_, index) => statuses[index] !== 'granted'));
    if (statuses.includes('blocked')) setIsRefused(true);
  }, [names, permissions]);

  const requestPermissions = useCallback(async () => {
    const refusedNames: PermissionName[] = [];
    // Sequential, because Android holds only one permission listener.
    for (const name of names) {
      if ((await permissions.requestPermission(name)) !== 'granted') {
        refusedNames.push(name);
      }
    }
    setMissingNames(refusedNames);
    setIsRefused(refusedNames.length > 0);
    return refusedNames.length === 0;
  }, [names, permissions]);

  useEffect(() => {
    void checkPermissions();
  }, [checkPermissions]);
  useForegroundEffect(checkPermissions);

  async function resolveDenial(): Promise<void> {
    if (!(await requestPermissions())) await permissions.openSettings();
  }

  function getState(): PermissionState {
    if (missingNames === null) return 'checking';
    if (missingNames.length === 0) return 'granted';
    return isRefused ? 'denied' : 'undetermined';
  }

  return {
    state: getState(),
    missingNames: missingNames ?? [],
    requestPermissions,
    resolveDenial,
  };
}
