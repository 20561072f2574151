import type { Draft } from './draft';
import { findDueDriverRequest } from './driverRequests';
import type { Duty } from './duty';
import { UNANSWERED_HEALTH } from './health';
import type { RollCallFormValues } from './rollCallForm';
import { HOUR_MS } from './time';

const HEALTH_ANSWER_LIFETIME_MS = 2 * HOUR_MS;

/** Without health answers the form is invalid, so its other entries are shown and confirmed again. */
function clearExpiredEntries(
  { form, healthAnsweredAtMs }: Draft,
  nowMs: number,
): RollCallFormValues {
  const isExpired =
    healthAnsweredAtMs !== null &&
    nowMs - healthAnsweredAtMs > HEALTH_ANSWER_LIFETIME_MS;
  if (!isExpired) return form;

  // A past departure time is valid, so validation would keep that of a trip that never started.
  const hasSchedulePassed = Date.parse(form.expectedReturnAt) <= nowMs;
  return {
    ...form,
    ...UNANSWERED_HEALTH,
    departedAt: hasSchedulePassed ? null : form.departedAt,
  };
}

/** Returns `draft` without its expired entries, linked to the out-of-hours request that is due now. */
export function refreshDraft(
  draft: Draft,
  { driverRequests, nowMs }: Duty,
): Draft {
  const dueRequest = findDueDriverRequest(driverRequests, draft.kind, nowMs);
  // This kind cannot be sent without a request. The server explains why it refuses an ended one.
  const fallbackRequestId =
    draft.kind === 'out_of_hours' ? draft.requestId : null;
  return {
    ...draft,
    form: clearExpiredEntries(draft, nowMs),
    requestId: dueRequest?.id ?? fallbackRequestId,
  };
}
