import { beforeEach, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

/** Returns the entries of an out-of-hours roll call, with the clock at the agreed time. */
async function openRequest(kind = 'other', status = 'accepted') {
  const { id, requestedTime } = (await scenario.submitRequest({ kind })).body;
  await scenario.respondToRequest(id, { status });
  app.clock.setTime(requestedTime);
  return { kind: 'out_of_hours', requestId: id };
}

it.each([
  [-1, 409],
  [0, 200],
  [7_199_999, 200],
  [7_200_000, 409],
])(
  'answers queueing %i ms after the agreed time with status=%i',
  async (offsetMs, status) => {
    const entries = await openRequest();

    app.clock.advanceMilliseconds(offsetMs);

    expect(await scenario.sendRollCall(entries)).toMatchObject({ status });
  },
);

it('requires a request for an out_of_hours roll call', async () => {
  expect(
    (await scenario.saveDraft({ kind: 'out_of_hours' })).body.fieldErrors,
  ).toHaveProperty('requestId');
});

it('refuses a declined request', async () => {
  expect(
    (await scenario.sendRollCall(await openRequest('other', 'declined'))).body
      .code,
  ).toBe('request_not_open');
});

it('refuses a request of another kind', async () => {
  expect(
    (await scenario.sendRollCall(await openRequest('departure'))).body.code,
  ).toBe('request_not_open');
});

it('stays open after a redo', async () => {
  const entries = await openRequest();
  await scenario.createDecidedRollCall(entries, { verdict: 'redo' });

  expect(await scenario.sendRollCall(entries)).toMatchObject({ status: 200 });
});

it('closes after an approval', async () => {
  const entries = await openRequest();
  await scenario.createDecidedRollCall(entries);

  expect((await scenario.sendRollCall(entries)).body.code).toBe(
    'request_not_open',
  );
});

it('starts no trip for kind=other', async () => {
  await scenario.createDecidedRollCall(await openRequest());

  expect(await scenario.getCurrentTrip()).toMatchObject({
    dutyStatus: 'not_departed',
  });
});

it('links kind=other to the on-duty trip without ending it', async () => {
  await scenario.startTrip();

  const { tripId } = await scenario.createDecidedRollCall(await openRequest());

  expect(await scenario.getCurrentTrip()).toMatchObject({
    trip: { id: tripId, status: 'on_duty' },
  });
});

it('completes kind=departure with an approved departure', async () => {
  const { requestId } = await openRequest('departure');

  await scenario.startTrip({ requestId });

  expect(await scenario.listRequests()).toMatchObject([
    { completedAt: app.clock.getInstant() },
  ]);
});

it('completes kind=return with an approved return', async () => {
  const returnEntries = await scenario.startTrip();
  const { requestId } = await openRequest('return');

  await scenario.createDecidedRollCall({ ...returnEntries, requestId });

  expect(await scenario.listRequests()).toMatchObject([
    { completedAt: app.clock.getInstant() },
  ]);
});
