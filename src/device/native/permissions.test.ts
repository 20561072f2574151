import { Platform } from 'react-native';
import {
  canScheduleExactAlarms,
  check,
  checkNotifications,
  request,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
])('on %s requests %s as %s', async (platform, name, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.requestPermission(name);

  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValueOnce(systemStatus);

  expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
});

it('checks notifications through the notification API', async () => {
  jest.mocked(checkNotifications).mockResolvedValueOnce({ status: 'blocked' });

  expect(await permissions.checkPermission('notifications')).toBe('blocked');
});

it('requests notifications with sound', async () => {
  await permissions.requestPermission('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

it.each([
  ['android', false],
  ['ios', true],
])(
  'on %s reports exact alarms as %s when the library reports no access',
  async (platform, expectedResult) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(canScheduleExactAlarms).mockResolvedValue(false);

    expect(await permissions.canScheduleExactAlarms()).toBe(expectedResult);
  },
);
