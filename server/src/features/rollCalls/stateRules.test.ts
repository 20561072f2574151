import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();

/** The state rules for one driver, independent of the implementation. */
interface Model {
  /** Oldest first. */
  rollCalls: {
    id: string;
    kind: string;
    status: string;
    remainingSeconds: number;
  }[];
  tripId: string | null;
  isOnDuty: boolean;
  returnedTripCount: number;
  hasPendingReturnChange: boolean;
}

type Action = (model: Model, scenario: Scenario) => Promise<void> | void;

const isActive = ({ status }: { status: string }) =>
  ['queued', 'in_session'].includes(status);

function expectOutcome(response: { status: number }, isAllowed: boolean) {
  expect(response.status).toBe(isAllowed ? 200 : 409);
}

async function sendRollCall(model: Model, scenario: Scenario, kind: string) {
  if (kind === 'return' && !model.tripId) return;
  const id = randomUUID();
  const draftResponse = await scenario.saveDraft({
    id,
    kind,
    tripId: model.tripId,
    endOdometerKm: 12_150,
  });
  const matchesDutyStatus = model.isOnDuty === (kind === 'return');
  expectOutcome(draftResponse, matchesDutyStatus);
  if (!matchesDutyStatus) return;

  model.tripId = draftResponse.body.tripId;
  await scenario.uploadPhoto(id);
  const isAllowed = !model.rollCalls.some(isActive);
  expectOutcome(await scenario.queueRollCall(id), isAllowed);
  if (isAllowed)
    model.rollCalls.push({ id, kind, status: 'queued', remainingSeconds: 600 });
}

async function cancelRollCall(model: Model, scenario: Scenario) {
  const rollCall = model.rollCalls.at(-1);
  if (!rollCall) return;
  if (rollCall.status === 'queued') rollCall.status = 'cancelled';
  expectOutcome(
    await scenario.cancelRollCall(rollCall.id),
    rollCall.status === 'cancelled',
  );
}

async function joinRollCall(model: Model, scenario: Scenario) {
  const rollCall = model.rollCalls.at(-1);
  if (!rollCall) return;
  if (rollCall.status === 'queued')
    Object.assign(rollCall, { status: 'in_session', remainingSeconds: 900 });
  expectOutcome(
    await scenario.joinRollCall(rollCall.id),
    rollCall.status === 'in_session',
  );
}

async function recordVerdict(
  model: Model,
  scenario: Scenario,
  verdict: string,
) {
  const rollCall = model.rollCalls.at(-1);
  if (!rollCall) return;
  if (rollCall.status === 'in_session') {
    rollCall.status = verdict;
    if (verdict === 'approved') {
      model.isOnDuty = rollCall.kind === 'departure';
      model.hasPendingReturnChange = false;
      if (rollCall.kind === 'return') model.returnedTripCount++;
    }
  }
  expectOutcome(
    await scenario.recordVerdict(rollCall.id, { verdict }),
    rollCall.status === verdict,
  );
}

async function requestReturnChange(model: Model, scenario: Scenario) {
  const response = await scenario.submitRequest({
    type: 'return_change',
    requestedTime: app.clock.getInstant(24 * 60),
  });
  expectOutcome(response, model.isOnDuty && !model.hasPendingReturnChange);
  model.hasPendingReturnChange = model.isOnDuty;
}

function advanceTime(model: Model, secondCount: number) {
  app.clock.advanceSeconds(secondCount);
  for (const rollCall of model.rollCalls.filter(isActive)) {
    rollCall.remainingSeconds -= secondCount;
    if (rollCall.remainingSeconds <= 0) rollCall.status = 'cancelled';
  }
}

const ACTIONS: Record<string, Action> = {
  sendDeparture: (model, scenario) =>
    sendRollCall(model, scenario, 'departure'),
  sendReturn: (model, scenario) => sendRollCall(model, scenario, 'return'),
  cancelRollCall,
  joinRollCall,
  recordApproval: (model, scenario) =>
    recordVerdict(model, scenario, 'approved'),
  recordRejection: (model, scenario) =>
    recordVerdict(model, scenario, 'rejected'),
  recordRedo: (model, scenario) => recordVerdict(model, scenario, 'redo'),
  requestReturnChange,
  advanceTime: model => advanceTime(model, 8 * 60),
  // Single steps alone would rarely reach the on-duty and returned states.
  async changeDutyStatus(model, scenario) {
    await sendRollCall(
      model,
      scenario,
      model.isOnDuty ? 'return' : 'departure',
    );
    await joinRollCall(model, scenario);
    await recordVerdict(model, scenario, 'approved');
  },
};

async function expectServerToMatch(model: Model, scenario: Scenario) {
  const distances = await scenario.driver.api.get<{
    items: { distanceKm: number }[];
  }>('/trips/daily-distances');
  const requests = await scenario.listRequests();

  expect((await scenario.listRollCalls()).reverse()).toMatchObject(
    model.rollCalls.map(({ id, status }) => ({ id, status })),
  );
  expect((await scenario.getCurrentTrip()).dutyStatus === 'on_duty').toBe(
    model.isOnDuty,
  );
  expect(requests.some(request => request.status === 'pending')).toBe(
    model.hasPendingReturnChange,
  );
  expect(
    distances.body.items.reduce((sum, item) => sum + item.distanceKm, 0),
  ).toBe(model.returnedTripCount * 150);
}

it(
  'follows the state rules for random action sequences',
  { timeout: 120_000 },
  async () => {
    const actionSequences = fc.array(
      fc.constantFrom(...Object.entries(ACTIONS)),
      { minLength: 20, maxLength: 30 },
    );

    await fc.assert(
      fc.asyncProperty(actionSequences, async actions => {
        const scenario = await createScenario(app);
        const model: Model = {
          rollCalls: [],
          tripId: null,
          isOnDuty: false,
          returnedTripCount: 0,
          hasPendingReturnChange: false,
        };
        for (const [, runAction] of actions) {
          await runAction(model, scenario);
          advanceTime(model, 1);
        }
        await expectServerToMatch(model, scenario);
      }),
      { seed: 20_270_402, numRuns: 10 },
    );
  },
);
