import {
  buildDuty,
  buildFormValues,
  buildTrip,
  toInstant,
} from '../testing/factories';
import { toFormFieldMessages, validateRollCallForm } from './rollCallForm';

const ON_DUTY_TRIP = buildTrip({
  departedAt: toInstant('05:00'),
  startOdometerKm: 12_000,
});

function validateForm(kind, values, dutyFields) {
  return validateRollCallForm(
    kind,
    buildFormValues(values),
    buildDuty(dutyFields),
  );
}

describe('a departure at 08:30', () => {
  it.each([
    [
      'an expected return one minute ahead',
      { expectedReturnAt: toInstant('08:31') },
    ],
    ['health concerns', { ill: true, fatigued: true, slept: false }],
    ['a note of 500 code points', { note: '𠮷'.repeat(500) }],
  ])('accepts %s', (_description, values) => {
    expect(validateForm('departure', values)).toEqual({});
  });

  it.each([
    ['vehicleId', 'vehicleRequired', null],
    ['vehicleId', 'vehicleRequired', 'inactive-vehicle'],
    ['odometerText', 'odometerRequired', ''],
    ['expectedReturnAt', 'expectedReturnBeforeDeparture', toInstant('08:30')],
    ['ill', 'answerRequired', null],
    ['fatigued', 'answerRequired', null],
    ['slept', 'answerRequired', null],
  ])('refuses %s with %s for %p', (field, expectedError, value) => {
    expect(validateForm('departure', { [field]: value })).toEqual({
      [field]: expectedError,
    });
  });

  it('refuses a note of 501 characters', () => {
    expect(validateForm('departure', { note: 'あ'.repeat(501) })).toEqual({
      note: 'noteTooLong',
    });
  });

  it.each([
    ['10:00', '10:00', 'expectedReturnBeforeDeparture'],
    ['06:00', '08:00', 'timeInPast'],
  ])(
    'refuses a trip from %s to %s with %s',
    (departureTime, returnTime, expectedError) => {
      const values = {
        departedAt: toInstant(departureTime),
        expectedReturnAt: toInstant(returnTime),
      };

      expect(validateForm('departure', values)).toEqual({
        expectedReturnAt: expectedError,
      });
    },
  );
});

describe('a return at 08:30', () => {
  it.each([
    ['odometerText', '12000'],
    ['returnedAt', toInstant('05:00')],
    ['returnedAt', toInstant('08:30')],
    ['vehicleId', 'inactive-vehicle'],
    ['expectedReturnAt', toInstant('06:00')],
  ])('accepts %s=%s', (field, value) => {
    expect(
      validateForm('return', { [field]: value }, { onDutyTrip: ON_DUTY_TRIP }),
    ).toEqual({});
  });

  it.each([
    ['odometerText', '11999.9', 'odometerBelowStart'],
    ['odometerText', '12,15', 'odometerFormat'],
    ['returnedAt', toInstant('04:59'), 'returnBeforeDeparture'],
    ['returnedAt', toInstant('08:31'), 'returnInFuture'],
  ])('refuses %s=%s with %s', (field, value, expectedError) => {
    expect(
      validateForm('return', { [field]: value }, { onDutyTrip: ON_DUTY_TRIP }),
    ).toEqual({ [field]: expectedError });
  });
});

describe('an out-of-hours roll call', () => {
  const values = { vehicleId: null, odometerText: '' };

  it('requires a vehicle without a trip', () => {
    expect(validateForm('out_of_hours', values)).toEqual({
      vehicleId: 'vehicleRequired',
    });
  });

  it('requires no vehicle while on duty', () => {
    expect(
      validateForm('out_of_hours', values, { onDutyTrip: ON_DUTY_TRIP }),
    ).toEqual({});
  });
});

it("maps the server's field errors to the fields that the form shows", () => {
  expect(
    toFormFieldMessages({ endOdometerKm: 'Too low.', tripId: 'Unknown trip.' }),
  ).toEqual([{ field: 'odometerText', message: 'Too low.' }]);
});
