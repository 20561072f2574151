import { Platform } from 'react-native';
import {
  PERMISSIONS,
  canScheduleExactAlarms,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type {
  Permission,
  PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionStatus,
  PermissionsAdapter,
} from '../DeviceAdapters';

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getSystemPermission(name: 'camera' | 'microphone'): Permission {
  const { ANDROID, IOS } = PERMISSIONS;
  const systemPermissions =
    Platform.OS === 'ios'
      ? { camera: IOS.CAMERA, microphone: IOS.MICROPHONE }
      : { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO };
  return systemPermissions[name];
}

async function checkPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  const systemStatus =
    name === 'notifications'
      ? (await checkNotifications()).status
      : await check(getSystemPermission(name));
  return STATUSES[systemStatus];
}

async function requestPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  const systemStatus =
    name === 'notifications'
      ? (await requestNotifications(['alert', 'sound'])).status
      : await request(getSystemPermission(name));
  return STATUSES[systemStatus];
}

export const permissions: PermissionsAdapter = {
  checkPermission,
  requestPermission,
  openSettings: () => openSettings('application'),
  canScheduleExactAlarms: async () =>
    Platform.OS !== 'android' || canScheduleExactAlarms(),
  openAlarmSettings: () => openSettings('alarms'),
};
