import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { signIn } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import { runDriverTransaction } from '../drivers/driverTransaction.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

type SendRequest = () => Promise<{ status: number }>;

async function countLockWaiters() {
  const { rowCount } = await app.database.$client.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Holds the driver's lock until all requests wait for it, so that they overlap in a known order. */
async function raceRequests(
  requests: SendRequest[],
  beforeRelease?: () => void,
) {
  const responses: ReturnType<SendRequest>[] = [];
  await runDriverTransaction(app, scenario.driver.id, async () => {
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await expect.poll(countLockWaiters).toBe(responses.length);
    }
    beforeRelease?.();
  });
  return (await Promise.all(responses)).map(response => response.status);
}

it('refuses a join that overlaps an earlier cancellation', async () => {
  const { id } = await scenario.createQueuedRollCall();

  expect(
    await raceRequests([
      () => scenario.cancelRollCall(id),
      () => scenario.joinRollCall(id),
    ]),
  ).toEqual([200, 409]);
});

it('refuses a cancellation that overlaps an earlier join', async () => {
  const { id } = await scenario.createQueuedRollCall();

  expect(
    await raceRequests([
      () => scenario.joinRollCall(id),
      () => scenario.cancelRollCall(id),
    ]),
  ).toEqual([200, 409]);
});

it('refuses a join whose deadline passes while it waits for the lock', async () => {
  const { id } = await scenario.createQueuedRollCall();

  const statuses = await raceRequests([() => scenario.joinRollCall(id)], () =>
    app.clock.advanceMinutes(10),
  );

  expect(statuses).toEqual([409]);
});

it('lets one of two officers join', async () => {
  const { id } = await scenario.createQueuedRollCall();

  const statuses = await raceRequests([
    () => scenario.joinRollCall(id),
    () => scenario.joinRollCall(id, scenario.manager),
  ]);

  expect(statuses).toEqual([200, 409]);
});

it('records one of two conflicting verdicts', async () => {
  const { id } = await scenario.createJoinedRollCall();

  const statuses = await raceRequests([
    () => scenario.recordVerdict(id, { verdict: 'rejected' }),
    () => scenario.recordVerdict(id),
  ]);

  expect(statuses).toEqual([200, 409]);
});

it('queues the draft of one of two phones', async () => {
  const secondPhone = await signIn(app, { driverId: scenario.driver.id });
  const firstDraft = await scenario.createDraftWithPhoto();
  const secondDraft = await scenario.createDraftWithPhoto();

  const statuses = await raceRequests([
    () => scenario.queueRollCall(firstDraft.id),
    () => secondPhone.api.post(`/rollcalls/${secondDraft.id}/queue`),
  ]);

  expect(statuses).toEqual([200, 409]);
});

it('treats a double tap on Send as one roll call', async () => {
  const { id } = await scenario.createDraftWithPhoto();

  const statuses = await raceRequests([
    () => scenario.queueRollCall(id),
    () => scenario.queueRollCall(id),
  ]);

  expect(statuses).toEqual([200, 200]);
  expect(app.publishedChanges.filter(change => change.id === id)).toHaveLength(
    1,
  );
});

it('accepts overlapping saves of one new draft', async () => {
  const id = randomUUID();

  expect(
    await raceRequests([
      () => scenario.saveDraft({ id }),
      () => scenario.saveDraft({ id }),
    ]),
  ).toEqual([200, 200]);
});

it('refuses a photo whose upload started before queueing', async () => {
  const { id } = await scenario.createDraftWithPhoto();
  vi.spyOn(app.mediaStorage, 'writePhoto').mockImplementationOnce(async () => {
    await scenario.queueRollCall(id);
  });

  expect(await scenario.uploadPhoto(id)).toMatchObject({ status: 409 });
});

it('accepts one of two requests of the same type', async () => {
  expect(
    await raceRequests([
      () => scenario.submitRequest(),
      () => scenario.submitRequest(),
    ]),
  ).toEqual([200, 409]);
});

it('refuses a response that overlaps an earlier withdrawal', async () => {
  const { id } = (await scenario.submitRequest()).body;

  expect(
    await raceRequests([
      () => scenario.withdrawRequest(id),
      () => scenario.respondToRequest(id),
    ]),
  ).toEqual([200, 409]);
});
