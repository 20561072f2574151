import {
  http,
  HttpResponse,
  type HttpResponseResolver,
  matchRequestUrl,
  type RequestHandler,
} from 'msw';

import type { ApiErrorBody } from '../api/errors';
import type {
  DailyDistance,
  DriverRequest,
  RollCall,
  Trip,
} from '../domain/models';
import { API_URL, buildDriver, buildVehicle } from './factories';
import type { FakeWebSocket } from './FakeWebSocket';

/** A method and a path pattern, such as "POST /rollcalls/:id/photo". */
export type Route = `${'GET' | 'POST' | 'PUT'} /${string}`;

function createServerState() {
  return {
    isReachable: true,
    /** The server's time minus the phone's. */
    clockOffsetMs: 0,
    /** False by default, so that a test passes by polling alone. */
    acceptsSockets: false,
    /** The only valid bearer token. */
    token: 'token-1' as string | null,
    driver: buildDriver(),
    vehicles: [buildVehicle()],
    trip: null as Trip | null,
    /** Newest first, drafts included. */
    rollCalls: [] as RollCall[],
    driverRequests: [] as DriverRequest[],
    dailyDistances: [] as DailyDistance[],
    overrideHandlers: [] as RequestHandler[],
    requestLog: [] as { request: Request; receivedAtMs: number }[],
    sockets: new Set<FakeWebSocket>(),
  };
}

/** The state behind API_HANDLERS. Tests read and assign its fields. */
export const server = createServerState();

export function resetServer(): void {
  Object.assign(server, createServerState());
}

function parseRoute(route: Route) {
  const [method, path] = route.split(' ');
  return {
    method: method!.toLowerCase() as 'get' | 'post' | 'put',
    url: API_URL + path,
  };
}

export function createHandler(
  route: Route,
  resolver: HttpResponseResolver,
): RequestHandler {
  const { method, url } = parseRoute(route);
  return http[method](url, resolver);
}

/** If `resolver` returns nothing, the request continues to the route's default handler. */
export function overrideRoute(
  route: Route,
  resolver: HttpResponseResolver,
): void {
  server.overrideHandlers.unshift(createHandler(route, resolver));
}

export function restoreRoutes(): void {
  server.overrideHandlers = [];
}

/** Without `body`, the response is a proxy's error page. */
export function failRoute(
  route: Route,
  status: number,
  body?: ApiErrorBody,
): void {
  overrideRoute(route, () =>
    body
      ? HttpResponse.json(body, { status })
      : HttpResponse.html('<h1>Error</h1>', { status }),
  );
}

/** Leaves requests to `route` unanswered until the returned function is called. */
export function suspendRoute(route: Route): () => void {
  let resumeRoute = () => {};
  const resumption = new Promise<void>(resolve => {
    resumeRoute = resolve;
  });
  overrideRoute(route, () => resumption);
  return resumeRoute;
}

export function listRequests(route: Route) {
  const { method, url } = parseRoute(route);
  return server.requestLog.filter(
    ({ request }) =>
      request.method.toLowerCase() === method &&
      matchRequestUrl(new URL(request.url), url).matches,
  );
}

export function countRequests(route: Route): number {
  return listRequests(route).length;
}

export function getLatestRollCall(): RollCall | undefined {
  return server.rollCalls[0];
}

export function updateLatestRollCall(changes: Partial<RollCall>): void {
  server.rollCalls[0] = { ...server.rollCalls[0]!, ...changes };
}

export function publishChange(
  resource: 'rollCall' | 'trip' | 'driverRequest',
  id: string,
): void {
  server.sockets.forEach(socket =>
    socket.receiveEvent('changed', { resource, id }),
  );
}
