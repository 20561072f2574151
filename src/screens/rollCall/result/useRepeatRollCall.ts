import { useEffect, useEffectEvent } from 'react';
import { v4 as generateUuid } from 'uuid';

import { getResumableDraft } from '../../../domain/duty';
import type { RollCall } from '../../../domain/models';
import { prefillFormFromRollCall } from '../../../domain/prefill';
import { useDuty } from '../../../hooks/useDuty';
import { useOpenRollCall } from '../../../hooks/useOpenRollCall';
import { showTab } from '../../../navigation/navigationRef';
import { resultDismissed } from '../../../store/callSlice';
import { draftCreated, stepReached } from '../../../store/draftSlice';
import { useAppStore } from '../../../store/hooks';

/** Returns a function that opens a new draft with the entries of `rollCall` but no photo or reading. */
export function useRepeatRollCall(rollCall: RollCall): () => Promise<void> {
  const store = useAppStore();
  const { duty } = useDuty();
  const openRollCall = useOpenRollCall();

  function createRepeatDraft(): void {
    const { kind, tripId, requestId, queuedAt } = rollCall;
    const { draft } = store.getState();
    if (draft?.isEdited && draft.kind === kind && draft.tripId === tripId) {
      return;
    }

    store.dispatch(
      draftCreated({
        id: generateUuid(),
        kind,
        tripId,
        requestId,
        form: prefillFormFromRollCall(rollCall, Date.now()),
        healthAnsweredAtMs: queuedAt ? Date.parse(queuedAt) : null,
      }),
    );
    store.dispatch(stepReached('detector'));
  }

  // A redo's draft is created at once, so it is also on Home if the driver leaves this screen.
  const handleRedo = useEffectEvent(createRepeatDraft);
  useEffect(() => {
    if (rollCall.status === 'redo') handleRedo();
  }, [rollCall.status]);

  return async () => {
    createRepeatDraft();
    store.dispatch(resultDismissed(rollCall.id));
    if (!duty || !getResumableDraft(store.getState().draft, duty)) {
      return showTab('Home');
    }
    await openRollCall(rollCall.kind, duty);
  };
}
