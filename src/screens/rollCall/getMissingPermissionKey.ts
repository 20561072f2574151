import type { PermissionName } from '../../device/DeviceAdapters';

/** Returns the key, below `permissions.call`, of the message for `missingNames`. */
export function getMissingPermissionKey(
  missingNames: readonly PermissionName[],
): 'camera' | 'microphone' | 'both' {
  if (missingNames.length !== 1) return 'both';
  return missingNames.includes('camera') ? 'camera' : 'microphone';
}
