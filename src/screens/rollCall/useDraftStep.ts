import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Draft, DraftStep } from '../../domain/draft';
import { stepReached } from '../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/**
 * Records `step` as the one to resume at, and returns the draft. Once the draft is sent, it returns
 * the last version, so the screen stays drawn during its closing transition.
 */
export function useDraftStep(step: DraftStep): Draft {
  const dispatch = useAppDispatch();
  const storedDraft = useAppSelector(state => state.draft);
  const [lastDraft, setLastDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== lastDraft) setLastDraft(storedDraft);

  useFocusEffect(
    useCallback(() => {
      dispatch(stepReached(step));
    }, [dispatch, step]),
  );

  const draft = storedDraft ?? lastDraft;
  if (!draft) throw new Error(`Cannot show step=${step} without a draft`);
  return draft;
}
