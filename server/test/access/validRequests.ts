import { randomUUID } from 'node:crypto';
import { getSuccessBody, type ApiClient } from '../apiClient.js';
import { createJpeg } from '../factories.js';
import type { TestClock } from '../fakeClock.js';
import type { FakeMailer } from '../fakeMailer.js';
import { createScenario, type Scenario } from '../scenario.js';
import type { TestApp } from '../testApp.js';
import type { Operation, RequestInput } from './operations.js';

export interface ValidRequest extends RequestInput {
  body?: Record<string, unknown>;
  /** For a read without path parameters: an ID that only its owner's response contains. */
  listedId?: string | null;
}

export interface RequestContext {
  api: ApiClient;
  clock: TestClock;
  mailer: Pick<FakeMailer, 'getSignInCode'>;
}

type RequestFactory = (
  scenario: Scenario,
  app: RequestContext,
) => ValidRequest | Promise<ValidRequest>;

export const HEALTH_NOTE = 'Took migraine medicine';

const selectRecord = ({ id }: { id: string }) => ({ params: { id } });
const submitRequest = async (scenario: Scenario) =>
  getSuccessBody(await scenario.submitRequest());

const selectQueuedRollCall: RequestFactory = async scenario =>
  selectRecord(await scenario.createQueuedRollCall());
const selectPhoto: RequestFactory = async scenario => ({
  params: { photoKey: (await scenario.createQueuedRollCall()).photoKey },
});
const listRollCall: RequestFactory = async scenario => ({
  listedId: (await scenario.createQueuedRollCall()).id,
});
const listTrip: RequestFactory = async scenario => ({
  listedId: (await scenario.startTrip()).tripId,
});
const listRequest: RequestFactory = async scenario => ({
  listedId: (await submitRequest(scenario)).id,
});

function createIdentity(scenario: Scenario, role: 'driver' | 'officer') {
  return { companyCode: scenario.company.code, email: scenario[role].email };
}

async function createCredentials(
  app: RequestContext,
  path: string,
  identity: { email: string },
) {
  getSuccessBody(await app.api.post(path, identity));
  return {
    body: { ...identity, signInCode: app.mailer.getSignInCode(identity.email) },
  };
}

/** For each operationId, a request that succeeds for the scenario's own accounts. */
const REQUEST_FACTORIES: Record<string, RequestFactory> = {
  getHealth: () => ({}),
  checkCompanyCode: ({ company }) => ({ body: { companyCode: company.code } }),
  sendSignInCode: scenario => ({ body: createIdentity(scenario, 'driver') }),
  sendOfficerSignInCode: scenario => ({
    body: createIdentity(scenario, 'officer'),
  }),
  verifySignInCode: (scenario, app) =>
    createCredentials(
      app,
      '/auth/email-code',
      createIdentity(scenario, 'driver'),
    ),
  verifyOfficerSignInCode: (scenario, app) =>
    createCredentials(
      app,
      '/officer/auth/email-code',
      createIdentity(scenario, 'officer'),
    ),
  signOut: () => ({}),
  signOutOfficer: () => ({}),

  getDriver: ({ driver }) => ({ listedId: driver.id }),
  updateDriver: ({ driver }) => ({
    listedId: driver.id,
    body: { defaultVehicleId: null, defaultWaypoints: ['本社'], locale: 'en' },
  }),
  listVehicles: ({ vehicle }) => ({ listedId: vehicle.id }),

  saveRollCallDraft: ({ vehicle }, { clock }) => ({
    body: {
      id: randomUUID(),
      kind: 'departure',
      readingMgL: 0,
      health: { ill: true, fatigued: true, slept: false },
      note: HEALTH_NOTE,
      requestId: null,
      vehicleId: vehicle.id,
      departedAt: clock.getInstant(5),
      expectedReturnAt: clock.getInstant(60),
      waypoints: ['本社'],
      startOdometerKm: 100,
    },
  }),
  uploadPhoto: async (scenario, { clock }) => ({
    ...selectRecord(
      getSuccessBody(await scenario.saveDraft({ note: HEALTH_NOTE })),
    ),
    form: {
      photo: await createJpeg(),
      photoSource: 'camera',
      capturedAt: clock.getInstant(),
    },
  }),
  queueRollCall: async scenario =>
    selectRecord(
      await scenario.createDraftWithPhoto({
        note: HEALTH_NOTE,
        readingMgL: 0.2,
      }),
    ),
  getRollCall: selectQueuedRollCall,
  cancelRollCall: selectQueuedRollCall,
  getCompanyRollCall: selectQueuedRollCall,
  joinRollCall: selectQueuedRollCall,
  recordVerdict: async scenario => ({
    ...selectRecord(await scenario.createJoinedRollCall()),
    body: {
      verdict: 'approved',
      alcoholDetected: false,
      verificationMethod: 'phone',
      comment: HEALTH_NOTE,
    },
  }),
  confirmRollCall: async scenario =>
    selectRecord(await scenario.createDecidedRollCall()),
  getPhoto: selectPhoto,
  getCompanyPhoto: selectPhoto,
  listRollCalls: listRollCall,
  listQueuedRollCalls: listRollCall,
  listCompanyRollCalls: listRollCall,
  exportRollCalls: listRollCall,

  getCurrentTrip: listTrip,
  listCompanyTrips: listTrip,
  exportTrips: listTrip,
  listDailyDistances: async scenario => ({
    listedId: (await scenario.createDecidedRollCall(await scenario.startTrip()))
      .date,
  }),
  correctTrip: async (scenario, { clock }) => ({
    params: {
      id: (await scenario.createDecidedRollCall(await scenario.startTrip()))
        .tripId,
    },
    body: {
      reason: 'Typo',
      departedAt: clock.getInstant(-60),
      expectedReturnAt: clock.getInstant(),
      returnedAt: clock.getInstant(),
      startOdometerKm: 100,
      endOdometerKm: 200,
    },
  }),
  closeTrip: async (scenario, { clock }) => ({
    params: { id: (await scenario.startTrip()).tripId },
    body: {
      reason: HEALTH_NOTE,
      returnedAt: clock.getInstant(),
      endOdometerKm: 12_100,
    },
  }),

  submitRequest: (_scenario, { clock }) => ({
    body: {
      id: randomUUID(),
      type: 'out_of_hours',
      kind: 'other',
      requestedTime: clock.getInstant(60),
      reason: HEALTH_NOTE,
    },
  }),
  withdrawRequest: async scenario =>
    selectRecord(await submitRequest(scenario)),
  respondToRequest: async scenario => ({
    ...selectRecord(await submitRequest(scenario)),
    body: { status: 'accepted', response: 'OK' },
  }),
  listRequests: listRequest,
  listCompanyRequests: listRequest,
};

/** Puts the scenario in the state that the operation requires. */
export async function createValidRequest(
  app: RequestContext,
  scenario: Scenario,
  { operationId }: Operation,
) {
  const createRequest = REQUEST_FACTORIES[operationId];
  if (!createRequest)
    throw new Error(`Add operationId=${operationId} to REQUEST_FACTORIES`);
  return createRequest(scenario, app);
}

/** Creates a company in the state that the operation requires. */
export async function prepareOperation(app: TestApp, operation: Operation) {
  const scenario = await createScenario(app);
  return {
    scenario,
    request: await createValidRequest(app, scenario, operation),
  };
}
