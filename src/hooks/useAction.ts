import { isCancel } from 'axios';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { isTransientError } from '../api/errors';
import { SECOND_MS } from '../domain/time';
import { getErrorMessage } from '../i18n/errorMessages';

const ERROR_TOAST_DURATION_MS = 8 * SECOND_MS;

type Action<Arguments extends unknown[]> = (
  ...actionArguments: Arguments
) => Promise<unknown>;

/**
 * Wraps an asynchronous `action` that the driver starts with a tap. A second tap is ignored while it runs. A failure
 * is shown in a toast, which offers Retry for a transient error while the caller is mounted.
 */
export function useAction<Arguments extends unknown[]>(
  action: Action<Arguments>,
): [runAction: (...actionArguments: Arguments) => void, isRunning: boolean] {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  const isToastVisibleRef = useRef(false);
  // Null after unmounting. Retry must use the latest props and state, not those of the failed run.
  const latestActionRef = useRef<Action<Arguments>>(null);

  useEffect(() => {
    latestActionRef.current = action;
  });

  useEffect(
    () => () => {
      latestActionRef.current = null;
      if (isToastVisibleRef.current) Toast.hide();
    },
    [],
  );

  function showError(error: unknown, onRetry: () => void): void {
    const canRetry =
      latestActionRef.current !== null && isTransientError(error);
    isToastVisibleRef.current = true;
    Toast.show({
      type: 'error',
      text1: getErrorMessage(t, error),
      visibilityTime: ERROR_TOAST_DURATION_MS,
      props: { onRetry: canRetry ? onRetry : undefined },
      onHide: () => {
        isToastVisibleRef.current = false;
      },
    });
  }

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    if (isToastVisibleRef.current) Toast.hide();

    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await latestActionRef.current?.(...actionArguments);
    } catch (error) {
      if (!isCancel(error)) {
        showError(error, () => runAction(...actionArguments));
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
