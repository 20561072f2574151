const REMINDER = {
  id: 'return-due',
  title: 'Return roll call',
  body: 'Due at 17:00',
  triggerAt: new Date(Date.now() + 3_600_000),
};

/** Replaces only the native module, so that the library's own validation runs. */
function loadAdapter(platform) {
  const scheduled = new Map();
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      scheduled.set(notification.id, { ...notification, trigger });
    }),
    cancelTriggerNotifications: async () => scheduled.clear(),
    cancelAllNotifications: async () => scheduled.clear(),
  };
  jest.resetModules();
  const { Platform, TurboModuleRegistry } = require('react-native');
  jest.replaceProperty(Platform, 'OS', platform);
  const { notifications } = require('./notifications');
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
  const replaceReminders = reminders =>
    notifications.replaceScheduledNotifications(reminders, 'Reminders');
  return { notifications, replaceReminders, nativeModule, scheduled };
}

describe.each(['ios', 'android'])('on %s', platform => {
  it('schedules a notification at triggerAt', async () => {
    const { replaceReminders, scheduled } = loadAdapter(platform);

    await replaceReminders([REMINDER]);

    expect(scheduled.get(REMINDER.id)).toMatchObject({
      title: REMINDER.title,
      body: REMINDER.body,
      [platform]: { sound: 'default' },
      trigger: { timestamp: REMINDER.triggerAt.getTime() },
    });
  });

  it('removes previously scheduled notifications', async () => {
    const { replaceReminders, scheduled } = loadAdapter(platform);
    await replaceReminders([REMINDER]);

    await replaceReminders([{ ...REMINDER, id: 'overdue' }]);

    expect([...scheduled.keys()]).toEqual(['overdue']);
  });

  it('skips a notification whose triggerAt has passed', async () => {
    const { replaceReminders, scheduled } = loadAdapter(platform);

    await replaceReminders([
      { ...REMINDER, id: 'past', triggerAt: new Date() },
      REMINDER,
    ]);

    expect([...scheduled.keys()]).toEqual([REMINDER.id]);
  });

  it('cancels the notifications of a replacement that is in progress', async () => {
    const { notifications, replaceReminders, scheduled } =
      loadAdapter(platform);

    await Promise.all([
      replaceReminders([REMINDER]),
      notifications.cancelAllNotifications(),
    ]);

    expect(scheduled.size).toBe(0);
  });

  it('schedules again after a failed operation', async () => {
    const { replaceReminders, nativeModule, scheduled } = loadAdapter(platform);
    nativeModule.createTriggerNotification.mockRejectedValueOnce(
      new Error('Database is locked'),
    );
    await expect(replaceReminders([REMINDER])).rejects.toThrow(
      'Database is locked',
    );

    await replaceReminders([REMINDER]);

    expect([...scheduled.keys()]).toEqual([REMINDER.id]);
  });
});

it('posts to an Android channel named channelName', async () => {
  const { replaceReminders, nativeModule, scheduled } = loadAdapter('android');

  await replaceReminders([REMINDER]);

  expect(nativeModule.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: scheduled.get(REMINDER.id).android.channelId,
      name: 'Reminders',
    }),
  );
});
