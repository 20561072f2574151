import AsyncStorage from '@react-native-async-storage/async-storage';

import { signedIn } from './authActions';
import { restoreStore } from './store';

/** What version 1 of the app stores. Never edit it: a new state shape needs a migration from it. */
const VERSION_1_SLICES = {
  account: {
    company: { code: 'MINATO24', name: '港設備株式会社' },
    email: 'taro@example.com',
    signInCodeRequest: { sentAtMs: 1799364600000, resendAtMs: 1799364630000 },
    driverId: 'driver-1',
    isAuthSessionExpired: true,
  },
  call: {
    rollCallId: 'roll-call-2',
    dismissedRollCallId: 'roll-call-1',
    openedRequestIds: ['request-1'],
  },
  draft: {
    id: 'roll-call-3',
    kind: 'return',
    tripId: 'trip-1',
    requestId: 'request-1',
    form: {
      vehicleId: 'vehicle-1',
      departedAt: null,
      expectedReturnAt: '2027-01-08T08:30:00.000Z',
      returnedAt: '2027-01-08T08:10:00.000Z',
      odometerText: '12,150.5',
      waypoints: ['品川倉庫', '𠮷田商店'],
      ill: false,
      fatigued: true,
      slept: true,
      note: '渋滞 "2時間"\n🚚',
    },
    healthAnsweredAtMs: 1799395860000,
    readingText: '0.00',
    photo: {
      fileName: 'draft-1.jpg',
      source: 'camera',
      capturedAt: '2027-01-08T08:12:00.000Z',
      isAccepted: true,
      photoKey: null,
    },
    step: 'call',
    isEdited: true,
    isSendAttempted: true,
  },
  pendingUpload: {
    rollCallId: 'roll-call-3',
    fileName: 'draft-1.jpg',
    attempts: 2,
    nextAttemptAtMs: 1799395930000,
    errorMessage: null,
  },
  preferences: {
    language: 'ja',
    appearance: 'dark',
    areRemindersEnabled: false,
    hasPromptedForNotifications: true,
  },
  _persist: { version: 1, rehydrated: true },
};

beforeEach(() => {
  const serializedSlices = Object.entries(VERSION_1_SLICES).map(
    ([name, slice]) => [name, JSON.stringify(slice)],
  );
  return AsyncStorage.setItem(
    'persist:root',
    JSON.stringify(Object.fromEntries(serializedSlices)),
  );
});

it('restores every field of a version 1 state', async () => {
  const { store, persistor } = await restoreStore();
  await persistor.flush();

  expect(store.getState()).toMatchObject(VERSION_1_SLICES);
});

it('persists no slice that the version 1 fixture lacks', async () => {
  const { store, persistor } = await restoreStore();

  store.dispatch(
    signedIn({ token: 'token-1', driverId: 'driver-1', isSameDriver: true }),
  );
  await persistor.flush();

  const storedSlices = JSON.parse(await AsyncStorage.getItem('persist:root'));
  expect(Object.keys(storedSlices).sort()).toEqual(
    Object.keys(VERSION_1_SLICES).sort(),
  );
});
