import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { authSessions, drivers, officers } from '../db/schema.js';

/** Returns the members of authSessionIds that are deleted, expired or of a deactivated account. */
export async function findRevokedAuthSessionIds(
  database: Database,
  authSessionIds: string[],
  now: Date,
): Promise<string[]> {
  if (authSessionIds.length === 0) return [];
  // One array parameter, because a query takes at most 65,535 scalar parameters.
  const hasListedId = sql`${authSessions.id} = ANY(${sql.param(authSessionIds)})`;
  const isAccountActive = sql`coalesce(${drivers.active}, ${officers.active})`;
  const rows = await database
    .select({ id: authSessions.id })
    .from(authSessions)
    .leftJoin(drivers, eq(drivers.id, authSessions.driverId))
    .leftJoin(officers, eq(officers.id, authSessions.officerId))
    .where(and(hasListedId, isAccountActive, gt(authSessions.expiresAt, now)));
  const validIds = new Set(rows.map(row => row.id));
  return authSessionIds.filter(id => !validIds.has(id));
}
