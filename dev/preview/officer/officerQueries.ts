import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { OfficerClient } from '../../OfficerClient';
import { API_PROXY_PATH, fetchDevResource } from '../shared/devApi';
import { queryClient } from '../shared/queryClient';

/** A record with the client of its company's officer. */
export type WithOfficer<Item> = Item & { officer: OfficerClient };

/** Polls `listItems` for every company and concatenates the results. */
export function useOfficerListQuery<Item>(
  listName: string,
  listItems: (officer: OfficerClient) => Promise<Item[]>,
): UseQueryResult<WithOfficer<Item>[]> {
  async function listCompanyItems(token: string): Promise<WithOfficer<Item>[]> {
    const officer = new OfficerClient(API_PROXY_PATH, token);
    return (await listItems(officer)).map(item => ({ ...item, officer }));
  }

  return useQuery({
    queryKey: ['officer', listName],
    refetchIntervalInBackground: true,
    async queryFn() {
      const tokens = await queryClient.ensureQueryData({
        queryKey: ['officerTokens'],
        queryFn: () => fetchDevResource('officerTokens'),
      });
      return (await Promise.all(tokens.map(listCompanyItems))).flat();
    },
  });
}
