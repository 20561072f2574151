import { and, desc, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { isWithinBounds, matchesFilter } from '../../db/conditions.js';
import { rollCalls } from '../../db/schema.js';
import { getFoundRow } from '../../http/appError.js';
import { createPage, getPageBounds, type Page } from '../../http/pagination.js';
import type { Principal } from '../auth/authSessions.js';
import { applyDeadlines } from '../deadlines/deadlines.js';
import { createVideoSession } from '../videoSessions/videoSessionTokens.js';
import { listConfirmations } from './confirmations.js';
import type {
  OfficerRollCall,
  OfficerRollCallDetail,
  RollCallFilter,
} from './officerRollCallSchemas.js';
import { rollCallColumns, selectQueuePosition } from './rollCallColumns.js';

const officerRollCallColumns = {
  ...rollCallColumns,
  driverId: rollCalls.driverId,
  driverName: rollCalls.driverName,
  officerId: rollCalls.officerId,
  reviewFlags: rollCalls.reviewFlags,
  deadlineAt: rollCalls.deadlineAt,
  driverConnectedAt: rollCalls.driverConnectedAt,
  officerConnectedAt: rollCalls.officerConnectedAt,
};

/** A draft is private to its driver. */
export function isCompanyRecord(companyId: string): SQL | undefined {
  return and(eq(rollCalls.companyId, companyId), ne(rollCalls.status, 'draft'));
}

export async function listQueuedRollCalls(
  context: AppContext,
  companyId: string,
): Promise<OfficerRollCall[]> {
  await applyDeadlines(context, { companyId });
  const rows = await context.database
    .select(officerRollCallColumns)
    .from(rollCalls)
    .where(
      and(eq(rollCalls.companyId, companyId), eq(rollCalls.status, 'queued')),
    )
    .orderBy(rollCalls.queuedAt, rollCalls.id);
  return rows.map((row, index) => ({ ...row, queuePosition: index + 1 }));
}

export async function listCompanyRollCalls(
  context: AppContext,
  { companyId, timeZone }: Principal,
  filter: RollCallFilter,
): Promise<Page<OfficerRollCall>> {
  await applyDeadlines(context, { companyId });
  const bounds = getPageBounds(filter, timeZone);
  const rows = await context.database
    .select(officerRollCallColumns)
    .from(rollCalls)
    .where(
      and(
        eq(rollCalls.companyId, companyId),
        isWithinBounds(rollCalls.queuedAt, rollCalls.id, bounds),
        matchesFilter(rollCalls.driverId, filter.driverId),
        matchesFilter(rollCalls.vehicleId, filter.vehicleId),
        matchesFilter(rollCalls.status, filter.status),
        filter.unconfirmed === 'true'
          ? isNull(rollCalls.managerConfirmedAt)
          : undefined,
      ),
    )
    .orderBy(desc(rollCalls.queuedAt), desc(rollCalls.id))
    .limit(bounds.rowLimit);
  return createPage(rows, filter.limit, rollCall => rollCall.queuedAt);
}

export async function getCompanyRollCall(
  context: AppContext,
  officer: Principal,
  rollCallId: string,
): Promise<OfficerRollCallDetail> {
  const { companyId, authSessionId } = officer;
  await applyDeadlines(context, { companyId });
  const rows = await context.database
    .select({
      ...officerRollCallColumns,
      queuePosition: selectQueuePosition(context.clock.now()),
    })
    .from(rollCalls)
    .where(and(eq(rollCalls.id, rollCallId), isCompanyRecord(companyId)));
  const rollCall = getFoundRow(rows, `rollCallId=${rollCallId}`);

  const videoSession =
    rollCall.deadlineAt && rollCall.officerId === officer.accountId
      ? await createVideoSession(context.config, {
          rollCallId,
          role: 'officer',
          authSessionId,
          expiresAt: rollCall.deadlineAt,
        })
      : null;
  return {
    ...rollCall,
    videoSession,
    confirmations: await listConfirmations(context.database, rollCallId),
  };
}
