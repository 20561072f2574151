import { beforeEach, describe, expect, it } from 'vitest';
import { createOfficer } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import type { OfficerTrip } from './tripSchemas.js';

const app = await createTestApp();
let scenario: Scenario;
let returnEntries: Awaited<ReturnType<Scenario['startTrip']>>;

beforeEach(async () => {
  scenario = await createScenario(app);
  returnEntries = await scenario.startTrip({ startOdometerKm: 120_000 });
});

function correctTrip(values: object) {
  return scenario.officer.api.post<OfficerTrip>(
    `/officer/trips/${returnEntries.tripId}/corrections`,
    { reason: '入力誤り', ...values },
  );
}

function closeTrip(values = {}) {
  return scenario.officer.api.post<OfficerTrip>(
    `/officer/trips/${returnEntries.tripId}/close`,
    { reason: '代行で帰着', ...values },
  );
}

it.each([
  ['corrections', { startOdometerKm: 12_000 }],
  ['close', {}],
])("refuses /%s for an officer's own trip", async (action, values) => {
  const officer = await createOfficer(app, {
    companyId: scenario.company.id,
    email: scenario.driver.email,
  });

  const response = await officer.api.post(
    `/officer/trips/${returnEntries.tripId}/${action}`,
    { reason: '入力誤り', ...values },
  );

  expect(response).toMatchObject({ status: 403, body: { code: 'own_trip' } });
});

describe('correction', () => {
  it('keeps an audit record', async () => {
    const response = await correctTrip({ startOdometerKm: 12_000 });

    expect(response.body.corrections).toMatchObject([
      {
        type: 'correction',
        previousValues: { startOdometerKm: 120_000 },
        newValues: { startOdometerKm: 12_000 },
        reason: '入力誤り',
        officerName: scenario.officer.displayName,
      },
    ]);
  });

  it('unblocks a return draft after a mistyped start odometer', async () => {
    const { id } = await scenario.createDraftWithPhoto({
      ...returnEntries,
      endOdometerKm: 12_150,
    });

    await correctTrip({ startOdometerKm: 12_000 });

    expect((await scenario.queueRollCall(id)).body).toMatchObject({
      status: 'queued',
      distanceKm: 150,
    });
  });

  it("leaves the roll call's entries unchanged", async () => {
    await correctTrip({ startOdometerKm: 12_000 });

    expect(await scenario.listRollCalls()).toMatchObject([
      { startOdometerKm: 120_000 },
    ]);
  });

  it("moves the trip's date with departedAt", async () => {
    expect(
      (await correctTrip({ departedAt: '2027-04-01T23:00:00+09:00' })).body
        .date,
    ).toBe('2027-04-01');
  });

  it('is recorded once on a repeat', async () => {
    await correctTrip({ startOdometerKm: 12_000 });

    expect(
      (await correctTrip({ startOdometerKm: 12_000 })).body.corrections,
    ).toHaveLength(1);
  });

  it.each([
    ['body', {}],
    ['reason', { startOdometerKm: 1, reason: '' }],
    ['endOdometerKm', { endOdometerKm: 120_100 }],
    ['expectedReturnAt', { expectedReturnAt: '2027-01-01T00:00:00Z' }],
  ])(
    'names the field %s for %j on an on-duty trip',
    async (fieldName, values) => {
      expect((await correctTrip(values)).body.fieldErrors).toHaveProperty(
        fieldName,
      );
    },
  );

  it("cannot move a returned trip's expected return before its departure", async () => {
    await scenario.createDecidedRollCall(returnEntries);

    const response = await correctTrip({
      expectedReturnAt: app.clock.getInstant(-1),
    });

    expect(response.body.fieldErrors).toHaveProperty('expectedReturnAt');
  });

  it('prevents the acceptance of a return change that it contradicts', async () => {
    const { body: request } = await scenario.submitRequest({
      type: 'return_change',
    });
    await correctTrip({ departedAt: request.requestedTime });

    const response = await scenario.respondToRequest(request.id);

    expect(response.body.fieldErrors).toHaveProperty('expectedReturnAt');
  });

  it('cannot make the distance negative', async () => {
    await scenario.createDecidedRollCall(returnEntries);

    expect(await correctTrip({ startOdometerKm: 130_000 })).toMatchObject({
      status: 400,
    });
  });

  it('prevents the approval of a queued return that it contradicts', async () => {
    const { id } = await scenario.createJoinedRollCall(returnEntries);

    await correctTrip({ startOdometerKm: 130_000 });

    expect((await scenario.recordVerdict(id)).body.code).toBe(
      'return_conflicts_with_trip',
    );
  });
});

describe('closing', () => {
  it('ends the trip without inventing a distance', async () => {
    expect((await closeTrip()).body).toMatchObject({
      status: 'returned',
      returnedAt: app.clock.getInstant(),
      distanceKm: null,
      corrections: [{ type: 'close', reason: '代行で帰着' }],
    });
  });

  it('allows the end odometer to be added later', async () => {
    await closeTrip();

    expect(
      (await correctTrip({ endOdometerKm: 120_080 })).body.distanceKm,
    ).toBe(80);
  });

  it('refuses an end odometer below the start odometer', async () => {
    expect(
      (await closeTrip({ endOdometerKm: 1 })).body.fieldErrors,
    ).toHaveProperty('endOdometerKm');
  });

  it('refuses a returned trip', async () => {
    await scenario.createDecidedRollCall(returnEntries);

    expect((await closeTrip()).body.code).toBe('not_on_duty');
  });

  it('is not overwritten by the approval of a return in session', async () => {
    const { id } = await scenario.createJoinedRollCall(returnEntries);
    await closeTrip({ endOdometerKm: 120_080 });

    expect(await scenario.recordVerdict(id)).toMatchObject({ status: 200 });
    expect(await scenario.getCurrentTrip()).toMatchObject({
      trip: { distanceKm: 80 },
    });
  });
});
