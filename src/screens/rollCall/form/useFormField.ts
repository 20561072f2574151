import { useController } from 'react-hook-form';

import type {
  RollCallFormField,
  RollCallFormValues,
} from '../../../domain/rollCallForm';

interface FormField<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

export function useFormField<Name extends RollCallFormField>(
  name: Name,
): FormField<RollCallFormValues[Name]> {
  const { field, fieldState } = useController({ name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
  };
}
