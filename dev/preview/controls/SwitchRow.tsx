import type { ReactElement } from 'react';
import { PanelRow } from './PanelRow';

interface Props {
  title: string;
  detail: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({
  title,
  detail,
  isChecked,
  onChange,
}: Props): ReactElement {
  return (
    <PanelRow title={title} detail={detail}>
      <input
        className="switch"
        type="checkbox"
        role="switch"
        aria-label={title}
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </PanelRow>
  );
}
