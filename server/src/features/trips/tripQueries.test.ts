import { beforeEach, describe, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

async function completeTrip(entries = {}) {
  const returnEntries = await scenario.startTrip(entries);
  app.clock.advanceMinutes(30);
  return scenario.createDecidedRollCall(returnEntries);
}

describe('current trip', () => {
  it('includes the active roll call with its video session', async () => {
    const { id } = await scenario.createJoinedRollCall();

    expect((await scenario.getCurrentTrip()).activeRollCall).toEqual(
      await scenario.getRollCall(id),
    );
  });

  it('stays on duty past midnight', async () => {
    await scenario.startTrip();

    app.clock.advanceDays(1);

    expect(await scenario.getCurrentTrip()).toMatchObject({
      dutyStatus: 'on_duty',
    });
  });

  it('is returned on the day that an overnight trip ends', async () => {
    const returnEntries = await scenario.startTrip();
    app.clock.advanceDays(1);

    await scenario.createDecidedRollCall(returnEntries);

    expect(await scenario.getCurrentTrip()).toMatchObject({
      date: '2027-04-03',
      dutyStatus: 'returned',
    });
  });

  it.each([
    ['2027-04-02T23:59:59.999+09:00', 'returned'],
    ['2027-04-03T00:00:00+09:00', 'not_departed'],
  ])('at %s has dutyStatus=%s', async (instant, dutyStatus) => {
    const { tripId } = await completeTrip();

    app.clock.setTime(instant);

    expect(await scenario.getCurrentTrip()).toMatchObject({
      dutyStatus,
      lastTrip: { id: tripId },
    });
  });

  it('lists distinct recent waypoints, newest trip first', async () => {
    await completeTrip({ waypoints: ['川崎', '横浜'] });
    await completeTrip({ waypoints: ['大田', '川崎'] });

    expect((await scenario.getCurrentTrip()).recentWaypoints).toEqual([
      '大田',
      '川崎',
      '横浜',
    ]);
  });
});

describe('daily distances', () => {
  it("sum a day's returned trips", async () => {
    await completeTrip();
    await completeTrip();

    expect(
      (await scenario.driver.api.get('/trips/daily-distances')).body,
    ).toEqual({ items: [{ date: '2027-04-02', distanceKm: 300 }] });
  });

  it('omit an on-duty trip', async () => {
    await scenario.startTrip();

    expect(
      (await scenario.driver.api.get('/trips/daily-distances')).body,
    ).toEqual({ items: [] });
  });

  it('are limited to the inclusive date range', async () => {
    for (let index = 0; index < 3; index++) {
      await completeTrip();
      app.clock.advanceDays(1);
    }

    const response = await scenario.driver.api.get(
      '/trips/daily-distances?from=2027-04-03&to=2027-04-03',
    );

    expect(response.body).toEqual({
      items: [{ date: '2027-04-03', distanceKm: 150 }],
    });
  });
});
