import type { QueryClient } from '@tanstack/react-query';

import { applyApprovedOdometer, getApprovalChanges } from '../domain/approval';
import type { Driver, RollCall, Vehicle } from '../domain/models';
import { cacheRequestCompletion } from './driverRequests';
import { invalidateQueryKeys } from './queryClient';
import { QUERY_KEYS } from './queryKeys';
import { cacheRecentRollCall } from './rollCallLists';
import type { CachedCurrentTrip } from './trips';

const AFFECTED_QUERY_KEYS = [
  QUERY_KEYS.currentTrip,
  QUERY_KEYS.dailyDistances,
  QUERY_KEYS.driverRequests,
  QUERY_KEYS.rollCallLists,
  QUERY_KEYS.vehicles,
];

function cacheApprovedTrip(queryClient: QueryClient, rollCall: RollCall): void {
  const driver = queryClient.getQueryData<Driver>(QUERY_KEYS.driver);
  const currentTrip = queryClient.getQueryData<CachedCurrentTrip>(
    QUERY_KEYS.currentTrip,
  );
  const changes =
    driver && currentTrip && getApprovalChanges(currentTrip, rollCall, driver);
  if (!changes) return;

  queryClient.setQueryData<CachedCurrentTrip>(QUERY_KEYS.currentTrip, {
    ...currentTrip,
    ...changes,
  });
  queryClient.setQueryData<Vehicle[]>(
    QUERY_KEYS.vehicles,
    vehicles => vehicles && applyApprovedOdometer(vehicles, rollCall),
  );
}

/**
 * Writes the effects of an ended roll call to the cache, then refetches them. The verdict may be the
 * last response that arrives before the signal is lost.
 */
export function applyRollCallResult(
  queryClient: QueryClient,
  rollCall: RollCall,
): void {
  cacheRecentRollCall(queryClient, rollCall);
  if (rollCall.status === 'approved') {
    cacheApprovedTrip(queryClient, rollCall);
    cacheRequestCompletion(queryClient, rollCall);
  }
  invalidateQueryKeys(queryClient, AFFECTED_QUERY_KEYS);
}
