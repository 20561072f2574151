import type { RollCall } from './models';

/** A roll call's status, with the two automatic cancellations told apart from the driver's own. */
export type RollCallOutcome =
  RollCall['status'] | 'queue_timeout' | 'verdict_timeout';

export type FinalOutcome = Exclude<
  RollCallOutcome,
  'draft' | 'queued' | 'in_session'
>;

/** A roll call that has been queued at least once. */
export type SentRollCall = RollCall & { queuedAt: string; date: string };

export function getRollCallOutcome({
  status,
  cancelReason,
}: RollCall): RollCallOutcome {
  return cancelReason && cancelReason !== 'driver' ? cancelReason : status;
}

export function isRollCallActive({ status }: RollCall): boolean {
  return status === 'queued' || status === 'in_session';
}

export function isRollCallSent(rollCall: RollCall): rollCall is SentRollCall {
  return rollCall.queuedAt !== null && rollCall.date !== null;
}

/** The server omits expired records; this check also hides the cached ones while offline. */
export function isRollCallRetained(
  rollCall: RollCall,
  nowMs: number,
): rollCall is SentRollCall {
  const { expiresAt } = rollCall;
  return (
    isRollCallSent(rollCall) && (!expiresAt || Date.parse(expiresAt) > nowMs)
  );
}

/** Returns the time of the check: the verdict's if there is one, else the time it was sent. */
export function getRollCallTime(rollCall: SentRollCall): string {
  return rollCall.decidedAt ?? rollCall.queuedAt;
}
