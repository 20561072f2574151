import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { getLastDateOfMonth } from '../domain/history';
import type { RollCall } from '../domain/models';
import { isRollCallActive, isRollCallSent } from '../domain/rollCalls';
import { MINUTE_MS } from '../domain/time';
import type { HttpClient } from './httpClient';
import { useHttpClient } from './HttpClientContext';
import { CURSOR_PAGINATION, flattenPages, type Page } from './pagination';
import { MEMORY_ONLY } from './queryClient';
import { QUERY_KEYS } from './queryKeys';

const RECENT_ROLL_CALL_COUNT = 2;
/** A refetch loads every page again. Change events and verdicts still cause one at once. */
const HISTORY_STALE_TIME_MS = 5 * MINUTE_MS;

interface ListParameters {
  to?: string | null;
  cursor?: string | null;
  limit?: number;
}

async function listRollCalls(
  httpClient: HttpClient,
  params: ListParameters,
  signal: AbortSignal,
): Promise<Page<RollCall>> {
  return (
    await httpClient.get<Page<RollCall>>('/rollcalls', { params, signal })
  ).data;
}

export function useRecentRollCallsQuery(): UseQueryResult<RollCall[]> {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: QUERY_KEYS.recentRollCalls,
    queryFn: async ({ signal }) =>
      (
        await listRollCalls(
          httpClient,
          { limit: RECENT_ROLL_CALL_COUNT },
          signal,
        )
      ).items,
  });
}

export function cacheRecentRollCall(
  queryClient: QueryClient,
  rollCall: RollCall,
): void {
  queryClient.setQueryData<RollCall[]>(
    QUERY_KEYS.recentRollCalls,
    (rollCalls = []) =>
      [rollCall, ...rollCalls.filter(({ id }) => id !== rollCall.id)]
        .filter(isRollCallSent)
        .sort(
          (first, second) =>
            Date.parse(second.queuedAt) - Date.parse(first.queuedAt),
        )
        .slice(0, RECENT_ROLL_CALL_COUNT),
  );
}

interface HistoryOptions {
  /** The newest month to list, as YYYY-MM. Null starts at the latest record. */
  month: string | null;
  /** While false, changes do not refetch the loaded pages. */
  isVisible: boolean;
}

export function useHistoryQuery({
  month,
  isVisible,
}: HistoryOptions): UseInfiniteQueryResult<RollCall[]> {
  const httpClient = useHttpClient();
  const to = month && getLastDateOfMonth(month);
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.history, month],
    queryFn: ({ pageParam: cursor, signal }) =>
      listRollCalls(httpClient, { to, cursor }, signal),
    ...CURSOR_PAGINATION,
    ...(month !== null && MEMORY_ONLY),
    select: flattenPages,
    staleTime: HISTORY_STALE_TIME_MS,
    subscribed: isVisible,
  });
}

/** Keeps History's first page cached, so it opens offline even if the tab was never visited. */
export function useHistoryPrefetch(): void {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  const recentRollCalls = useRecentRollCallsQuery().data;

  useEffect(() => {
    // During a call, the bandwidth is left to the video.
    if (!recentRollCalls || recentRollCalls.some(isRollCallActive)) return;

    const [latestRollCall] = recentRollCalls;
    const queryKey = [...QUERY_KEYS.history, null];
    const query = queryClient
      .getQueryCache()
      .find<InfiniteData<Page<RollCall>>>({ queryKey });
    const firstPage = query?.state.data?.pages[0];
    const cachedRollCall = firstPage?.items[0];
    const isCurrent =
      firstPage &&
      cachedRollCall?.id === latestRollCall?.id &&
      cachedRollCall?.status === latestRollCall?.status;
    if (isCurrent || query?.isActive()) return;

    queryClient
      .infiniteQuery({
        queryKey,
        queryFn: ({ pageParam: cursor, signal }) =>
          listRollCalls(httpClient, { cursor }, signal),
        ...CURSOR_PAGINATION,
        pages: 1,
        staleTime: 0,
      })
      .catch(() => {
        // The History screen repeats the request and shows its error.
      });
  }, [httpClient, queryClient, recentRollCalls]);
}

export function findListedRollCall(
  queryClient: QueryClient,
  rollCallId: string,
): RollCall | undefined {
  const recentRollCalls =
    queryClient.getQueryData<RollCall[]>(QUERY_KEYS.recentRollCalls) ?? [];
  const historyRollCalls = queryClient
    .getQueriesData<InfiniteData<Page<RollCall>>>({
      queryKey: QUERY_KEYS.history,
    })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
  return [...recentRollCalls, ...historyRollCalls].find(
    ({ id }) => id === rollCallId,
  );
}
