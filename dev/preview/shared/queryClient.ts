import { MutationCache, QueryClient } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 1000;

/** For the panel and OfficerSimulator. Loopback is reachable even when the browser reports no network. */
export const queryClient: QueryClient = new QueryClient({
  mutationCache: new MutationCache({
    onSettled: () => queryClient.invalidateQueries(),
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchInterval: POLL_INTERVAL_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
