import type { RollCallRow } from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import { LIMITS } from '../../limits.js';
import { addDays, addMinutes } from '../../time.js';
import type { Principal } from '../auth/authSessions.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import { assertOfficerIsNotDriver } from '../drivers/officerConflict.js';
import { applyApproval } from './approval.js';
import type { Verdict } from './officerRollCallSchemas.js';
import { assertStatus, updateRollCall } from './rollCallRepository.js';

/** The officer who joined may join again, which does not extend the deadline. */
export async function joinRollCall(
  transaction: DriverTransaction,
  rollCall: RollCallRow,
  officer: Principal,
): Promise<void> {
  if (rollCall.status === 'in_session') {
    assertJoinedBy(rollCall, officer);
    return;
  }

  assertStatus(rollCall, 'queued', 'roll_call_not_queued');
  await assertOfficerIsNotDriver(transaction, officer, 'own_roll_call');
  await updateRollCall(transaction, rollCall, {
    status: 'in_session',
    officerId: officer.accountId,
    officerName: officer.displayName,
    joinedAt: transaction.now,
    deadlineAt: addMinutes(transaction.now, LIMITS.verdictTimeoutMinutes),
  });
}

/** Does nothing if the officer has already recorded the same verdict. */
export async function recordVerdict(
  transaction: DriverTransaction,
  rollCall: RollCallRow,
  officer: Principal,
  verdict: Verdict,
): Promise<void> {
  if (rollCall.officerId === officer.accountId && hasVerdict(rollCall, verdict))
    return;

  assertStatus(rollCall, 'in_session', 'roll_call_not_in_session');
  assertJoinedBy(rollCall, officer);
  assertVerdictIsAllowed(rollCall, verdict);

  const { company, now } = transaction;
  const isApproved = verdict.verdict === 'approved';
  await updateRollCall(transaction, rollCall, {
    status: verdict.verdict,
    alcoholDetected: verdict.alcoholDetected,
    verificationMethod: verdict.verificationMethod,
    officerComment: verdict.comment,
    decidedAt: now,
    deadlineAt: null,
    expiresAt: addDays(now, company.retentionDays),
    ...(isApproved &&
      rollCall.kind === 'departure' && {
        departedAt: rollCall.departedAt ?? now,
      }),
  });
  if (isApproved) await applyApproval(transaction, rollCall);
}

function hasVerdict(rollCall: RollCallRow, verdict: Verdict): boolean {
  return (
    rollCall.status === verdict.verdict &&
    rollCall.alcoholDetected === verdict.alcoholDetected &&
    rollCall.verificationMethod === verdict.verificationMethod &&
    rollCall.officerComment === verdict.comment
  );
}

function assertJoinedBy(rollCall: RollCallRow, officer: Principal): void {
  if (rollCall.officerId !== officer.accountId) {
    throw new AppError(
      'roll_call_already_joined',
      `rollCallId=${rollCall.id} was joined by officerId=${rollCall.officerId}`,
    );
  }
}

function assertVerdictIsAllowed(
  rollCall: RollCallRow,
  { verdict, alcoholDetected, verificationMethod }: Verdict,
): void {
  if (
    rollCall.kind === 'departure' &&
    verdict === 'approved' &&
    alcoholDetected
  ) {
    throw new AppError(
      'departure_with_alcohol',
      `Cannot approve rollCallId=${rollCall.id} with alcoholDetected=true`,
    );
  }
  if (
    verificationMethod === 'video' &&
    !(rollCall.driverConnectedAt && rollCall.officerConnectedAt)
  ) {
    throw new AppError(
      'video_not_connected',
      `A peer of rollCallId=${rollCall.id} did not report a connection`,
    );
  }
}
