import {
  buildDriver,
  buildDuty,
  buildRollCall,
  buildTrip,
  buildVehicle,
  NOW_MS,
  toInstant,
  toTimeMs,
} from '../testing/factories';
import { prefillForm, prefillFormFromRollCall } from './prefill';

const YESTERDAY = '2027-01-07';
const DEFAULT_VEHICLE = buildVehicle({
  id: 'default',
  lastOdometerKm: 12_345.6,
});
const LAST_VEHICLE = buildVehicle({ id: 'last', lastOdometerKm: null });
const LAST_TRIP = buildTrip({
  vehicleId: LAST_VEHICLE.id,
  waypoints: ['大井埠頭'],
  departedAt: toInstant('08:00', YESTERDAY),
  expectedReturnAt: toInstant('17:00', YESTERDAY),
  endOdometerKm: 500,
});

function prefillDeparture(dutyFields) {
  return prefillForm(
    'departure',
    buildDuty({
      driver: buildDriver({
        defaultVehicleId: DEFAULT_VEHICLE.id,
        defaultWaypoints: ['品川倉庫'],
      }),
      vehicles: [DEFAULT_VEHICLE, LAST_VEHICLE],
      lastTrip: LAST_TRIP,
      ...dutyFields,
    }),
  );
}

describe('a departure', () => {
  it("prefers the driver's defaults", () => {
    expect(prefillDeparture()).toMatchObject({
      vehicleId: 'default',
      waypoints: ['品川倉庫'],
    });
  });

  it('falls back to the last trip', () => {
    const driver = buildDriver({
      defaultVehicleId: null,
      defaultWaypoints: [],
    });

    expect(prefillDeparture({ driver })).toMatchObject({
      vehicleId: 'last',
      waypoints: ['大井埠頭'],
    });
  });

  it('skips an inactive default vehicle', () => {
    expect(prefillDeparture({ vehicles: [LAST_VEHICLE] }).vehicleId).toBe(
      'last',
    );
  });

  it('has no vehicle if both candidates are inactive', () => {
    expect(
      prefillDeparture({ vehicles: [buildVehicle()] }).vehicleId,
    ).toBeNull();
  });

  it("has the vehicle's last odometer, not the driver's", () => {
    expect(prefillDeparture().odometerText).toBe('12,345.6');
  });

  it('has no odometer for a vehicle without trips', () => {
    expect(prefillDeparture({ vehicles: [LAST_VEHICLE] }).odometerText).toBe(
      '',
    );
  });

  it('departs "Now"', () => {
    expect(prefillDeparture().departedAt).toBeNull();
  });

  it('has no health answers', () => {
    expect(prefillDeparture()).toMatchObject({
      ill: null,
      fatigued: null,
      slept: null,
    });
  });
});

describe('the expected return', () => {
  it.each(['08:30', '16:00'])(
    "at %s is the last trip's 17:00, which is at least 1 h ahead",
    clockTime => {
      const { expectedReturnAt } = prefillDeparture({
        nowMs: toTimeMs(clockTime),
      });

      expect(expectedReturnAt).toBe(toInstant('17:00'));
    },
  );

  it("is otherwise now plus the last trip's planned duration", () => {
    const { expectedReturnAt } = prefillDeparture({ nowMs: toTimeMs('16:05') });

    expect(expectedReturnAt).toBe(toInstant('01:05', '2027-01-09'));
  });

  it('is 8 h ahead for the first trip', () => {
    const { expectedReturnAt } = prefillDeparture({
      lastTrip: null,
      nowMs: toTimeMs('08:30'),
    });

    expect(expectedReturnAt).toBe(toInstant('16:30'));
  });
});

it("leaves a return's end odometer empty", () => {
  expect(
    prefillForm('return', buildDuty({ onDutyTrip: buildTrip() })).odometerText,
  ).toBe('');
});

it('gives an out-of-hours roll call the vehicle of the trip on duty', () => {
  const duty = buildDuty({ onDutyTrip: buildTrip({ vehicleId: 'vehicle-2' }) });

  expect(prefillForm('out_of_hours', duty).vehicleId).toBe('vehicle-2');
});

describe('a redo', () => {
  it("keeps a departure's entries", () => {
    const entries = {
      vehicleId: 'vehicle-2',
      departedAt: toInstant('09:00'),
      expectedReturnAt: toInstant('12:00'),
      waypoints: ['大井埠頭'],
      note: '頭痛',
    };
    const health = { ill: true, fatigued: false, slept: false };
    const rollCall = buildRollCall({ ...entries, health, startOdometerKm: 0 });

    expect(prefillFormFromRollCall(rollCall, NOW_MS)).toMatchObject({
      ...entries,
      ...health,
      odometerText: '0',
    });
  });

  it("keeps a return's end odometer", () => {
    const rollCall = buildRollCall({ kind: 'return', endOdometerKm: 12_150 });

    expect(prefillFormFromRollCall(rollCall, NOW_MS).odometerText).toBe(
      '12,150',
    );
  });
});
