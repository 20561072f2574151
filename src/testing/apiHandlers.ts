import { getResponse, http, HttpResponse } from 'msw';

import type {
  CurrentTrip,
  DriverRequest,
  DriverUpdate,
  RollCall,
} from '../domain/models';
import { API_URL, buildDriverRequest, buildRollCall, TODAY } from './factories';
import { createHandler, overrideRoute, type Route, server } from './fakeServer';

const DEFAULT_PAGE_SIZE = 50;

function findRollCall(id: unknown): RollCall | undefined {
  return server.rollCalls.find(rollCall => rollCall.id === id);
}

function getCurrentTrip(): CurrentTrip {
  const { trip, rollCalls } = server;
  return {
    date: TODAY,
    dutyStatus:
      trip && trip.status !== 'planned' ? trip.status : 'not_departed',
    trip,
    lastTrip: trip?.status === 'returned' ? trip : null,
    activeRollCall:
      rollCalls.find(
        ({ status }) => status === 'queued' || status === 'in_session',
      ) ?? null,
    recentWaypoints: [],
  };
}

function listRollCalls(query: URLSearchParams) {
  const lastDate = query.get('to') ?? TODAY;
  const startIndex = Number(query.get('cursor'));
  const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  const rollCalls = server.rollCalls.filter(
    ({ date }) => date !== null && date <= lastDate,
  );
  return {
    items: rollCalls.slice(startIndex, endIndex).map(rollCall => ({
      ...rollCall,
      queuePosition: null,
      videoSession: null,
    })),
    nextCursor: endIndex < rollCalls.length ? String(endIndex) : null,
  };
}

function saveDraft(entries: Partial<RollCall>): RollCall {
  if (!findRollCall(entries.id)) {
    server.rollCalls.unshift({
      ...buildRollCall(),
      status: 'draft',
      date: null,
      queuedAt: null,
      photoKey: null,
      ...entries,
    });
  }
  return Object.assign(findRollCall(entries.id)!, { requestId: null }, entries);
}

const SIGN_IN_HANDLERS = [
  createHandler('POST /auth/company-code', () => {
    const { code, name } = server.driver.company;
    return HttpResponse.json({ code, name });
  }),
  createHandler('POST /auth/email-code', () =>
    HttpResponse.json({ resendAfterSeconds: 30 }),
  ),
  createHandler('POST /auth/verify', () => {
    server.token = `token-${Date.now()}`;
    return HttpResponse.json({ token: server.token, driver: server.driver });
  }),
];

const AUTHENTICATION_HANDLER = http.all(`${API_URL}/*`, ({ request }) => {
  if (request.headers.get('Authorization') === `Bearer ${server.token}`) return;
  return HttpResponse.json(
    { code: 'unauthorized', message: 'Sign in again.' },
    { status: 401 },
  );
});

const DRIVER_HANDLERS = [
  createHandler('POST /auth/sign-out', () => {
    server.token = null;
    return new HttpResponse(null, { status: 204 });
  }),
  createHandler('GET /me', () => HttpResponse.json(server.driver)),
  createHandler('PUT /me', async ({ request }) => {
    server.driver = {
      ...server.driver,
      ...((await request.json()) as DriverUpdate),
    };
    return HttpResponse.json(server.driver);
  }),
  createHandler('GET /vehicles', () =>
    HttpResponse.json({ items: server.vehicles }),
  ),
  createHandler('GET /trips/current', () =>
    HttpResponse.json(getCurrentTrip()),
  ),
  createHandler('GET /trips/daily-distances', () =>
    HttpResponse.json({ items: server.dailyDistances }),
  ),
  createHandler('GET /requests', () =>
    HttpResponse.json({ items: server.driverRequests, nextCursor: null }),
  ),
  createHandler('POST /requests', async ({ request }) => {
    const driverRequest = buildDriverRequest({
      kind: null,
      ...((await request.json()) as Partial<DriverRequest>),
    });
    if (!server.driverRequests.some(({ id }) => id === driverRequest.id)) {
      server.driverRequests.unshift(driverRequest);
    }
    return HttpResponse.json(driverRequest);
  }),
];

const ROLL_CALL_HANDLERS = [
  createHandler('GET /rollcalls', ({ request }) =>
    HttpResponse.json(listRollCalls(new URL(request.url).searchParams)),
  ),
  createHandler('GET /rollcalls/:id', ({ params }) => {
    const rollCall = findRollCall(params.id);
    return rollCall
      ? HttpResponse.json(rollCall)
      : HttpResponse.json(
          { code: 'not_found', message: 'Not found.' },
          { status: 404 },
        );
  }),
  createHandler('POST /rollcalls', async ({ request }) =>
    HttpResponse.json(saveDraft((await request.json()) as Partial<RollCall>)),
  ),
  // The key is the uploaded file's name, so a test can tell which photo the server has.
  createHandler('POST /rollcalls/:id/photo', async ({ params, request }) => {
    const photoKey = /filename="(.+?)"/.exec(await request.text())![1]!;
    findRollCall(params.id)!.photoKey = photoKey;
    return HttpResponse.json({ photoKey });
  }),
  createHandler('POST /rollcalls/:id/queue', ({ params }) => {
    const rollCall = findRollCall(params.id)!;
    if (!rollCall.photoKey) {
      return HttpResponse.json(
        { code: 'photo_required', message: 'Add a photo.' },
        { status: 409 },
      );
    }
    if (rollCall.status === 'draft') {
      Object.assign(rollCall, {
        status: 'queued',
        date: TODAY,
        queuedAt: new Date().toISOString(),
      });
    }
    return HttpResponse.json(rollCall);
  }),
  createHandler('POST /rollcalls/:id/cancel', ({ params }) =>
    HttpResponse.json(
      Object.assign(findRollCall(params.id)!, {
        status: 'cancelled',
        cancelReason: 'driver',
      }),
    ),
  ),
];

/** The driver API's successful responses. The server's own tests cover its rules. */
export const API_HANDLERS = [
  createHandler('GET /health', () => HttpResponse.json({ status: 'ok' })),
  ...SIGN_IN_HANDLERS,
  AUTHENTICATION_HANDLER,
  ...DRIVER_HANDLERS,
  ...ROLL_CALL_HANDLERS,
];

/** The server applies the next request to `route`, then becomes unreachable before it responds. */
export function dropResponse(route: Route): void {
  let isDropped = false;
  overrideRoute(route, async ({ request }) => {
    if (isDropped) return;
    isDropped = true;
    await getResponse(API_HANDLERS, request);
    server.isReachable = false;
    return HttpResponse.error();
  });
}
