import type { RollCallRow } from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import { LIMITS } from '../../limits.js';
import { addMinutes } from '../../time.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import { getRequestRow, updateRequest } from './driverRequestRepository.js';

/** An accepted request admits roll calls of its kind during its window, until one is approved. */
export async function assertRequestIsOpen(
  transaction: DriverTransaction,
  requestId: string,
  rollCallKind: RollCallRow['kind'],
): Promise<void> {
  const { now } = transaction;
  const { status, kind, requestedTime, completedAt } = await getRequestRow(
    transaction,
    requestId,
  );
  const expectedKind = rollCallKind === 'out_of_hours' ? 'other' : rollCallKind;
  const isInWindow =
    requestedTime <= now &&
    now < addMinutes(requestedTime, LIMITS.outOfHoursWindowMinutes);

  if (
    status !== 'accepted' ||
    kind !== expectedKind ||
    !isInWindow ||
    completedAt
  ) {
    throw new AppError(
      'request_not_open',
      `requestId=${requestId} does not admit rollCallKind=${rollCallKind}: status=${status}, kind=${kind}, isInWindow=${isInWindow}`,
    );
  }
}

export async function completeRequest(
  transaction: DriverTransaction,
  requestId: string,
): Promise<void> {
  await updateRequest(
    transaction,
    { id: requestId, status: 'accepted' },
    { completedAt: transaction.now },
  );
}
