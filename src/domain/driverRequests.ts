import { type DriverRequest, LIMITS, type RollCallKind } from './models';
import { countCharacters } from './text';
import { DAY_MS, MINUTE_MS } from './time';

const OUT_OF_HOURS_MAX_LEAD_MS = LIMITS.outOfHoursMaxDaysAhead * DAY_MS;

/** True for an accepted out-of-hours request until its roll call is approved or its window ends. */
function isAwaitingRollCall(
  driverRequest: DriverRequest,
  nowMs: number,
): boolean {
  const { type, status, completedAt, requestedTime } = driverRequest;
  const windowEndMs =
    Date.parse(requestedTime) + LIMITS.outOfHoursWindowMinutes * MINUTE_MS;
  return (
    type === 'out_of_hours' &&
    status === 'accepted' &&
    completedAt === null &&
    nowMs < windowEndMs
  );
}

export function isDriverRequestOpen(
  driverRequest: DriverRequest,
  nowMs: number,
): boolean {
  return (
    driverRequest.status === 'pending' ||
    isAwaitingRollCall(driverRequest, nowMs)
  );
}

export function getRequestedRollCallKind({
  kind,
}: DriverRequest): RollCallKind {
  return kind === 'departure' || kind === 'return' ? kind : 'out_of_hours';
}

/** Returns the out-of-hours request that allows a roll call of `kind` now. */
export function findDueDriverRequest(
  driverRequests: DriverRequest[],
  kind: RollCallKind,
  nowMs: number,
): DriverRequest | undefined {
  return driverRequests.find(
    driverRequest =>
      isAwaitingRollCall(driverRequest, nowMs) &&
      Date.parse(driverRequest.requestedTime) <= nowMs &&
      getRequestedRollCallKind(driverRequest) === kind,
  );
}

export function validateRequestedTime(
  type: DriverRequest['type'],
  timeMs: number,
  nowMs: number,
): 'timeInPast' | 'timeTooFar' | undefined {
  if (timeMs <= nowMs) return 'timeInPast';
  const isTooFar =
    type === 'out_of_hours' && timeMs - nowMs > OUT_OF_HOURS_MAX_LEAD_MS;
  return isTooFar ? 'timeTooFar' : undefined;
}

export function validateReason(
  reason: string,
): 'reasonRequired' | 'reasonTooLong' | undefined {
  const characterCount = countCharacters(reason.trim());
  if (characterCount === 0) return 'reasonRequired';
  return characterCount > LIMITS.reasonMaxLength ? 'reasonTooLong' : undefined;
}
