jest.mock('react-native-notify-kit', () => ({
  EventType: { PRESS: 1, DELIVERED: 3 },
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(() => jest.fn()),
  getInitialNotification: jest.fn(async () => null),
}));

const NOTIFICATION = {
  id: 'return-due',
  data: { triggerAt: '2027-01-12T07:45:00.000Z' },
};

let notifee;
let notificationPresses;
let listener;

async function subscribeListener() {
  const unsubscribe = notificationPresses.subscribeToPresses(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return unsubscribe;
}

function emitEvent(
  registrationName,
  notification = NOTIFICATION,
  eventType = 'PRESS',
) {
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  handleEvent({ type: notifee.EventType[eventType], detail: { notification } });
}

beforeEach(() => {
  jest.resetModules();
  notifee = require('react-native-notify-kit');
  notificationPresses = require('./notificationPresses');
  notificationPresses.registerBackgroundNotificationHandler();
  listener = jest.fn();
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async registrationName => {
    await subscribeListener();

    emitEvent(registrationName);

    expect(listener.mock.calls).toEqual([['return-due']]);
  },
);

it('ignores a delivery event', async () => {
  await subscribeListener();

  emitEvent('onForegroundEvent', NOTIFICATION, 'DELIVERED');

  expect(listener).not.toHaveBeenCalled();
});

it('reports a press that preceded the subscription', async () => {
  emitEvent('onBackgroundEvent');

  await subscribeListener();

  expect(listener.mock.calls).toEqual([['return-due']]);
});

it('reports the initial notification to the first subscription only', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  const unsubscribe = await subscribeListener();
  unsubscribe();
  await subscribeListener();

  expect(listener.mock.calls).toEqual([['return-due']]);
});

it('reports a press once if it is also the initial notification', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });
  await subscribeListener();

  emitEvent('onForegroundEvent');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a later notification that reuses an ID', async () => {
  await subscribeListener();
  emitEvent('onForegroundEvent');

  emitEvent('onForegroundEvent', {
    ...NOTIFICATION,
    data: { triggerAt: '2027-01-13T07:45:00.000Z' },
  });

  expect(listener).toHaveBeenCalledTimes(2);
});

it('does not call a listener after it unsubscribes', async () => {
  const unsubscribe = await subscribeListener();
  unsubscribe();

  emitEvent('onBackgroundEvent');

  expect(listener).not.toHaveBeenCalled();
});
