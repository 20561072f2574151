import { QueryClientProvider } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';

import { HttpClientContext } from '../api/HttpClientContext';
import { useDevice } from '../device/DeviceContext';
import { type AppServices, startAppServices } from './appServices';
import { ServicesContext } from './ServicesContext';

interface Props {
  i18n: I18n;
  children: ReactNode;
}

/** Renders nothing, behind the splash screen, until the stored state is restored. */
export function ServicesProvider({
  i18n,
  children,
}: Props): ReactElement | null {
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [services, setServices] = useState<AppServices | null>(null);
  const handleStartupError = useEffectEvent(showBoundary);

  useEffect(() => {
    const startup = startAppServices(device, i18n);
    startup.then(setServices, error => handleStartupError(error));
    return () => {
      startup.then(({ stopServices }) => stopServices(), console.warn);
    };
  }, [device, i18n]);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <HttpClientContext value={services.httpClient}>
            {children}
          </HttpClientContext>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
