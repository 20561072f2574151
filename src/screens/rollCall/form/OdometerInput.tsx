import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../../../components/TextField';
import { formatKilometers, parseOdometer } from '../../../domain/odometer';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Keeps the text as typed, and formats it when the field loses focus. */
export function OdometerInput(props: Props): ReactElement {
  function handleBlur(): void {
    const odometerKm = parseOdometer(props.value).value;
    if (odometerKm !== undefined) {
      props.onChangeText(formatKilometers(odometerKm));
    }
  }

  return (
    <TextField
      unit="km"
      keyboardType="decimal-pad"
      returnKeyType="done"
      autoComplete="off"
      onBlur={handleBlur}
      {...props}
    />
  );
}
