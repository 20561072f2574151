import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Vehicle } from '../domain/models';
import { useHttpClient } from './HttpClientContext';
import type { List } from './pagination';
import { QUERY_KEYS } from './queryKeys';

export function useVehiclesQuery(options?: {
  refetchOnMount: boolean;
}): UseQueryResult<Vehicle[]> {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: QUERY_KEYS.vehicles,
    queryFn: async ({ signal }) =>
      (await httpClient.get<List<Vehicle>>('/vehicles', { signal })).data.items,
    ...options,
  });
}
