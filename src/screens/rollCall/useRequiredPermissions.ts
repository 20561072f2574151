import { useEffect } from 'react';

import type { PermissionName } from '../../device/DeviceAdapters';
import { type Permissions, usePermissions } from '../../hooks/usePermissions';

/** Like `usePermissions`, for a screen that cannot work without them: it prompts when it opens. */
export function useRequiredPermissions(
  names: readonly PermissionName[],
): Permissions {
  const permissions = usePermissions(names);
  const { state, requestPermissions } = permissions;

  useEffect(() => {
    if (state === 'undetermined') void requestPermissions();
  }, [state, requestPermissions]);

  return permissions;
}
