import type { CurrentTrip, Driver, RollCall, Trip, Vehicle } from './models';
import { getCompanyDate } from './time';

type TripState = Pick<CurrentTrip, 'date' | 'dutyStatus' | 'trip' | 'lastTrip'>;

function getDepartureChanges(
  { dutyStatus, lastTrip }: TripState,
  rollCall: RollCall,
  driver: Driver,
): Partial<TripState> | null {
  const { tripId, decidedAt, expectedReturnAt, startOdometerKm } = rollCall;
  if (!tripId || !decidedAt || !expectedReturnAt || startOdometerKm === null) {
    return null;
  }
  const hasTripEnded =
    lastTrip?.id === tripId || (lastTrip?.returnedAt ?? '') > decidedAt;
  if (dutyStatus === 'on_duty' || hasTripEnded) return null;

  const departedAt = rollCall.departedAt ?? decidedAt;
  const trip: Trip = {
    id: tripId,
    status: 'on_duty',
    driverId: driver.id,
    vehicleId: rollCall.vehicleId,
    plateNumber: rollCall.plateNumber,
    waypoints: rollCall.waypoints,
    date: getCompanyDate(driver.company, Date.parse(departedAt)),
    departedAt,
    expectedReturnAt,
    startOdometerKm,
    returnedAt: null,
    endOdometerKm: null,
    distanceKm: null,
  };
  return { dutyStatus: 'on_duty', trip };
}

function getReturnChanges(
  { trip: onDutyTrip }: TripState,
  { tripId, returnedAt, endOdometerKm, distanceKm }: RollCall,
  driver: Driver,
): Partial<TripState> | null {
  const isTripOpen =
    onDutyTrip?.status === 'on_duty' && onDutyTrip.id === tripId;
  if (!isTripOpen || !returnedAt) return null;

  const trip: Trip = {
    ...onDutyTrip,
    status: 'returned',
    returnedAt,
    endOdometerKm,
    distanceKm,
  };
  return {
    date: getCompanyDate(driver.company, Date.parse(returnedAt)),
    dutyStatus: 'returned',
    trip,
    lastTrip: trip,
  };
}

/** Returns what the approval of `rollCall` changes in `tripState`, or null if `tripState` is already newer. */
export function getApprovalChanges(
  tripState: TripState,
  rollCall: RollCall,
  driver: Driver,
): Partial<TripState> | null {
  switch (rollCall.kind) {
    case 'departure':
      return getDepartureChanges(tripState, rollCall, driver);
    case 'return':
      return getReturnChanges(tripState, rollCall, driver);
    case 'out_of_hours':
      return null;
  }
}

export function applyApprovedOdometer(
  vehicles: Vehicle[],
  { vehicleId, startOdometerKm, endOdometerKm }: RollCall,
): Vehicle[] {
  return vehicles.map(vehicle =>
    vehicle.id === vehicleId
      ? { ...vehicle, lastOdometerKm: endOdometerKm ?? startOdometerKm }
      : vehicle,
  );
}
