import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.js';
import { driverRequests, rollCalls } from '../../db/schema.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';

const getCancellationQuery = definePreparedQuery(database =>
  database
    .update(rollCalls)
    .set({
      status: 'cancelled',
      cancelReason: sql`(CASE ${rollCalls.status} WHEN 'queued' THEN 'queue_timeout' ELSE 'verdict_timeout' END)::cancel_reason`,
      cancelledAt: sql`${rollCalls.deadlineAt}`,
      expiresAt: sql`${rollCalls.deadlineAt} + make_interval(hours => ${sql.placeholder('retentionHours')})`,
      deadlineAt: null,
    })
    .where(
      and(
        eq(rollCalls.driverId, sql.placeholder('driverId')),
        lte(rollCalls.deadlineAt, sql.placeholder('now')),
      ),
    )
    .returning({ id: rollCalls.id })
    .prepare('cancel_overdue_roll_call'),
);

/** The cancellation is dated at the deadline, regardless of when this function runs. */
export async function cancelOverdueRollCall(
  transaction: DriverTransaction,
): Promise<void> {
  const { database, driver, company, now } = transaction;
  const [rollCall] = await getCancellationQuery(database).execute({
    driverId: driver.id,
    now,
    retentionHours: company.retentionDays * 24,
  });
  if (rollCall) transaction.recordChange('rollCall', rollCall.id);
}

export const expireOverdueRequests = defineRequestExpiry(
  'expire_overdue_requests',
  lte(driverRequests.requestedTime, sql.placeholder('now')),
);

export const expireReturnChangeRequests = defineRequestExpiry(
  'expire_return_change_requests',
  eq(driverRequests.type, 'return_change'),
);

/** Returns a function that expires the driver's pending requests that match condition. */
function defineRequestExpiry(
  queryName: string,
  condition: SQL,
): (transaction: DriverTransaction) => Promise<void> {
  const getQuery = definePreparedQuery(database =>
    database
      .update(driverRequests)
      .set({ status: 'expired' })
      .where(
        and(
          eq(driverRequests.driverId, sql.placeholder('driverId')),
          // A literal, so that a cached plan can use the partial index.
          sql`${driverRequests.status} = 'pending'`,
          condition,
        ),
      )
      .returning({ id: driverRequests.id })
      .prepare(queryName),
  );

  return async transaction => {
    const { database, driver, now } = transaction;
    const rows = await getQuery(database).execute({ driverId: driver.id, now });
    for (const { id } of rows) transaction.recordChange('driverRequest', id);
  };
}
