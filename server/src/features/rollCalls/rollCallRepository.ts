import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { definePreparedQuery, getOnlyRow } from '../../db/database.js';
import { rollCalls, type RollCallRow } from '../../db/schema.js';
import { AppError, getFoundRow } from '../../http/appError.js';
import type { ErrorCode } from '../../http/errorCatalog.js';
import type { Principal } from '../auth/authSessions.js';
import {
  getOwningDriverId,
  runDriverTransaction,
  type DriverTransaction,
} from '../drivers/driverTransaction.js';

export type RollCallValues = Partial<typeof rollCalls.$inferInsert>;

const getRollCallRowQuery = definePreparedQuery(database =>
  database
    .select()
    .from(rollCalls)
    .where(
      and(
        eq(rollCalls.id, sql.placeholder('rollCallId')),
        eq(rollCalls.driverId, sql.placeholder('driverId')),
      ),
    )
    .prepare('get_roll_call_row'),
);

export function isActive({ status }: Pick<RollCallRow, 'status'>): boolean {
  return status === 'queued' || status === 'in_session';
}

export function assertStatus(
  rollCall: RollCallRow,
  expectedStatus: RollCallRow['status'],
  errorCode: ErrorCode,
): void {
  if (rollCall.status !== expectedStatus) {
    throw new AppError(
      errorCode,
      `rollCallId=${rollCall.id}: expected status=${expectedStatus}, actual status=${rollCall.status}`,
    );
  }
}

export function selectRollCallRows(
  { database, driver }: DriverTransaction,
  rollCallId: string,
): Promise<RollCallRow[]> {
  return getRollCallRowQuery(database).execute({
    rollCallId,
    driverId: driver.id,
  });
}

export async function getRollCallRow(
  transaction: DriverTransaction,
  rollCallId: string,
): Promise<RollCallRow> {
  return getFoundRow(
    await selectRollCallRows(transaction, rollCallId),
    `rollCallId=${rollCallId}`,
  );
}

/** Updates the row only if it still has the status of rollCall. Publishes a change of status. */
export async function updateRollCall(
  transaction: DriverTransaction,
  rollCall: RollCallRow,
  values: RollCallValues,
): Promise<void> {
  const { id } = getOnlyRow(
    await transaction.database
      .update(rollCalls)
      .set(values)
      .where(
        and(
          eq(rollCalls.id, rollCall.id),
          eq(rollCalls.status, rollCall.status),
        ),
      )
      .returning({ id: rollCalls.id }),
  );
  if (values.status) transaction.recordChange('rollCall', id);
}

/** Runs an officer's change to a sent roll call in the transaction of its driver. */
export async function changeCompanyRollCall(
  context: AppContext,
  officer: Principal,
  rollCallId: string,
  applyChange: (
    transaction: DriverTransaction,
    rollCall: RollCallRow,
  ) => Promise<void>,
): Promise<void> {
  const driverId = await getOwningDriverId(context.database, rollCalls, {
    id: rollCallId,
    companyId: officer.companyId,
  });
  await runDriverTransaction(context, driverId, async transaction => {
    const rollCall = await getRollCallRow(transaction, rollCallId);
    if (rollCall.status === 'draft')
      throw new AppError(
        'not_found',
        `rollCallId=${rollCallId} has status=draft`,
      );
    await applyChange(transaction, rollCall);
  });
}
