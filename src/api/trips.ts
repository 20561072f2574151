import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getRetentionStartDate } from '../domain/history';
import type { Company, CurrentTrip, DailyDistance } from '../domain/models';
import { getCompanyDate, MINUTE_MS } from '../domain/time';
import { useHttpClient } from './HttpClientContext';
import type { List } from './pagination';
import { QUERY_KEYS } from './queryKeys';

/** The active roll call is reduced to its ID, so its video token is not written to storage. */
export type CachedCurrentTrip = Omit<CurrentTrip, 'activeRollCall'> & {
  activeRollCallId: string | null;
};

export function useCurrentTripQuery(): UseQueryResult<CachedCurrentTrip> {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: QUERY_KEYS.currentTrip,
    queryFn: async ({ signal }) => {
      const response = await httpClient.get<CurrentTrip>('/trips/current', {
        signal,
      });
      const { activeRollCall, ...currentTrip } = response.data;
      return { ...currentTrip, activeRollCallId: activeRollCall?.id ?? null };
    },
    refetchInterval: MINUTE_MS,
  });
}

export function useDailyDistancesQuery(
  company: Company,
): UseQueryResult<DailyDistance[]> {
  const httpClient = useHttpClient();
  return useQuery({
    // The date range is not in the key, so yesterday's response remains available offline.
    queryKey: QUERY_KEYS.dailyDistances,
    queryFn: async ({ signal }) => {
      const today = getCompanyDate(company, Date.now());
      const params = {
        from: getRetentionStartDate(today, company.retentionDays),
        to: today,
      };
      return (
        await httpClient.get<List<DailyDistance>>('/trips/daily-distances', {
          params,
          signal,
        })
      ).data.items;
    },
  });
}
