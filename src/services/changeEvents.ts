import { onlineManager, type QueryKey } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import { QUERY_KEYS } from '../api/queryKeys';
import type { Unsubscribe } from '../device/DeviceAdapters';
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

  function invalidateQueries(queryKeys: QueryKey[] = []): void {
    for (const queryKey of queryKeys)
      void queryClient.invalidateQueries({ queryKey });
  }

  function openSocket(token: string): Socket {
    return io(`${device.config.apiUrl}/events`, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
    })
      .on('changed', (event: ChangeEvent) =>
        invalidateQueries(CHANGED_QUERY_KEYS[event.resource]),
      )
      .on('connect', () => invalidateQueries(RECONNECT_QUERY_KEYS))
      .on('disconnect', reason => {
        // The server closes a revoked account's socket. The request's 401 then signs the driver out.
        if (reason === 'io server disconnect')
          invalidateQueries([QUERY_KEYS.driver]);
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
