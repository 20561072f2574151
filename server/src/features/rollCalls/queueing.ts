import { and, eq, isNotNull } from 'drizzle-orm';
import { rollCalls, type RollCallRow } from '../../db/schema.js';
import { AppError, assertNoFieldErrors } from '../../http/appError.js';
import { LIMITS } from '../../limits.js';
import { addDays, addMinutes, formatLocalDate } from '../../time.js';
import { assertRequestIsOpen } from '../driverRequests/outOfHoursWindow.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import { getVehicle } from '../vehicles/vehicleRepository.js';
import { toDraft } from './draftMapping.js';
import { computeDraftSha256 } from './drafts.js';
import { getEntryErrors } from './entryValidation.js';
import { resolveLinkedValues } from './linkedValues.js';
import { enqueuePositiveReadingMail } from './positiveReadingMail.js';
import { computeReviewFlags } from './reviewFlags.js';
import {
  assertStatus,
  getRollCallRow,
  updateRollCall,
} from './rollCallRepository.js';
import type { QueuePrecondition } from './rollCallSchemas.js';

/** Does nothing if the roll call has already been sent. */
export async function queueRollCall(
  transaction: DriverTransaction,
  rollCallId: string,
  precondition: QueuePrecondition = {},
): Promise<void> {
  const { database, company, now } = transaction;
  const draft = await getRollCallRow(transaction, rollCallId);
  if (draft.status !== 'draft') return;

  await assertNoActiveRollCall(transaction);
  if (!draft.photoKey)
    throw new AppError(
      'photo_required',
      `rollCallId=${rollCallId} has photoKey=null`,
    );
  assertPrecondition(draft, precondition);
  if (draft.requestId)
    await assertRequestIsOpen(transaction, draft.requestId, draft.kind);

  const resolvedValues = {
    ...(await resolveLinkedValues(transaction, toDraft(draft))),
    returnedAt: draft.kind === 'return' ? (draft.returnedAt ?? now) : null,
  };
  const rollCall = { ...draft, ...resolvedValues };
  const vehicle = await getVehicle(database, company.id, rollCall.vehicleId);
  assertNoFieldErrors(getEntryErrors(rollCall, vehicle, now));

  const reviewFlags = await computeReviewFlags(transaction, rollCall, vehicle);
  await updateRollCall(transaction, draft, {
    ...resolvedValues,
    status: 'queued',
    queuedAt: now,
    date: formatLocalDate(now, company.timeZone),
    deadlineAt: addMinutes(now, LIMITS.queueTimeoutMinutes),
    reviewFlags,
  });
  if (reviewFlags.includes('positive_reading'))
    await enqueuePositiveReadingMail(transaction, rollCall);
}

/** Does nothing if the roll call is already cancelled. */
export async function cancelRollCall(
  transaction: DriverTransaction,
  rollCallId: string,
): Promise<void> {
  const { company, now } = transaction;
  const rollCall = await getRollCallRow(transaction, rollCallId);
  if (rollCall.status === 'cancelled') return;

  assertStatus(rollCall, 'queued', 'roll_call_not_queued');
  await updateRollCall(transaction, rollCall, {
    status: 'cancelled',
    cancelReason: 'driver',
    cancelledAt: now,
    deadlineAt: null,
    expiresAt: addDays(now, company.retentionDays),
  });
}

/** A save or upload that the phone has given up on can still arrive, after its successor. */
function assertPrecondition(
  rollCall: RollCallRow,
  { draft, photoKey }: QueuePrecondition,
): void {
  const hasOtherEntries =
    draft !== undefined && computeDraftSha256(draft) !== rollCall.draftSha256;
  const hasOtherPhoto =
    photoKey !== undefined && photoKey !== rollCall.photoKey;
  if (hasOtherEntries || hasOtherPhoto) {
    throw new AppError(
      'draft_changed',
      `rollCallId=${rollCall.id} fails the precondition: hasOtherEntries=${hasOtherEntries}, hasOtherPhoto=${hasOtherPhoto}`,
    );
  }
}

async function assertNoActiveRollCall({
  database,
  driver,
}: DriverTransaction): Promise<void> {
  const activeCount = await database.$count(
    rollCalls,
    and(eq(rollCalls.driverId, driver.id), isNotNull(rollCalls.deadlineAt)),
  );
  if (activeCount > 0) {
    throw new AppError(
      'roll_call_already_active',
      `driverId=${driver.id} has a queued or in_session roll call`,
    );
  }
}
