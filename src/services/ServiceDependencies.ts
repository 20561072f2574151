import type { QueryClient } from '@tanstack/react-query';
import type { Persistor } from 'redux-persist';

import type { HttpClient } from '../api/httpClient';
import type { DeviceAdapters } from '../device/DeviceAdapters';
import type { AppStore } from '../store/store';

export interface ServiceDependencies {
  device: DeviceAdapters;
  store: AppStore;
  persistor: Persistor;
  httpClient: HttpClient;
  queryClient: QueryClient;
}
