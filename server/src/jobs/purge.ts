import { eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { AppContext } from '../context.js';
import {
  authSessions,
  driverRequests,
  mailOutbox,
  orphanedPhotos,
  rateLimits,
  rollCalls,
  signInCodes,
  trips,
} from '../db/schema.js';
import { runTransaction } from '../db/transaction.js';
import { applyDeadlines } from '../features/deadlines/deadlines.js';
import { SERVER_LIMITS } from '../limits.js';
import { addDays } from '../time.js';

const ROW_BATCH_SIZE = 1000;
const PHOTO_BATCH_SIZE = 100;

/** Deletes one batch and returns its row count. */
type PurgeStep = () => Promise<number>;

/** Deletes in batches, so that memory use and lock times do not depend on the backlog. */
export async function purgeExpiredData(
  context: AppContext,
  signal?: AbortSignal,
): Promise<void> {
  await applyDeadlines(context, {});
  for (const deleteBatch of listPurgeSteps(context)) {
    let hasMoreRows = true;
    while (hasMoreRows && !signal?.aborted)
      hasMoreRows = (await deleteBatch()) > 0;
  }
}

/** Rows that hold a foreign key come before the rows that they reference. */
function listPurgeSteps(context: AppContext): PurgeStep[] {
  const now = context.clock.now();
  const recordCutoff = addDays(now, -SERVER_LIMITS.purgeDelayDays);
  const draftCutoff = addDays(now, -SERVER_LIMITS.draftLifetimeDays);
  const isRequestUnused = sql`NOT EXISTS (SELECT FROM ${rollCalls} WHERE ${eq(rollCalls.requestId, driverRequests.id)})`;
  const isTripEmpty = sql`NOT EXISTS (SELECT FROM ${rollCalls} WHERE ${eq(rollCalls.tripId, trips.id)})`;

  return [
    () =>
      deleteRollCalls(
        context,
        lte(rollCalls.expiresAt, recordCutoff),
        rollCalls.expiresAt,
      ),
    () =>
      deleteRollCalls(
        context,
        sql`${rollCalls.status} = 'draft' AND ${lte(rollCalls.draftSavedAt, draftCutoff)}`,
        rollCalls.draftSavedAt,
      ),
    () =>
      deleteRows(
        context,
        driverRequests.id,
        sql`${lte(driverRequests.expiresAt, recordCutoff)} AND ${isRequestUnused}`,
        driverRequests.expiresAt,
      ),
    () =>
      deleteRows(
        context,
        trips.id,
        sql`${lte(trips.expiresAt, recordCutoff)} AND ${isTripEmpty}`,
        trips.expiresAt,
      ),
    () =>
      deleteRows(
        context,
        trips.id,
        sql`${trips.status} = 'planned' AND ${isTripEmpty}`,
        trips.driverId,
      ),
    () =>
      deleteRows(context, authSessions.id, lte(authSessions.expiresAt, now)),
    () =>
      deleteRows(
        context,
        signInCodes.accountId,
        lte(signInCodes.expiresAt, now),
      ),
    () => deleteRows(context, rateLimits.key, lte(rateLimits.expiresAt, now)),
    () => deleteRows(context, mailOutbox.id, lte(mailOutbox.expiresAt, now)),
    () => deleteOrphanedPhotos(context),
  ];
}

/**
 * SKIP LOCKED gives concurrent purges disjoint batches. Sorting by an indexed orderColumn keeps a
 * batch from scanning the rows that earlier batches have already passed.
 */
function isInNextBatch(
  keyColumn: PgColumn,
  condition: SQL,
  orderColumn: PgColumn,
): SQL {
  return sql`${keyColumn} = ANY (ARRAY(
    SELECT ${keyColumn} FROM ${keyColumn.table} WHERE ${condition}
    ORDER BY ${orderColumn} LIMIT ${ROW_BATCH_SIZE} FOR UPDATE SKIP LOCKED))`;
}

async function deleteRows(
  { database }: AppContext,
  keyColumn: PgColumn,
  condition: SQL,
  orderColumn = keyColumn,
): Promise<number> {
  const { rowCount } = await database
    .delete(keyColumn.table)
    .where(isInNextBatch(keyColumn, condition, orderColumn));
  return rowCount ?? 0;
}

/** Records the photo keys in the same transaction, so that a crash leaves no untracked file. */
function deleteRollCalls(
  { database, clock }: AppContext,
  condition: SQL,
  orderColumn: PgColumn,
): Promise<number> {
  return runTransaction(database, async transaction => {
    const deletedRows = await transaction
      .delete(rollCalls)
      .where(isInNextBatch(rollCalls.id, condition, orderColumn))
      .returning({ photoKey: rollCalls.photoKey });
    const deletableAt = clock.now();
    const photos = deletedRows.flatMap(({ photoKey }) =>
      photoKey ? [{ photoKey, deletableAt }] : [],
    );
    if (photos.length > 0)
      await transaction.insert(orphanedPhotos).values(photos);
    return deletedRows.length;
  });
}

async function deleteOrphanedPhotos({
  database,
  clock,
  mediaStorage,
}: AppContext): Promise<number> {
  const photos = await database
    .select()
    .from(orphanedPhotos)
    .where(lte(orphanedPhotos.deletableAt, clock.now()))
    .orderBy(orphanedPhotos.deletableAt)
    .limit(PHOTO_BATCH_SIZE);
  const photoKeys = photos.map(photo => photo.photoKey);
  await Promise.all(
    photoKeys.map(photoKey => mediaStorage.deletePhoto(photoKey)),
  );
  await database
    .delete(orphanedPhotos)
    .where(inArray(orphanedPhotos.photoKey, photoKeys));
  return photoKeys.length;
}
