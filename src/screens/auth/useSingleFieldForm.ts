import { useController, useForm } from 'react-hook-form';

import type { TextFieldProps } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { getRefusalMessage } from './getRefusalMessage';

interface Options {
  initialText: string;
  /** Returns true, or the message to show. */
  validateText: (text: string) => true | string;
  onSubmit: (text: string) => Promise<void>;
}

interface SingleFieldForm {
  fieldProps: Partial<TextFieldProps>;
  submitForm: () => void;
  isSubmitting: boolean;
}

/** A form of one text field, which also shows the server's refusal as its error. */
export function useSingleFieldForm({
  initialText,
  validateText,
  onSubmit,
}: Options): SingleFieldForm {
  const form = useForm({ defaultValues: { text: initialText } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
    rules: { validate: validateText },
  });

  async function submitText({ text }: { text: string }): Promise<void> {
    try {
      await onSubmit(text);
    } catch (error) {
      form.setError('text', { message: getRefusalMessage(error) });
    }
  }

  const [submitForm, isSubmitting] = useAction(() =>
    form.handleSubmit(submitText)(),
  );

  const fieldProps = {
    defaultValue: field.value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onSubmitEditing: submitForm,
  };
  return { fieldProps, submitForm, isSubmitting };
}
