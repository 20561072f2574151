import { screen } from '@testing-library/react-native';

import {
  launchApp,
  launchSignedIn,
  restartApp,
  terminateApp,
} from '../testing/appLifecycle';
import { advanceSeconds, flushUpdates } from '../testing/clock';
import {
  buildDriverRequest,
  buildTrip,
  toInstant,
  toTimeMs,
} from '../testing/factories';
import { phone } from '../testing/fakePhone';
import { publishChange, server } from '../testing/fakeServer';
import { pressNotification, setConnected } from '../testing/systemEvents';
import {
  getHeading,
  pressButton,
  pressElement,
  selectTab,
} from '../testing/userActions';

function listTriggerTimes() {
  return phone.scheduledNotifications.map(({ triggerAt }) =>
    triggerAt.toTimeString().slice(0, 5),
  );
}

function toggleReminders() {
  return pressElement(screen.getByRole('switch', { name: 'Reminders' }));
}

describe('return reminders', () => {
  beforeEach(async () => {
    server.acceptsSockets = true;
    server.trip = buildTrip({ expectedReturnAt: toInstant('17:30') });
    await launchSignedIn();
  });

  async function updateTrip(changes) {
    server.trip = buildTrip(changes);
    publishChange('trip', server.trip.id);
    await flushUpdates();
  }

  it('are scheduled for the trip on duty', () => {
    expect(listTriggerTimes()).toEqual(['17:15', '17:31']);
  });

  it('follow a changed expected return', async () => {
    await updateTrip({ expectedReturnAt: toInstant('18:30') });

    expect(listTriggerTimes()).toEqual(['18:15', '18:31']);
  });

  it('are removed when the trip ends', async () => {
    await updateTrip({ status: 'returned' });

    expect(listTriggerTimes()).toEqual([]);
  });

  it('follow the switch in Settings', async () => {
    await selectTab('Settings');

    await toggleReminders();
    expect(listTriggerTimes()).toEqual([]);

    await toggleReminders();
    expect(listTriggerTimes()).toEqual(['17:15', '17:31']);
  });

  it('open the return-time change before the expected return', async () => {
    await pressNotification('Expected back soon');

    expect(getHeading('Change return time')).toBeOnTheScreen();
  });

  it('open the return roll call when it is overdue, even offline', async () => {
    await setConnected(false);

    await pressNotification('Return roll call overdue');

    expect(screen.getByLabelText('End odometer')).toBeOnTheScreen();
  });
});

describe('an out-of-hours reminder', () => {
  it('is scheduled while the request is still pending', async () => {
    await launchSignedIn();
    await pressButton('Request out-of-hours');
    phone.pickerResult = new Date(toInstant('22:00'));
    await pressButton(/^Time/);
    await pressButton('Late finish');

    await pressButton('Send request');

    expect(listTriggerTimes()).toEqual(['22:00']);
  });

  it.each([
    ['accepted', 'Departure roll call'],
    ['declined', 'Requests'],
  ])(
    'for a request that was %s while the app was closed opens "%s"',
    async (status, expectedHeading) => {
      server.driverRequests = [buildDriverRequest()];
      await launchSignedIn();
      await terminateApp();
      server.driverRequests = [buildDriverRequest({ status })];
      jest.setSystemTime(toTimeMs('22:00'));

      phone.launchNotificationId = phone.scheduledNotifications[0].id;
      await launchApp();
      await advanceSeconds(1);

      expect(getHeading(expectedHeading)).toBeOnTheScreen();
    },
  );
});

describe('the notification permission', () => {
  beforeEach(() => {
    phone.permissions.notifications = 'requestable';
    phone.promptResult = 'requestable';
  });

  it('is not requested before a reminder is needed', async () => {
    await launchSignedIn();

    expect(phone.promptedPermissions).toEqual([]);
  });

  it('is requested only for the first reminder', async () => {
    server.trip = buildTrip();
    await launchSignedIn();

    await restartApp();

    expect(phone.promptedPermissions).toEqual(['notifications']);
  });

  it('is explained in Settings after a refusal', async () => {
    server.trip = buildTrip();
    await launchSignedIn();

    await selectTab('Settings');

    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });
});

it("links to Android's alarm setting while reminders may be late", async () => {
  phone.canScheduleExactAlarms = false;
  await launchSignedIn();
  await selectTab('Settings');

  await pressButton('Open Settings');

  expect(phone.isAlarmSettingsOpen).toBe(true);
});
