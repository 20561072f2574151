import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Draft } from '../../../domain/draft';
import type { Duty } from '../../../domain/duty';
import {
  type RollCallFormValues,
  validateRollCallForm,
} from '../../../domain/rollCallForm';
import { useFormatters } from '../../../hooks/useFormatters';
import type { MainScreenProps } from '../../../navigation/routes';
import { formEdited } from '../../../store/draftSlice';
import { useAppDispatch } from '../../../store/hooks';

type ScreenProps = MainScreenProps<'RollCallForm'>;

/** These can become invalid without an edit, so they are checked before the driver presses Next. */
const TIME_FIELDS = ['departedAt', 'expectedReturnAt', 'returnedAt'] as const;

function useFormResolver(
  { kind }: Draft,
  duty: Duty,
): Resolver<RollCallFormValues> {
  const { t } = useTranslation();
  const { formatDistance, formatShortDayTime } = useFormatters();
  const messageValues = {
    startOdometer: formatDistance(duty.onDutyTrip?.startOdometerKm ?? 0),
    departureTime: formatShortDayTime(
      duty.onDutyTrip?.departedAt ?? duty.nowMs,
    ),
  };

  return values => {
    const errorCodes = validateRollCallForm(kind, values, {
      ...duty,
      nowMs: Date.now(),
    });
    const errors = Object.entries(errorCodes).map(([field, errorCode]) => [
      field,
      { type: errorCode, message: t(`validation.${errorCode}`, messageValues) },
    ]);
    return errors.length === 0
      ? { values, errors: {} }
      : { values: {}, errors: Object.fromEntries(errors) };
  };
}

/** Returns the draft's form. Every edit is written to the stored draft. */
export function useRollCallForm(
  draft: Draft,
  duty: Duty,
): UseFormReturn<RollCallFormValues> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { params } = useRoute<ScreenProps['route']>();
  const isFocused = useIsFocused();
  const form = useForm({
    defaultValues: draft.form,
    resolver: useFormResolver(draft, duty),
  });

  const handleChange = useEffectEvent((values: RollCallFormValues) => {
    if (JSON.stringify(values) === JSON.stringify(draft.form)) return;
    dispatch(formEdited({ form: values, editedAtMs: Date.now() }));
    void form.trigger(TIME_FIELDS);
  });

  const handleFocus = useEffectEvent(async () => {
    if (!params?.fieldMessages) return form.trigger(TIME_FIELDS);

    // Send was refused and may have cleared expired entries. Check every field, and add the server's reasons.
    form.reset(draft.form);
    await form.handleSubmit(() => {})();
    for (const { field, message } of params.fieldMessages) {
      form.setError(field, { message });
    }
    navigation.setParams({ fieldMessages: undefined });
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => handleChange(values),
      }),
    [form],
  );

  useEffect(() => {
    if (isFocused) void handleFocus();
  }, [isFocused]);

  return form;
}
