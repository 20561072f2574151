import { isDeepStrictEqual } from 'node:util';
import {
  tripCorrections,
  type TripRow,
  type TripSnapshot,
} from '../../db/schema.js';
import {
  AppError,
  assertNoFieldErrors,
  type FieldErrors,
} from '../../http/appError.js';
import { FIELD_MESSAGES } from '../../http/fieldMessages.js';
import { formatLocalDate } from '../../time.js';
import type { Principal } from '../auth/authSessions.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import { assertOfficerIsNotDriver } from '../drivers/officerConflict.js';
import {
  endTrip,
  getOnDutyTrip,
  getTripRow,
  updateTrip,
} from './tripLifecycle.js';
import type { NewTripCorrection, TripClosure } from './tripSchemas.js';
import { getReturnErrors, getScheduleErrors } from './tripValidation.js';

interface TripChange {
  type: 'correction' | 'close';
  previousTrip: TripRow;
  newTrip: TripRow;
  reason: string;
  officer: Principal;
}

/** Does nothing if the trip already has the values. The trip's roll calls keep their entries. */
export async function correctTrip(
  transaction: DriverTransaction,
  tripId: string,
  officer: Principal,
  { reason, ...values }: NewTripCorrection,
): Promise<void> {
  await assertOfficerIsNotDriver(transaction, officer, 'own_trip');
  const previousTrip = await getTripRow(transaction, tripId);
  if (previousTrip.status === 'planned')
    throw new AppError(
      'not_on_duty',
      `Cannot correct tripId=${tripId} with status=planned`,
    );
  if (
    isDeepStrictEqual(
      toSnapshot(previousTrip),
      toSnapshot({ ...previousTrip, ...values }),
    )
  )
    return;

  assertNoFieldErrors(
    getCorrectionErrors(previousTrip, values, transaction.now),
  );
  const date = values.departedAt
    ? formatLocalDate(values.departedAt, transaction.company.timeZone)
    : previousTrip.date;
  const newTrip = await updateTrip(transaction, previousTrip, {
    ...values,
    date,
  });
  await insertCorrection(transaction, {
    type: 'correction',
    previousTrip,
    newTrip,
    reason,
    officer,
  });
}

/** Ends an on-duty trip that has no approved return. */
export async function closeTrip(
  transaction: DriverTransaction,
  tripId: string,
  officer: Principal,
  closure: TripClosure,
): Promise<void> {
  await assertOfficerIsNotDriver(transaction, officer, 'own_trip');
  const previousTrip = await getOnDutyTrip(transaction, tripId);
  const entries = {
    returnedAt: closure.returnedAt ?? transaction.now,
    endOdometerKm: closure.endOdometerKm ?? null,
  };
  assertNoFieldErrors(
    getReturnErrors({ ...previousTrip, ...entries }, transaction.now),
  );

  const newTrip = await endTrip(transaction, previousTrip, entries);
  await insertCorrection(transaction, {
    type: 'close',
    previousTrip,
    newTrip,
    reason: closure.reason,
    officer,
  });
}

function getCorrectionErrors(
  trip: TripRow,
  values: Omit<NewTripCorrection, 'reason'>,
  now: Date,
): FieldErrors {
  const correctedTrip = { ...trip, ...values };
  const isOnDuty = trip.status === 'on_duty';
  // The expected return of a returned trip must not block the correction of its departure.
  const changesSchedule =
    values.expectedReturnAt ?? (isOnDuty && values.departedAt);
  const errors = {
    ...getReturnErrors(correctedTrip, now),
    ...(changesSchedule && getScheduleErrors(correctedTrip)),
  };

  if (isOnDuty && values.returnedAt)
    errors.returnedAt = FIELD_MESSAGES.tripNotReturned;
  if (isOnDuty && values.endOdometerKm !== undefined)
    errors.endOdometerKm = FIELD_MESSAGES.tripNotReturned;
  return errors;
}

async function insertCorrection(
  { database, now }: DriverTransaction,
  change: TripChange,
): Promise<void> {
  await database.insert(tripCorrections).values({
    tripId: change.newTrip.id,
    type: change.type,
    previousValues: toSnapshot(change.previousTrip),
    newValues: toSnapshot(change.newTrip),
    reason: change.reason,
    officerId: change.officer.accountId,
    officerName: change.officer.displayName,
    createdAt: now,
  });
}

function toSnapshot(trip: TripRow): TripSnapshot {
  return {
    departedAt: trip.departedAt?.toISOString() ?? null,
    expectedReturnAt: trip.expectedReturnAt.toISOString(),
    returnedAt: trip.returnedAt?.toISOString() ?? null,
    startOdometerKm: trip.startOdometerKm,
    endOdometerKm: trip.endOdometerKm,
  };
}
