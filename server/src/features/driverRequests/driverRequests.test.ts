import { beforeEach, describe, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

const submitReturnChange = (entries = {}) =>
  scenario.submitRequest({ type: 'return_change', ...entries });

describe('return-time change', () => {
  it('requires an on-duty trip', async () => {
    expect(await submitReturnChange()).toMatchObject({
      status: 409,
      body: { code: 'not_on_duty' },
    });
  });

  it("records the trip's previous expected return", async () => {
    const expectedReturnAt = app.clock.getInstant(30);
    const { tripId } = await scenario.startTrip({ expectedReturnAt });

    expect((await submitReturnChange()).body).toMatchObject({
      status: 'pending',
      tripId,
      kind: null,
      previousTime: expectedReturnAt,
    });
  });

  it('refuses a time before an edited departure', async () => {
    await scenario.startTrip({ departedAt: app.clock.getInstant(90) });

    expect((await submitReturnChange()).body.fieldErrors).toHaveProperty(
      'requestedTime',
    );
  });

  it('refuses a second pending request', async () => {
    await scenario.startTrip();
    await submitReturnChange();

    expect(await submitReturnChange()).toMatchObject({
      status: 409,
      body: { code: 'request_already_pending' },
    });
  });

  it('can be pending beside an out-of-hours request', async () => {
    await scenario.startTrip();
    await scenario.submitRequest();

    expect(await submitReturnChange()).toMatchObject({ status: 200 });
  });

  it.each([
    ['accepted', 90],
    ['declined', 30],
  ])(
    'when %s, leaves the expected return %i minutes ahead',
    async (status, expectedMinutes) => {
      await scenario.startTrip({ expectedReturnAt: app.clock.getInstant(30) });
      const { id } = (
        await submitReturnChange({ requestedTime: app.clock.getInstant(90) })
      ).body;

      await scenario.respondToRequest(id, { status });

      expect(await scenario.getCurrentTrip()).toMatchObject({
        trip: { expectedReturnAt: app.clock.getInstant(expectedMinutes) },
      });
    },
  );

  it('expires when the trip ends', async () => {
    const returnEntries = await scenario.startTrip();
    await submitReturnChange();

    await scenario.createDecidedRollCall(returnEntries);

    expect(await scenario.listRequests()).toMatchObject([
      { status: 'expired' },
    ]);
  });
});

describe('submission', () => {
  it.each([
    [0, 400],
    [1, 200],
    [7 * 24 * 60, 200],
    [7 * 24 * 60 + 1, 400],
  ])(
    'answers an out-of-hours time %i minutes ahead with status=%i',
    async (offsetMinutes, status) => {
      expect(
        await scenario.submitRequest({
          requestedTime: app.clock.getInstant(offsetMinutes),
        }),
      ).toMatchObject({ status });
    },
  );

  it.each([
    [0, 400],
    [200, 200],
    [201, 400],
  ])(
    'answers a reason of %i code points with status=%i',
    async (length, status) => {
      expect(
        await scenario.submitRequest({ reason: '𠮷'.repeat(length) }),
      ).toMatchObject({ status });
    },
  );

  it('refuses a second pending request without a trip', async () => {
    await scenario.submitRequest();

    expect((await scenario.submitRequest()).body.code).toBe(
      'request_already_pending',
    );
  });

  it('returns the current state on a repeat', async () => {
    const { id } = (await scenario.submitRequest()).body;
    await scenario.respondToRequest(id);

    expect(await scenario.submitRequest({ id })).toMatchObject({
      status: 200,
      body: { status: 'accepted' },
    });
  });

  it('refuses a repeated ID with different entries', async () => {
    const { id } = (await scenario.submitRequest()).body;

    expect(
      (await scenario.submitRequest({ id, reason: '別の理由' })).body.code,
    ).toBe('request_already_submitted');
  });
});

describe('resolution', () => {
  let requestId: string;

  beforeEach(async () => {
    requestId = (await scenario.submitRequest()).body.id;
  });

  it("shows the officer's response to the driver", async () => {
    const response = { status: 'declined', response: '担当者が不在です' };

    await scenario.respondToRequest(requestId, response);

    expect(await scenario.listRequests()).toMatchObject([
      {
        ...response,
        respondedBy: scenario.officer.displayName,
        respondedAt: app.clock.getInstant(),
      },
    ]);
  });

  it.each([
    ['accepted', 200],
    ['declined', 409],
  ])(
    'answers the response %s to an accepted request with status=%i',
    async (requestStatus, status) => {
      await scenario.respondToRequest(requestId);

      expect(
        await scenario.respondToRequest(requestId, { status: requestStatus }),
      ).toMatchObject({ status });
    },
  );

  it('returns the current state on a repeated withdrawal', async () => {
    await scenario.withdrawRequest(requestId);

    expect(await scenario.withdrawRequest(requestId)).toMatchObject({
      status: 200,
      body: { status: 'withdrawn' },
    });
  });

  it('refuses to withdraw an answered request', async () => {
    await scenario.respondToRequest(requestId);

    expect((await scenario.withdrawRequest(requestId)).body.code).toBe(
      'request_not_pending',
    );
  });

  it('lists only the replacement of a withdrawn request as pending', async () => {
    await scenario.withdrawRequest(requestId);
    const { id } = (await scenario.submitRequest()).body;

    const response = await scenario.officer.api.get(
      '/officer/requests?status=pending',
    );

    expect(response.body).toMatchObject({
      items: [{ id, driverName: scenario.driver.displayName }],
    });
  });
});
