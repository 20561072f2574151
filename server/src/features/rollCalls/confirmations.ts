import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { rollCallConfirmations, type RollCallRow } from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import type { Principal } from '../auth/authSessions.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import type { OfficerRollCallDetail } from './officerRollCallSchemas.js';
import { isActive, updateRollCall } from './rollCallRepository.js';

/** Keeps every confirmation. The roll call shows the latest. */
export async function confirmRollCall(
  transaction: DriverTransaction,
  rollCall: RollCallRow,
  manager: Principal,
): Promise<void> {
  if (isActive(rollCall)) {
    throw new AppError(
      'roll_call_not_finished',
      `Cannot confirm rollCallId=${rollCall.id} with status=${rollCall.status}`,
    );
  }

  const { database, now } = transaction;
  await database.insert(rollCallConfirmations).values({
    rollCallId: rollCall.id,
    officerId: manager.accountId,
    officerName: manager.displayName,
    confirmedAt: now,
  });
  await updateRollCall(transaction, rollCall, {
    managerConfirmedAt: now,
    managerConfirmedBy: manager.displayName,
  });
  transaction.recordChange('rollCall', rollCall.id);
}

export function listConfirmations(
  database: Queryable,
  rollCallId: string,
): Promise<OfficerRollCallDetail['confirmations']> {
  const { id, officerId, officerName, confirmedAt } = rollCallConfirmations;
  return database
    .select({ officerId, officerName, confirmedAt })
    .from(rollCallConfirmations)
    .where(eq(rollCallConfirmations.rollCallId, rollCallId))
    .orderBy(id);
}
