import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Driver, DriverUpdate } from '../domain/models';
import { useHttpClient } from './HttpClientContext';
import { QUERY_KEYS } from './queryKeys';

export function useDriverQuery(): UseQueryResult<Driver> {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: QUERY_KEYS.driver,
    queryFn: async ({ signal }) =>
      (await httpClient.get<Driver>('/me', { signal })).data,
  });
}

export function useUpdateDriverMutation(): UseMutationResult<
  Driver,
  Error,
  DriverUpdate
> {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    // Updates in one scope run in order, so the last one wins.
    scope: { id: 'driver' },
    mutationFn: async update =>
      (await httpClient.put<Driver>('/me', update)).data,
    onSuccess: async driver => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEYS.driver });
      queryClient.setQueryData(QUERY_KEYS.driver, driver);
    },
  });
}
