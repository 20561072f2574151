import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { MINUTE_MS, SECOND_MS } from '../domain/time';
import { isTransientError } from './errors';

const MAX_RETRY_COUNT = 2;

/** Options for a query that is kept out of storage. */
export const MEMORY_ONLY = {
  meta: { isMemoryOnly: true },
  gcTime: 5 * MINUTE_MS,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10 * SECOND_MS,
        // A query that is already observed follows change events, resumes and reconnects.
        refetchOnMount: query => query.getObserversCount() <= 1,
        // The cache is the data source while offline, however old it is.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          isTransientError(error) && failureCount < MAX_RETRY_COUNT,
      },
      // In the default mode, an offline mutation pauses and later runs without the driver's action.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateQueryKeys(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
): void {
  for (const queryKey of queryKeys) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
