import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { queryClient } from '../shared/queryClient';
import { OfficerSimulator } from './OfficerSimulator';

export function renderHiddenOfficer(): void {
  const container = document.body.appendChild(document.createElement('div'));
  container.className = 'hidden-officer';
  createRoot(container).render(
    <QueryClientProvider client={queryClient}>
      <OfficerSimulator />
    </QueryClientProvider>,
  );
}
