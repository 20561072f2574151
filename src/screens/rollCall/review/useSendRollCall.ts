import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { ApiError } from '../../../api/errors';
import { type Draft, getResumeStep } from '../../../domain/draft';
import { toFormFieldMessages } from '../../../domain/rollCallForm';
import { useAction } from '../../../hooks/useAction';
import { useDuty } from '../../../hooks/useDuty';
import type { MainScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';

/** Returns Send's handler. Entries that are no longer valid lead back to their field. */
export function useSendRollCall(
  draft: Draft,
  requestPermissions: () => Promise<boolean>,
): [sendRollCall: () => void, isSending: boolean] {
  const navigation =
    useNavigation<MainScreenProps<'RollCallReview'>['navigation']>();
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
    if (
      duty &&
      getResumeStep(draft, { ...duty, nowMs: Date.now() }) === 'details'
    ) {
      return navigation.popTo('RollCallForm', { fieldMessages: [] });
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
