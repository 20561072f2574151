import { and, eq, lte, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context.js';
import { matchesFilter } from '../../db/conditions.js';
import { driverRequests, rollCalls } from '../../db/schema.js';
import { runDriverTransaction } from '../drivers/driverTransaction.js';

/**
 * Cancels the timed-out roll calls and expires the overdue requests in scope. Reads call it too,
 * so that a deadline holds whether or not the job has run.
 */
export async function applyDeadlines(
  context: AppContext,
  scope: { companyId?: string; driverId?: string },
): Promise<void> {
  const { database, clock } = context;
  const now = clock.now();
  const isInScope = (
    table: typeof rollCalls | typeof driverRequests,
  ): SQL | undefined =>
    and(
      matchesFilter(table.companyId, scope.companyId),
      matchesFilter(table.driverId, scope.driverId),
    );

  const overdueDrivers = await union(
    database
      .select({ driverId: rollCalls.driverId })
      .from(rollCalls)
      .where(and(lte(rollCalls.deadlineAt, now), isInScope(rollCalls))),
    database
      .select({ driverId: driverRequests.driverId })
      .from(driverRequests)
      .where(
        and(
          eq(driverRequests.status, 'pending'),
          lte(driverRequests.requestedTime, now),
          isInScope(driverRequests),
        ),
      ),
  );
  for (const { driverId } of overdueDrivers) {
    // A driver transaction applies the deadlines before it calls its callback.
    await runDriverTransaction(context, driverId, () => Promise.resolve());
  }
}
