import { AppError, assertNoFieldErrors } from '../../http/appError.js';
import type { Principal } from '../auth/authSessions.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import { getOnDutyTrip, updateTrip } from '../trips/tripLifecycle.js';
import { getScheduleErrors } from '../trips/tripValidation.js';
import { getRequestRow, updateRequest } from './driverRequestRepository.js';
import type { DriverRequest, RequestResponse } from './driverRequestSchemas.js';

/** Returns the current state if the request is already withdrawn. */
export async function withdrawRequest(
  transaction: DriverTransaction,
  requestId: string,
): Promise<DriverRequest> {
  const request = await getRequestRow(transaction, requestId);
  if (request.status === 'withdrawn') return request;

  assertPending(request);
  return updateRequest(transaction, request, { status: 'withdrawn' });
}

/** Returns the current state if the request already has the same response. */
export async function respondToRequest(
  transaction: DriverTransaction,
  requestId: string,
  officer: Principal,
  { status, response }: RequestResponse,
): Promise<DriverRequest> {
  const request = await getRequestRow(transaction, requestId);
  if (request.status === status && request.response === response)
    return request;

  assertPending(request);
  if (
    status === 'accepted' &&
    request.type === 'return_change' &&
    request.tripId
  ) {
    const trip = await getOnDutyTrip(transaction, request.tripId);
    const values = { expectedReturnAt: request.requestedTime };
    // An officer may have corrected the departure since the request was submitted.
    assertNoFieldErrors(getScheduleErrors({ ...trip, ...values }));
    await updateTrip(transaction, trip, values);
  }
  return updateRequest(transaction, request, {
    status,
    response,
    respondedBy: officer.displayName,
    respondedAt: transaction.now,
  });
}

function assertPending({ id, status }: DriverRequest): void {
  if (status !== 'pending') {
    throw new AppError(
      'request_not_pending',
      `requestId=${id}: expected status=pending, actual status=${status}`,
    );
  }
}
