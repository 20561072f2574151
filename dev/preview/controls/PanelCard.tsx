import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

interface Props {
  title: string;
  icon: IconName;
  action?: ReactNode;
  error?: Error | null;
  children: ReactNode;
}

export function PanelCard({
  title,
  icon,
  action,
  error,
  children,
}: Props): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <header>
        <Icon name={icon} />
        <h2>{title}</h2>
        {action}
      </header>
      {children}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
