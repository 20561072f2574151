import { useId, type ReactElement } from 'react';

interface Props<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const groupName = useId();
  return (
    <div role="radiogroup" aria-label={label}>
      {options.map(([optionValue, optionLabel]) => (
        <label key={optionValue}>
          <input
            type="radio"
            name={groupName}
            checked={optionValue === value}
            onChange={() => onChange(optionValue)}
          />
          {optionLabel}
        </label>
      ))}
    </div>
  );
}
