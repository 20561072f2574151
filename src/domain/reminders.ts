import { isDriverRequestOpen } from './driverRequests';
import type { Duty } from './duty';
import type { Trip } from './models';
import { MINUTE_MS } from './time';

const REMINDER_TYPES = ['returnSoon', 'returnOverdue', 'outOfHours'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

const TRIGGER_OFFSETS_MS: Record<ReminderType, number> = {
  returnSoon: -15 * MINUTE_MS,
  returnOverdue: MINUTE_MS,
  outOfHours: 0,
};

interface Reminder {
  id: string;
  type: ReminderType;
  /** The expected return or the requested time. */
  eventTime: string;
  triggerAtMs: number;
}

function createReminder(
  type: ReminderType,
  resourceId: string,
  eventTime: string,
): Reminder {
  const triggerAtMs = Date.parse(eventTime) + TRIGGER_OFFSETS_MS[type];
  return { id: `${type}:${resourceId}`, type, eventTime, triggerAtMs };
}

function createReturnReminders({ id, expectedReturnAt }: Trip): Reminder[] {
  return [
    createReminder('returnSoon', id, expectedReturnAt),
    createReminder('returnOverdue', id, expectedReturnAt),
  ];
}

/** A pending request gets its reminder too, because it may be accepted while the app is closed. */
export function planReminders({
  onDutyTrip,
  driverRequests,
  nowMs,
}: Duty): Reminder[] {
  const returnReminders = onDutyTrip ? createReturnReminders(onDutyTrip) : [];
  const requestReminders = driverRequests
    .filter(
      driverRequest =>
        driverRequest.type === 'out_of_hours' &&
        isDriverRequestOpen(driverRequest, nowMs),
    )
    .map(({ id, requestedTime }) =>
      createReminder('outOfHours', id, requestedTime),
    );

  return [...returnReminders, ...requestReminders].filter(
    reminder => reminder.triggerAtMs > nowMs,
  );
}

export function parseReminderType(
  reminderId: string,
): ReminderType | undefined {
  return REMINDER_TYPES.find(type => reminderId.startsWith(`${type}:`));
}
