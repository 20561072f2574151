import { useContext, useEffect, useRef } from 'react';

import {
  type Confirmation,
  ConfirmContext,
  type PendingConfirmation,
} from '../components/ConfirmContext';

/** Returns a function that asks in a sheet. Unmounting the caller closes the sheet and answers false. */
export function useConfirmation(): (
  confirmation: Confirmation,
) => Promise<boolean> {
  const showConfirmation = useContext(ConfirmContext);
  const resolveAnswerRef = useRef<PendingConfirmation['resolveAnswer']>(null);

  useEffect(() => () => resolveAnswerRef.current?.(false), []);

  return confirmation =>
    new Promise(resolve => {
      function resolveAnswer(isConfirmed: boolean): void {
        resolveAnswerRef.current = null;
        showConfirmation(null);
        resolve(isConfirmed);
      }
      resolveAnswerRef.current = resolveAnswer;
      showConfirmation({ ...confirmation, resolveAnswer });
    });
}
