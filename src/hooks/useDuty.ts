import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDriverQuery } from '../api/driver';
import { useDriverRequestsQuery } from '../api/driverRequests';
import { useCurrentTripQuery } from '../api/trips';
import { useVehiclesQuery } from '../api/vehicles';
import { createDuty, type Duty } from '../domain/duty';
import { useNow } from './useNow';

interface DutyResult {
  /** Null until the first responses after sign-in have arrived. */
  duty: Duty | null;
  queries: QueryObserverBaseResult[];
}

export function useDuty(): DutyResult {
  const driverQuery = useDriverQuery();
  const currentTripQuery = useCurrentTripQuery();
  const vehiclesQuery = useVehiclesQuery();
  const driverRequestsQuery = useDriverRequestsQuery();
  const nowMs = useNow();

  const driver = driverQuery.data;
  const currentTrip = currentTripQuery.data;
  const vehicles = vehiclesQuery.data;
  const driverRequests = driverRequestsQuery.data;

  const duty = useMemo(() => {
    if (!driver || !currentTrip || !vehicles || !driverRequests) return null;
    return createDuty(currentTrip, { driver, vehicles, driverRequests, nowMs });
  }, [driver, currentTrip, vehicles, driverRequests, nowMs]);

  return {
    duty,
    queries: [
      driverQuery,
      currentTripQuery,
      vehiclesQuery,
      driverRequestsQuery,
    ],
  };
}
