import type { DriverTransaction } from '../drivers/driverTransaction.js';
import {
  findOnDutyTrip,
  getOnDutyTrip,
  planTrip,
} from '../trips/tripLifecycle.js';
import { getVehicle } from '../vehicles/vehicleRepository.js';
import type { RollCallValues } from './rollCallRepository.js';
import type { RollCallDraft } from './rollCallSchemas.js';

type LinkedValues = Required<
  Pick<RollCallValues, 'driverName' | 'tripId' | 'vehicleId' | 'plateNumber'>
> &
  Pick<
    RollCallValues,
    'departedAt' | 'expectedReturnAt' | 'waypoints' | 'startOdometerKm'
  >;

/**
 * Returns the values that a roll call copies from its driver, vehicle and trip, and plans the trip
 * of a departure. It runs on each save and again at queueing, after which the copies are immutable.
 */
export async function resolveLinkedValues(
  transaction: DriverTransaction,
  draft: RollCallDraft,
): Promise<LinkedValues> {
  const { database, driver, company } = transaction;
  const driverName = driver.displayName;

  if (draft.kind === 'return') {
    const trip = await getOnDutyTrip(transaction, draft.tripId);
    const {
      vehicleId,
      plateNumber,
      departedAt,
      expectedReturnAt,
      waypoints,
      startOdometerKm,
    } = trip;
    return {
      driverName,
      tripId: trip.id,
      vehicleId,
      plateNumber,
      departedAt,
      expectedReturnAt,
      waypoints,
      startOdometerKm,
    };
  }

  const { id: vehicleId, plateNumber } = await getVehicle(
    database,
    company.id,
    draft.vehicleId,
  );
  const trip =
    draft.kind === 'departure'
      ? await planTrip(transaction, { ...draft, driverName, plateNumber })
      : await findOnDutyTrip(transaction);
  return { driverName, tripId: trip?.id ?? null, vehicleId, plateNumber };
}
