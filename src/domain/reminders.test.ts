import {
  buildDriverRequest,
  buildDuty,
  buildTrip,
  toInstant,
  toTimeMs,
} from '../testing/factories';
import { parseReminderType, planReminders } from './reminders';

const TRIP = buildTrip({ expectedReturnAt: toInstant('17:30') });

describe('planReminders', () => {
  it('plans one 15 minutes before the expected return and one when it is overdue', () => {
    expect(planReminders(buildDuty({ onDutyTrip: TRIP }))).toMatchObject([
      { type: 'returnSoon', triggerAtMs: toTimeMs('17:15') },
      { type: 'returnOverdue', triggerAtMs: toTimeMs('17:31') },
    ]);
  });

  it('omits a reminder whose time has come', () => {
    const duty = buildDuty({ onDutyTrip: TRIP, nowMs: toTimeMs('17:15') });

    expect(planReminders(duty)).toMatchObject([{ type: 'returnOverdue' }]);
  });

  it.each(['pending', 'accepted'])(
    'plans one for an out-of-hours request that is %s',
    status => {
      const driverRequests = [
        buildDriverRequest({ status, requestedTime: toInstant('22:00') }),
      ];

      expect(planReminders(buildDuty({ driverRequests }))).toMatchObject([
        { type: 'outOfHours', triggerAtMs: toTimeMs('22:00') },
      ]);
    },
  );

  it.each([
    { status: 'declined' },
    { status: 'withdrawn' },
    { type: 'return_change' },
  ])('plans none for a request with %j', fields => {
    expect(
      planReminders(
        buildDuty({ driverRequests: [buildDriverRequest(fields)] }),
      ),
    ).toEqual([]);
  });
});

describe('parseReminderType', () => {
  it("reads the type from each planned reminder's ID", () => {
    const reminders = planReminders(
      buildDuty({ onDutyTrip: TRIP, driverRequests: [buildDriverRequest()] }),
    );

    expect(reminders.map(({ id }) => parseReminderType(id))).toEqual([
      'returnSoon',
      'returnOverdue',
      'outOfHours',
    ]);
  });

  it('returns undefined for another ID', () => {
    expect(parseReminderType('unknown:1')).toBeUndefined();
  });
});
