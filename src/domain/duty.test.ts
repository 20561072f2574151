import {
  buildDraft,
  buildDriverRequest,
  buildDuty,
  buildTrip,
  TODAY,
  toInstant,
  toTimeMs,
} from '../testing/factories';
import {
  createDuty,
  findStartableDriverRequest,
  getDueRollCallKind,
  getResumableDraft,
} from './duty';

const TRIP = buildTrip();

function buildDueRequest(kind) {
  return buildDriverRequest({
    kind,
    status: 'accepted',
    requestedTime: toInstant('08:00'),
  });
}

describe('a cached response', () => {
  const midnightMs = toTimeMs('00:00', '2027-01-09');

  function createDutyAt(nowMs, dutyStatus) {
    return createDuty(
      {
        date: TODAY,
        dutyStatus,
        trip: TRIP,
        lastTrip: null,
        recentWaypoints: [],
      },
      buildDuty({ nowMs }),
    );
  }

  it("shows Returned until the company's midnight", () => {
    expect(createDutyAt(midnightMs - 1, 'returned').returnedTrip).toBe(TRIP);
    expect(createDutyAt(midnightMs, 'returned').returnedTrip).toBeNull();
  });

  it('stays On duty past midnight', () => {
    expect(createDutyAt(midnightMs, 'on_duty').onDutyTrip).toBe(TRIP);
  });
});

it.each([
  { kind: 'departure', isOnDuty: false, isStartable: true },
  { kind: 'departure', isOnDuty: true, isStartable: false },
  { kind: 'return', isOnDuty: false, isStartable: false },
  { kind: 'return', isOnDuty: true, isStartable: true },
  { kind: 'other', isOnDuty: false, isStartable: true },
  { kind: 'other', isOnDuty: true, isStartable: true },
])(
  'a due request with kind=$kind, isOnDuty=$isOnDuty has isStartable=$isStartable',
  ({ kind, isOnDuty, isStartable }) => {
    const duty = buildDuty({
      onDutyTrip: isOnDuty ? TRIP : null,
      driverRequests: [buildDueRequest(kind)],
    });

    expect(findStartableDriverRequest(duty) !== undefined).toBe(isStartable);
  },
);

describe('getResumableDraft', () => {
  it('returns the return of the trip on duty', () => {
    const draft = buildDraft({ kind: 'return', tripId: TRIP.id });

    expect(getResumableDraft(draft, buildDuty({ onDutyTrip: TRIP }))).toBe(
      draft,
    );
  });

  it.each([
    ['an unedited draft', { isEdited: false }, null],
    ['a departure while on duty', { kind: 'departure' }, TRIP],
    ['the return of a closed trip', { kind: 'return', tripId: TRIP.id }, null],
    [
      'the return of an earlier trip',
      { kind: 'return', tripId: 'trip-0' },
      TRIP,
    ],
    [
      'an out-of-hours draft without a due request',
      { kind: 'out_of_hours' },
      null,
    ],
  ])('ignores %s', (_description, draftFields, onDutyTrip) => {
    expect(
      getResumableDraft(buildDraft(draftFields), buildDuty({ onDutyTrip })),
    ).toBeNull();
  });
});

describe('getDueRollCallKind', () => {
  const dutyWithRequest = buildDuty({
    driverRequests: [buildDueRequest('other')],
  });

  it('allows a new departure after Returned', () => {
    expect(getDueRollCallKind(null, buildDuty({ returnedTrip: TRIP }))).toBe(
      'departure',
    );
  });

  it('is the return while on duty', () => {
    expect(getDueRollCallKind(null, buildDuty({ onDutyTrip: TRIP }))).toBe(
      'return',
    );
  });

  it('prefers a due out-of-hours request to the regular roll call', () => {
    expect(getDueRollCallKind(null, dutyWithRequest)).toBe('out_of_hours');
  });

  it('prefers an unsent draft to a due request', () => {
    expect(getDueRollCallKind(buildDraft(), dutyWithRequest)).toBe('departure');
  });
});
