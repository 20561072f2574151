import { eq } from 'drizzle-orm';
import { driverRequests, type TripRow } from '../../db/schema.js';
import { AppError, ValidationError } from '../../http/appError.js';
import { FIELD_MESSAGES } from '../../http/fieldMessages.js';
import { LIMITS } from '../../limits.js';
import type { LocalizedText } from '../../locale.js';
import { addDays } from '../../time.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import { findOnDutyTrip } from '../trips/tripLifecycle.js';
import {
  requestColumns,
  selectRequestRows,
} from './driverRequestRepository.js';
import type {
  DriverRequest,
  NewDriverRequest,
} from './driverRequestSchemas.js';

/** Returns the current state if the same request has already been submitted. */
export async function submitRequest(
  transaction: DriverTransaction,
  newRequest: NewDriverRequest,
): Promise<DriverRequest> {
  const [existingRequest] = await selectRequestRows(transaction, newRequest.id);
  if (existingRequest) {
    if (hasSameEntries(existingRequest, newRequest)) return existingRequest;
    throw new AppError(
      'request_already_submitted',
      `requestId=${newRequest.id} exists with different entries`,
    );
  }

  const trip = await findOnDutyTrip(transaction);
  if (newRequest.type === 'return_change' && !trip) {
    throw new AppError(
      'not_on_duty',
      `driverId=${transaction.driver.id} has no on_duty trip`,
    );
  }
  const timeError = getRequestedTimeError(newRequest, trip, transaction.now);
  if (timeError) throw new ValidationError({ requestedTime: timeError });
  return insertRequest(transaction, newRequest, trip);
}

function hasSameEntries(
  request: DriverRequest,
  newRequest: NewDriverRequest,
): boolean {
  return (
    request.kind ===
      (newRequest.type === 'out_of_hours' ? newRequest.kind : null) &&
    request.requestedTime.getTime() === newRequest.requestedTime.getTime() &&
    request.reason === newRequest.reason
  );
}

function getRequestedTimeError(
  { type, requestedTime }: NewDriverRequest,
  trip: TripRow | undefined,
  now: Date,
): LocalizedText | null {
  if (requestedTime <= now) return FIELD_MESSAGES.timeNotInFuture;
  if (
    type === 'out_of_hours' &&
    requestedTime > addDays(now, LIMITS.outOfHoursMaxDaysAhead)
  )
    return FIELD_MESSAGES.timeTooFarAhead;
  if (
    type === 'return_change' &&
    trip?.departedAt &&
    requestedTime <= trip.departedAt
  )
    return FIELD_MESSAGES.expectedReturnNotAfterDeparture;
  return null;
}

async function insertRequest(
  transaction: DriverTransaction,
  newRequest: NewDriverRequest,
  trip: TripRow | undefined,
): Promise<DriverRequest> {
  const { database, driver, company, now } = transaction;
  const { id, type, requestedTime } = newRequest;
  const [request] = await database
    .insert(driverRequests)
    .values({
      ...newRequest,
      companyId: company.id,
      driverId: driver.id,
      tripId: trip?.id,
      previousTime: type === 'return_change' ? trip?.expectedReturnAt : null,
      status: 'pending',
      createdAt: now,
      expiresAt: addDays(requestedTime, company.retentionDays),
    })
    .onConflictDoNothing()
    .returning(requestColumns);

  if (!request) {
    // The conflict is with the primary key or with a one-pending index.
    const isIdInUse =
      (await database.$count(driverRequests, eq(driverRequests.id, id))) > 0;
    throw isIdInUse
      ? new AppError('not_found', `requestId=${id} belongs to another driver`)
      : new AppError(
          'request_already_pending',
          `driverId=${driver.id} has a pending request with type=${type}`,
        );
  }
  transaction.recordChange('driverRequest', id);
  return request;
}
