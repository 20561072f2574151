import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { isRetained, isWithinBounds } from '../../db/conditions.js';
import { definePreparedQuery } from '../../db/database.js';
import { rollCalls } from '../../db/schema.js';
import { getFoundRow } from '../../http/appError.js';
import {
  createPage,
  getPageBounds,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import type { Principal } from '../auth/authSessions.js';
import { applyDeadlines } from '../deadlines/deadlines.js';
import { createVideoSession } from '../videoSessions/videoSessionTokens.js';
import { rollCallColumns, selectQueuePosition } from './rollCallColumns.js';
import { isActive } from './rollCallRepository.js';
import type { RollCall } from './rollCallSchemas.js';

const isVisibleToDriver = and(
  eq(rollCalls.driverId, sql.placeholder('driverId')),
  isRetained(rollCalls.expiresAt, sql.placeholder('now')),
);

const getRollCallQuery = definePreparedQuery(database =>
  database
    .select({
      ...rollCallColumns,
      queuePosition: selectQueuePosition(sql.placeholder('now')),
      deadlineAt: rollCalls.deadlineAt,
    })
    .from(rollCalls)
    .where(
      and(eq(rollCalls.id, sql.placeholder('rollCallId')), isVisibleToDriver),
    )
    .prepare('get_roll_call'),
);

const getHistoryQuery = definePreparedQuery(database =>
  database
    .select(rollCallColumns)
    .from(rollCalls)
    .where(
      and(
        isVisibleToDriver,
        isWithinBounds(rollCalls.queuedAt, rollCalls.id, {
          start: sql.placeholder('start'),
          end: sql.placeholder('end'),
          endId: sql.placeholder('endId'),
        }),
      ),
    )
    .orderBy(desc(rollCalls.queuedAt), desc(rollCalls.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_roll_calls'),
);

/** Polled every 3 s by each waiting driver. It runs one query unless the deadline has passed. */
export async function getRollCall(
  context: AppContext,
  driver: Principal,
  rollCallId: string,
): Promise<RollCall> {
  const { accountId: driverId, authSessionId } = driver;
  const now = context.clock.now();
  const rows = await getRollCallQuery(context.database).execute({
    rollCallId,
    driverId,
    now,
  });
  const { deadlineAt, ...rollCall } = getFoundRow(
    rows,
    `rollCallId=${rollCallId}`,
  );

  if (deadlineAt && deadlineAt <= now) {
    await applyDeadlines(context, { driverId });
    return getRollCall(context, driver, rollCallId);
  }
  if (deadlineAt && rollCall.status === 'in_session') {
    const videoSession = await createVideoSession(context.config, {
      rollCallId,
      role: 'driver',
      authSessionId,
      expiresAt: deadlineAt,
    });
    return { ...rollCall, videoSession };
  }
  return rollCall;
}

export async function findActiveRollCall(
  context: AppContext,
  driver: Principal,
): Promise<RollCall | null> {
  const [activeRow] = await context.database
    .select({ id: rollCalls.id })
    .from(rollCalls)
    .where(
      and(
        eq(rollCalls.driverId, driver.accountId),
        isNotNull(rollCalls.deadlineAt),
      ),
    );
  if (!activeRow) return null;

  const rollCall = await getRollCall(context, driver, activeRow.id);
  return isActive(rollCall) ? rollCall : null;
}

export async function listRollCalls(
  context: AppContext,
  driver: Principal,
  query: PageQuery,
): Promise<Page<RollCall>> {
  const driverId = driver.accountId;
  const historyQuery = getHistoryQuery(context.database);
  const parameters = {
    ...getPageBounds(query, driver.timeZone),
    driverId,
    now: context.clock.now(),
  };

  let rows = await historyQuery.execute(parameters);
  if (rows.some(isActive)) {
    await applyDeadlines(context, { driverId });
    rows = await historyQuery.execute(parameters);
  }
  return createPage(rows, query.limit, rollCall => rollCall.queuedAt);
}
