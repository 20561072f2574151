import {
  buildDriverRequest,
  NOW_MS,
  toInstant,
  toTimeMs,
} from '../testing/factories';
import {
  findDueDriverRequest,
  isDriverRequestOpen,
  validateReason,
  validateRequestedTime,
} from './driverRequests';
import { DAY_MS } from './time';

describe('a request accepted for 05:00', () => {
  const driverRequest = buildDriverRequest({
    status: 'accepted',
    requestedTime: toInstant('05:00'),
  });

  it.each(['05:00:00', '06:59:59'])('is due at %s', clockTime => {
    expect(
      findDueDriverRequest([driverRequest], 'departure', toTimeMs(clockTime)),
    ).toBe(driverRequest);
  });

  it.each(['04:59:59', '07:00:00'])('is not due at %s', clockTime => {
    expect(
      findDueDriverRequest([driverRequest], 'departure', toTimeMs(clockTime)),
    ).toBeUndefined();
  });

  it.each([
    { completedAt: toInstant('05:05') },
    { status: 'pending' },
    { kind: 'other' },
  ])('allows no departure with %j', changes => {
    expect(
      findDueDriverRequest(
        [{ ...driverRequest, ...changes }],
        'departure',
        toTimeMs('05:30'),
      ),
    ).toBeUndefined();
  });
});

it.each([
  [{ status: 'pending' }, true],
  [{ status: 'accepted' }, true],
  [{ status: 'accepted', type: 'return_change' }, false],
  [{ status: 'accepted', requestedTime: toInstant('06:30') }, false],
  [{ status: 'declined' }, false],
  [{ status: 'withdrawn' }, false],
  [{ status: 'expired' }, false],
])('isDriverRequestOpen with %j is %p', (fields, expected) => {
  expect(isDriverRequestOpen(buildDriverRequest(fields), NOW_MS)).toBe(
    expected,
  );
});

it.each([
  ['out_of_hours', 0, 'timeInPast'],
  ['out_of_hours', 1, undefined],
  ['out_of_hours', 7 * DAY_MS, undefined],
  ['out_of_hours', 7 * DAY_MS + 1, 'timeTooFar'],
  ['return_change', 0, 'timeInPast'],
  ['return_change', 8 * DAY_MS, undefined],
])(
  'a request of type %s for %d ms ahead has the error %s',
  (type, leadMs, expectedError) => {
    expect(validateRequestedTime(type, NOW_MS + leadMs, NOW_MS)).toBe(
      expectedError,
    );
  },
);

describe('a reason', () => {
  it('may have 200 code points', () => {
    expect(validateReason('𠮷'.repeat(200))).toBeUndefined();
  });

  it('may not have 201 characters', () => {
    expect(validateReason('あ'.repeat(201))).toBe('reasonTooLong');
  });

  it('may not be blank', () => {
    expect(validateReason(' \u3000\n')).toBe('reasonRequired');
  });
});
