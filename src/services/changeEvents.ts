import { onlineManager, type QueryKey } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import { invalidateQueryKeys } from '../api/queryClient';
import { QUERY_KEYS } from '../api/queryKeys';
import type { Unsubscribe } from '../device/DeviceAdapters';
import type { RollCall } from '../domain/models';
import { isRollCallActive } from '../domain/rollCalls';
import type { ServiceDependencies } from './ServiceDependencies';

interface ChangeEvent {
  resource: 'rollCall' | 'trip' | 'driverRequest';
  id: string;
}

const CHANGED_QUERY_KEYS: Record<
  ChangeEvent['resource'],
  QueryKey[] | undefined
> = {
  rollCall: [
    QUERY_KEYS.rollCall,
    QUERY_KEYS.currentTrip,
    QUERY_KEYS.rollCallLists,
  ],
  trip: [
    QUERY_KEYS.currentTrip,
    QUERY_KEYS.dailyDistances,
    QUERY_KEYS.vehicles,
  ],
  driverRequest: [QUERY_KEYS.driverRequests],
};

const IN_CALL_QUERY_KEYS = {
  ...CHANGED_QUERY_KEYS,
  rollCall: [QUERY_KEYS.rollCall],
  trip: [],
};

/** The queries that a driver waits on, and whose events may have been missed while disconnected. */
const RECONNECT_QUERY_KEYS = [
  QUERY_KEYS.rollCall,
  QUERY_KEYS.currentTrip,
  QUERY_KEYS.driverRequests,
];

/** Refetches what the server reports as changed. Polling delivers the same changes, only later. */
export function startChangeEvents({
  device,
  store,
  queryClient,
}: ServiceDependencies): Unsubscribe {
  let socket: Socket | null = null;
  let socketToken: string | null = null;

  function isCallActive(): boolean {
    const rollCall = queryClient.getQueryData<RollCall>([
      ...QUERY_KEYS.rollCall,
      store.getState().call.rollCallId,
    ]);
    return rollCall !== undefined && isRollCallActive(rollCall);
  }

  function handleChange({ resource }: ChangeEvent): void {
    // The video needs the bandwidth, and the end of the call refetches the trip and the lists.
    const queryKeys = isCallActive() ? IN_CALL_QUERY_KEYS : CHANGED_QUERY_KEYS;
    invalidateQueryKeys(queryClient, queryKeys[resource] ?? []);
  }

  function openSocket(token: string): Socket {
    return io(`${device.config.apiUrl}/events`, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
    })
      .on('changed', handleChange)
      .on('connect', () =>
        invalidateQueryKeys(queryClient, RECONNECT_QUERY_KEYS),
      )
      .on('disconnect', reason => {
        // The server closes a revoked account's socket. The request's 401 then signs the driver out.
        if (reason === 'io server disconnect') {
          invalidateQueryKeys(queryClient, [QUERY_KEYS.driver]);
        }
      });
  }

  function updateSocket(): void {
    const token = onlineManager.isOnline() ? store.getState().auth.token : null;
    if (token === socketToken) return;
    socket?.disconnect();
    socket = token === null ? null : openSocket(token);
    socketToken = token;
  }

  const unsubscribeFromStore = store.subscribe(updateSocket);
  const unsubscribeFromOnlineState = onlineManager.subscribe(updateSocket);
  updateSocket();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromOnlineState();
    socket?.disconnect();
  };
}
