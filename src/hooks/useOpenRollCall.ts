import { v4 as generateUuid } from 'uuid';

import { getResumeStep } from '../domain/draft';
import { refreshDraft } from '../domain/draftRefresh';
import { findDueDriverRequest } from '../domain/driverRequests';
import { type Duty, getResumableDraft } from '../domain/duty';
import type { RollCallKind } from '../domain/models';
import { prefillForm } from '../domain/prefill';
import { showCall, showDraftStep } from '../navigation/rollCallNavigation';
import { driverRequestOpened } from '../store/callSlice';
import { draftCreated, draftRefreshed } from '../store/draftSlice';
import { useAppStore } from '../store/hooks';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Returns a function that resumes the call in progress or the draft of `kind`, or starts a new draft. */
export function useOpenRollCall(): (
  kind: RollCallKind,
  duty: Duty,
) => Promise<void> {
  const store = useAppStore();
  const confirmDiscard = useDiscardConfirmation();

  return async (kind, renderedDuty) => {
    const { call, draft: storedDraft } = store.getState();
    if (call.rollCallId) return showCall(call.rollCallId);

    const duty = { ...renderedDuty, nowMs: Date.now() };
    const draft = getResumableDraft(storedDraft, duty);
    const requestId =
      findDueDriverRequest(duty.driverRequests, kind, duty.nowMs)?.id ?? null;
    if (requestId) store.dispatch(driverRequestOpened(requestId));

    if (draft?.kind === kind) {
      const refreshedDraft = refreshDraft(draft, duty);
      store.dispatch(draftRefreshed(refreshedDraft));
      return showDraftStep(getResumeStep(refreshedDraft, duty));
    }
    if (draft && !(await confirmDiscard(draft))) return;

    const tripId = duty.onDutyTrip?.id ?? null;
    store.dispatch(
      draftCreated({
        id: generateUuid(),
        kind,
        tripId,
        requestId,
        form: prefillForm(kind, duty),
        healthAnsweredAtMs: null,
      }),
    );
    showDraftStep('details');
  };
}
