import {
  buildApprovedRollCall,
  buildDriver,
  buildTrip,
  TODAY,
  toInstant,
} from '../testing/factories';
import { getApprovalChanges } from './approval';

const RETURN_FIELDS = {
  returnedAt: toInstant('08:20'),
  endOdometerKm: 12_150,
  distanceKm: 150,
};

function getChanges(rollCallFields, trip = null) {
  const tripState = {
    date: TODAY,
    dutyStatus: trip?.status ?? 'not_departed',
    trip,
    lastTrip: trip?.status === 'returned' ? trip : null,
  };
  return getApprovalChanges(
    tripState,
    buildApprovedRollCall(rollCallFields),
    buildDriver(),
  );
}

describe('a departure approved at 08:30', () => {
  it.each([
    [null, toInstant('08:30')],
    [toInstant('09:00'), toInstant('09:00')],
  ])('with departedAt=%s starts its trip at %s', (departedAt, expectedTime) => {
    expect(getChanges({ departedAt })).toEqual({
      dutyStatus: 'on_duty',
      trip: buildTrip({ departedAt: expectedTime }),
    });
  });

  it.each([
    ['its trip on duty', {}],
    ['its ended trip', { status: 'returned', ...RETURN_FIELDS }],
    [
      'a later trip',
      { id: 'trip-2', status: 'returned', returnedAt: toInstant('12:00') },
    ],
  ])('does not change a state that has %s', (_description, tripFields) => {
    expect(getChanges({}, buildTrip(tripFields))).toBeNull();
  });
});

describe('an approved return', () => {
  const rollCallFields = { kind: 'return', ...RETURN_FIELDS };

  it('ends its trip', () => {
    const trip = buildTrip({ status: 'returned', ...RETURN_FIELDS });

    expect(getChanges(rollCallFields, buildTrip())).toEqual({
      date: TODAY,
      dutyStatus: 'returned',
      trip,
      lastTrip: trip,
    });
  });

  it.each([
    ['its ended trip', { status: 'returned' }],
    ['a later trip', { id: 'trip-2' }],
  ])('does not change a state that has %s', (_description, tripFields) => {
    expect(getChanges(rollCallFields, buildTrip(tripFields))).toBeNull();
  });
});
