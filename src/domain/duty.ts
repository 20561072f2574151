import type { Draft } from './draft';
import { findDueDriverRequest } from './driverRequests';
import type { CurrentTrip, DriverRequest, RollCallKind, Trip } from './models';
import type { PrefillContext } from './prefill';
import { getCompanyDate } from './time';

/** The driver's trip, vehicles and requests at `nowMs`. Home and the roll-call form derive everything from it. */
export interface Duty extends PrefillContext {
  /** The trip that ended today, while the duty status is `returned`. */
  returnedTrip: Trip | null;
  recentWaypoints: string[];
  driverRequests: DriverRequest[];
}

type DutySources = Pick<
  Duty,
  'driver' | 'vehicles' | 'driverRequests' | 'nowMs'
>;

export function createDuty(
  currentTrip: Omit<CurrentTrip, 'activeRollCall'>,
  sources: DutySources,
): Duty {
  const { date, dutyStatus, trip, lastTrip, recentWaypoints } = currentTrip;
  // A response cached yesterday must not show Returned on an offline start this morning.
  const isFromToday =
    date >= getCompanyDate(sources.driver.company, sources.nowMs);
  return {
    ...sources,
    onDutyTrip: dutyStatus === 'on_duty' ? trip : null,
    returnedTrip: dutyStatus === 'returned' && isFromToday ? trip : null,
    lastTrip,
    recentWaypoints,
  };
}

export function getRegularRollCallKind({
  onDutyTrip,
}: Duty): 'departure' | 'return' {
  return onDutyTrip ? 'return' : 'departure';
}

/** Returns the out-of-hours request whose time has come and that the duty status allows. */
export function findStartableDriverRequest(
  duty: Duty,
): DriverRequest | undefined {
  const { driverRequests, nowMs } = duty;
  return (
    findDueDriverRequest(driverRequests, 'out_of_hours', nowMs) ??
    findDueDriverRequest(driverRequests, getRegularRollCallKind(duty), nowMs)
  );
}

/** False for a draft that can no longer be sent, such as the return of a trip that an officer closed. */
function isDraftApplicable(draft: Draft, duty: Duty): boolean {
  switch (draft.kind) {
    case 'departure':
      return duty.onDutyTrip === null;
    case 'return':
      return duty.onDutyTrip?.id === draft.tripId;
    case 'out_of_hours':
      return (
        findDueDriverRequest(duty.driverRequests, draft.kind, duty.nowMs) !==
        undefined
      );
  }
}

export function getResumableDraft(
  draft: Draft | null,
  duty: Duty,
): Draft | null {
  return draft?.isEdited && isDraftApplicable(draft, duty) ? draft : null;
}

export function getDueRollCallKind(
  draft: Draft | null,
  duty: Duty,
): RollCallKind {
  const resumableDraft = getResumableDraft(draft, duty);
  if (resumableDraft) return resumableDraft.kind;

  const isOutOfHoursDue = findDueDriverRequest(
    duty.driverRequests,
    'out_of_hours',
    duty.nowMs,
  );
  return isOutOfHoursDue ? 'out_of_hours' : getRegularRollCallKind(duty);
}
