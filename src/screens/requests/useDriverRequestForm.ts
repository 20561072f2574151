import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  type FieldErrors,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { v4 as generateUuid } from 'uuid';

import { useCreateDriverRequestMutation } from '../../api/driverRequests';
import { ApiError } from '../../api/errors';
import {
  validateReason,
  validateRequestedTime,
} from '../../domain/driverRequests';
import type {
  DriverRequest,
  NewDriverRequest,
  OutOfHoursKind,
} from '../../domain/models';
import { toIsoString } from '../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

export interface DriverRequestValues {
  timeMs: number;
  reason: string;
  /** Null for a return-time change. */
  kind: OutOfHoursKind | null;
}

export interface DriverRequestForm {
  type: DriverRequest['type'];
  values: DriverRequestValues;
  errors: FieldErrors<DriverRequestValues>;
  submitCount: number;
  setValue: UseFormReturn<DriverRequestValues>['setValue'];
  submitForm: () => void;
  isSubmitting: boolean;
}

function getRequestType({ kind }: DriverRequestValues): DriverRequest['type'] {
  return kind ? 'out_of_hours' : 'return_change';
}

function toNewDriverRequest(
  id: string,
  { timeMs, reason, kind }: DriverRequestValues,
): NewDriverRequest {
  const commonFields = {
    id,
    requestedTime: toIsoString(timeMs),
    reason: reason.trim(),
  };
  return kind
    ? { ...commonFields, type: 'out_of_hours', kind }
    : { ...commonFields, type: 'return_change' };
}

/** Returns a function that gives unchanged values the same ID, so a retry cannot create a second request. */
function useRequestId(): (values: DriverRequestValues) => string {
  const lastAttemptRef = useRef({ valuesJson: '', id: '' });
  return values => {
    const valuesJson = JSON.stringify(values);
    if (valuesJson !== lastAttemptRef.current.valuesJson) {
      lastAttemptRef.current = { valuesJson, id: generateUuid() };
    }
    return lastAttemptRef.current.id;
  };
}

/** Validates and sends a request, closes the screen afterwards, and asks before a typed reason is lost. */
export function useDriverRequestForm(
  defaultValues: DriverRequestValues,
): DriverRequestForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createMutation = useCreateDriverRequestMutation();
  const getRequestId = useRequestId();

  const form = useForm<DriverRequestValues>({
    defaultValues,
    resolver: values => {
      const timeError = validateRequestedTime(
        getRequestType(values),
        values.timeMs,
        Date.now(),
      );
      const reasonError = validateReason(values.reason);
      if (!timeError && !reasonError) return { values, errors: {} };

      const errors: FieldErrors<DriverRequestValues> = {};
      if (timeError) {
        errors.timeMs = {
          type: timeError,
          message: t(`validation.${timeError}`),
        };
      }
      if (reasonError) {
        errors.reason = {
          type: reasonError,
          message: t(`validation.${reasonError}`),
        };
      }
      return { values: {}, errors };
    },
  });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const { errors, submitCount } = form.formState;

  async function sendRequest(validValues: DriverRequestValues): Promise<void> {
    try {
      await createMutation.mutateAsync(
        toNewDriverRequest(getRequestId(validValues), validValues),
      );
      Toast.show({ type: 'success', text1: t('requests.sent') });
    } catch (error) {
      const timeMessage =
        error instanceof ApiError && error.fieldErrors.requestedTime;
      if (!timeMessage) throw error;
      form.setError('timeMs', { message: timeMessage });
    }
  }
  const [submitForm, isSubmitting] = useAction(() =>
    form.handleSubmit(sendRequest)(),
  );

  useLeaveGuard(values.reason.trim() !== '' && !createMutation.isSuccess, {
    icon: 'trash-can-outline',
    tone: 'danger',
    title: t('requests.discardTitle'),
    message: t('requests.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('requests.keepEditing'),
  });

  // An effect, so that the screen closes only after the guard above is disabled.
  useEffect(() => {
    if (createMutation.isSuccess) navigation.goBack();
  }, [createMutation.isSuccess, navigation]);

  return {
    type: getRequestType(defaultValues),
    values,
    errors,
    submitCount,
    setValue: (name, value) =>
      form.setValue(name, value, { shouldValidate: submitCount > 0 }),
    submitForm,
    isSubmitting: isSubmitting || createMutation.isSuccess,
  };
}
