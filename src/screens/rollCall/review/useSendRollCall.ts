import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { ApiError } from '../../../api/errors';
import type { Draft } from '../../../domain/draft';
import { refreshDraft } from '../../../domain/draftRefresh';
import {
  isRollCallFormValid,
  toFormFieldMessages,
} from '../../../domain/rollCallForm';
import { useAction } from '../../../hooks/useAction';
import { useDuty } from '../../../hooks/useDuty';
import type { MainScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { draftRefreshed } from '../../../store/draftSlice';
import { useAppDispatch } from '../../../store/hooks';

/** Returns Send's handler. Entries that are no longer valid lead back to their field. */
export function useSendRollCall(
  draft: Draft,
  requestPermissions: () => Promise<boolean>,
): [sendRollCall: () => void, isSending: boolean] {
  const navigation =
    useNavigation<MainScreenProps<'RollCallReview'>['navigation']>();
  const dispatch = useAppDispatch();
  const { rollCallSender } = useServices();
  const { duty } = useDuty();
  const abortControllerRef = useRef<AbortController>(null);

  // Going back during a slow upload withdraws the tap on Send.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        abortControllerRef.current?.abort(),
      ),
    [navigation],
  );

  return useAction(async () => {
    if (duty) {
      const currentDuty = { ...duty, nowMs: Date.now() };
      const refreshedDraft = refreshDraft(draft, currentDuty);
      dispatch(draftRefreshed(refreshedDraft));
      if (!isRollCallFormValid(draft.kind, refreshedDraft.form, currentDuty)) {
        return navigation.popTo('RollCallForm', { fieldMessages: [] });
      }
    }

    abortControllerRef.current = new AbortController();
    if (!(await requestPermissions())) return;

    try {
      await rollCallSender.sendDraft(abortControllerRef.current.signal);
    } catch (error) {
      const fieldMessages =
        error instanceof ApiError ? toFormFieldMessages(error.fieldErrors) : [];
      if (fieldMessages.length === 0) throw error;
      navigation.popTo('RollCallForm', { fieldMessages });
    }
  });
}
