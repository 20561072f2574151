import type { RollCallRow } from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import { completeRequest } from '../driverRequests/outOfHoursWindow.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import { endTrip, getTripRow, startTrip } from '../trips/tripLifecycle.js';
import { getReturnErrors } from '../trips/tripValidation.js';
import { getRequiredColumn, toDraft } from './draftMapping.js';

/** Copies the entries of an approved roll call to its trip, and completes its request. */
export async function applyApproval(
  transaction: DriverTransaction,
  rollCall: RollCallRow,
): Promise<void> {
  const { driverName, plateNumber, requestId } = rollCall;
  const entries = toDraft(rollCall);
  if (entries.kind === 'departure')
    await startTrip(transaction, { ...entries, driverName, plateNumber });
  if (entries.kind === 'return') await applyReturn(transaction, rollCall);
  if (requestId) await completeRequest(transaction, requestId);
}

async function applyReturn(
  transaction: DriverTransaction,
  rollCall: RollCallRow,
): Promise<void> {
  const trip = await getTripRow(
    transaction,
    getRequiredColumn(rollCall, 'tripId'),
  );
  // An officer closed the trip after queueing. The alcohol check is still a valid record.
  if (trip.status === 'returned') return;

  const entries = {
    returnedAt: getRequiredColumn(rollCall, 'returnedAt'),
    endOdometerKm: rollCall.endOdometerKm,
  };
  const queuedAt = getRequiredColumn(rollCall, 'queuedAt');
  const invalidFields = Object.keys(
    getReturnErrors({ ...trip, ...entries }, queuedAt),
  );
  if (invalidFields.length > 0) {
    throw new AppError(
      'return_conflicts_with_trip',
      `A correction of tripId=${trip.id} invalidated ${invalidFields.join(', ')}`,
    );
  }
  await endTrip(transaction, trip, entries);
}
