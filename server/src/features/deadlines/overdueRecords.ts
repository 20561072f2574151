import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { driverRequests, rollCalls } from '../../db/schema.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';

/** The cancellation is dated at the deadline, regardless of when this function runs. */
export async function cancelOverdueRollCall(
  transaction: DriverTransaction,
): Promise<void> {
  const { database, driver, company, now } = transaction;
  const [rollCall] = await database
    .update(rollCalls)
    .set({
      status: 'cancelled',
      cancelReason: sql`(CASE ${rollCalls.status} WHEN 'queued' THEN 'queue_timeout' ELSE 'verdict_timeout' END)::cancel_reason`,
      cancelledAt: sql`${rollCalls.deadlineAt}`,
      expiresAt: sql`${rollCalls.deadlineAt} + make_interval(hours => ${company.retentionDays * 24})`,
      deadlineAt: null,
    })
    .where(
      and(eq(rollCalls.driverId, driver.id), lte(rollCalls.deadlineAt, now)),
    )
    .returning({ id: rollCalls.id });
  if (rollCall) transaction.recordChange('rollCall', rollCall.id);
}

export function expireOverdueRequests(
  transaction: DriverTransaction,
): Promise<void> {
  return expirePendingRequests(
    transaction,
    lte(driverRequests.requestedTime, transaction.now),
  );
}

export function expireReturnChangeRequests(
  transaction: DriverTransaction,
): Promise<void> {
  return expirePendingRequests(
    transaction,
    eq(driverRequests.type, 'return_change'),
  );
}

async function expirePendingRequests(
  transaction: DriverTransaction,
  condition: SQL,
): Promise<void> {
  const expiredRequests = await transaction.database
    .update(driverRequests)
    .set({ status: 'expired' })
    .where(
      and(
        eq(driverRequests.driverId, transaction.driver.id),
        eq(driverRequests.status, 'pending'),
        condition,
      ),
    )
    .returning({ id: driverRequests.id });
  for (const { id } of expiredRequests)
    transaction.recordChange('driverRequest', id);
}
