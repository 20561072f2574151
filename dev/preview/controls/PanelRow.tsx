import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function PanelRow({ title, detail, children }: Props): ReactElement {
  return (
    <div className="row">
      <div className="row-text">
        <strong>{title}</strong>
        {detail && <small>{detail}</small>}
      </div>
      {children}
    </div>
  );
}
