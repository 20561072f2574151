import { and, eq } from 'drizzle-orm';
import { rollCalls } from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import { computeSha256 } from '../../sha256.js';
import { getRequestRow } from '../driverRequests/driverRequestRepository.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import { resolveLinkedValues } from './linkedValues.js';
import { assertStatus, selectRollCallRows } from './rollCallRepository.js';
import type { RollCallDraft } from './rollCallSchemas.js';

/** Clears the entries of the previous kind when a draft changes its kind. */
const EMPTY_TRIP_ENTRIES = {
  departedAt: null,
  expectedReturnAt: null,
  returnedAt: null,
  waypoints: [],
  startOdometerKm: null,
  endOdometerKm: null,
};

export function computeDraftSha256(draft: RollCallDraft): string {
  return computeSha256(JSON.stringify(draft));
}

/** Creates or replaces a draft's entries, and keeps its photo. */
export async function saveDraft(
  transaction: DriverTransaction,
  draft: RollCallDraft,
): Promise<void> {
  const { database, driver, company, now } = transaction;
  const draftSha256 = computeDraftSha256(draft);

  const [existingRow] = await selectRollCallRows(transaction, draft.id);
  if (existingRow) {
    const isRepeatAfterQueueing =
      existingRow.status !== 'draft' && existingRow.draftSha256 === draftSha256;
    if (isRepeatAfterQueueing) return;
    assertStatus(existingRow, 'draft', 'roll_call_not_draft');
  }

  const { health, requestId, ...entries } = draft;
  const request = requestId
    ? await getRequestRow(transaction, requestId)
    : null;
  const values = {
    ...EMPTY_TRIP_ENTRIES,
    ...entries,
    ...health,
    ...(await resolveLinkedValues(transaction, draft)),
    requestId: request?.id ?? null,
    draftSha256,
    draftSavedAt: now,
  };
  const { rowCount } = await database
    .insert(rollCalls)
    .values({
      ...values,
      companyId: company.id,
      driverId: driver.id,
      status: 'draft',
    })
    .onConflictDoUpdate({
      target: rollCalls.id,
      set: values,
      setWhere: and(
        eq(rollCalls.driverId, driver.id),
        eq(rollCalls.status, 'draft'),
      ),
    });
  if (rowCount === 0)
    throw new AppError(
      'not_found',
      `rollCallId=${draft.id} belongs to another driver`,
    );
}
