import { and, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { rollCalls } from '../../db/schema.js';
import type { VideoGrant } from './videoSessionTokens.js';

const CONNECTED_AT_COLUMNS = {
  driver: 'driverConnectedAt',
  officer: 'officerConnectedAt',
} as const;

function isInSession(now: Date): SQL | undefined {
  return and(eq(rollCalls.status, 'in_session'), gt(rollCalls.deadlineAt, now));
}

/** Returns the members of rollCallIds that are not in session or are past their deadline. */
export async function findEndedRollCallIds(
  database: Database,
  rollCallIds: string[],
  now: Date,
): Promise<string[]> {
  if (rollCallIds.length === 0) return [];
  const rows = await database
    .select({ id: rollCalls.id })
    .from(rollCalls)
    .where(and(inArray(rollCalls.id, rollCallIds), isInSession(now)));
  const liveIds = new Set(rows.map(row => row.id));
  return rollCallIds.filter(id => !liveIds.has(id));
}

/** Stores the time of the role's first peer connection. */
export async function recordPeerConnection(
  database: Database,
  grant: VideoGrant,
  now: Date,
): Promise<void> {
  const column = CONNECTED_AT_COLUMNS[grant.role];
  await database
    .update(rollCalls)
    .set({ [column]: now })
    .where(
      and(
        eq(rollCalls.id, grant.rollCallId),
        isInSession(now),
        isNull(rollCalls[column]),
      ),
    );
}
