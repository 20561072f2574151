import { QueryClientProvider } from '@tanstack/react-query';
import { queryClient } from '../shared/queryClient';
import { renderRoot } from '../shared/renderRoot';
import { DevToolsPanel } from './DevToolsPanel';
import { PhoneFrame } from './PhoneFrame';
import './desktop.css';
import '../controls/controls.css';

export function renderDesktop(): void {
  renderRoot(
    <QueryClientProvider client={queryClient}>
      <main className="desktop">
        <PhoneFrame />
        <DevToolsPanel />
      </main>
    </QueryClientProvider>,
  );
}
