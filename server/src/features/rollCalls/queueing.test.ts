import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import { drivers, vehicles } from '../../db/schema.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

function updateVehicle(values: { active?: boolean; plateNumber?: string }) {
  return app.database
    .update(vehicles)
    .set(values)
    .where(eq(vehicles.id, scenario.vehicle.id));
}

describe('queueing', () => {
  it("dates the roll call in the company's time zone", async () => {
    expect(await scenario.createQueuedRollCall()).toMatchObject({
      status: 'queued',
      queuedAt: '2027-04-01T23:30:00.000Z',
      date: '2027-04-02',
    });
  });

  it('requires a photo', async () => {
    const { body } = await scenario.saveDraft();

    expect(await scenario.queueRollCall(body.id)).toMatchObject({
      status: 409,
      body: { code: 'photo_required' },
    });
  });

  it('requires a reading', async () => {
    expect(
      (await scenario.sendRollCall({ readingMgL: null })).body.fieldErrors,
    ).toHaveProperty('readingMgL');
  });

  it('keeps queuedAt on a repeat', async () => {
    const { id, queuedAt } = await scenario.createQueuedRollCall();
    app.clock.advanceMinutes(1);

    expect(await scenario.queueRollCall(id)).toMatchObject({
      status: 200,
      body: { queuedAt },
    });
  });

  it('refuses a second roll call while one is in session', async () => {
    await scenario.createJoinedRollCall();

    expect(await scenario.sendRollCall()).toMatchObject({
      status: 409,
      body: { code: 'roll_call_already_active' },
    });
  });

  it('refuses an expected return that has passed since the draft was saved', async () => {
    const { id } = await scenario.createDraftWithPhoto({
      expectedReturnAt: app.clock.getInstant(30),
    });
    app.clock.advanceMinutes(30);

    expect((await scenario.queueRollCall(id)).body.fieldErrors).toHaveProperty(
      'expectedReturnAt',
    );
  });

  it('refuses an expected return equal to an edited departure', async () => {
    const instant = app.clock.getInstant(60);

    const response = await scenario.sendRollCall({
      departedAt: instant,
      expectedReturnAt: instant,
    });

    expect(response.body.fieldErrors).toEqual({
      expectedReturnAt: 'Expected return must be later than departure.',
    });
  });

  it('refuses a departure with an inactive vehicle', async () => {
    await updateVehicle({ active: false });

    expect((await scenario.sendRollCall()).body.fieldErrors).toHaveProperty(
      'vehicleId',
    );
  });

  it('accepts a return with an inactive vehicle', async () => {
    const returnEntries = await scenario.startTrip();
    await updateVehicle({ active: false });

    expect(await scenario.sendRollCall(returnEntries)).toMatchObject({
      status: 200,
    });
  });

  it('refuses an end odometer below the start odometer', async () => {
    const response = await scenario.sendRollCall({
      ...(await scenario.startTrip()),
      endOdometerKm: 11_999.9,
    });

    expect(response.body.fieldErrors?.endOdometerKm).toContain(
      'Enter 12,000 km or more.',
    );
  });

  it('accepts a distance of zero', async () => {
    const response = await scenario.sendRollCall({
      ...(await scenario.startTrip()),
      endOdometerKm: 12_000,
    });

    expect(response.body).toMatchObject({ status: 'queued', distanceKm: 0 });
  });

  it.each([
    ['before the departure', -1],
    ['in the future', 1],
  ])('refuses a return time %s', async (_description, offsetMinutes) => {
    const response = await scenario.sendRollCall({
      ...(await scenario.startTrip()),
      returnedAt: app.clock.getInstant(offsetMinutes),
    });

    expect(response.body.fieldErrors).toHaveProperty('returnedAt');
  });

  it('keeps the names that were current at queueing', async () => {
    const { id } = await scenario.createQueuedRollCall();

    await updateVehicle({ plateNumber: '営業3号車' });
    await app.database
      .update(drivers)
      .set({ displayName: '別名' })
      .where(eq(drivers.id, scenario.driver.id));

    expect(await scenario.getRecord(id)).toMatchObject({
      plateNumber: '品川 400 さ 12-34',
      driverName: '山田 太郎',
    });
  });
});

describe('queue order', () => {
  async function queueAfterOtherDriver() {
    const first = await (await scenario.addDriver()).createQueuedRollCall();
    app.clock.advanceMinutes(1);
    return { first, second: await scenario.createQueuedRollCall() };
  }

  it('lists the oldest roll call first', async () => {
    const { first, second } = await queueAfterOtherDriver();

    expect(
      (await scenario.officer.api.get('/officer/queue')).body,
    ).toMatchObject({
      items: [
        { id: first.id, queuePosition: 1 },
        { id: second.id, queuePosition: 2 },
      ],
    });
  });

  it("counts only the company's roll calls in queuePosition", async () => {
    await (await createScenario(app)).createQueuedRollCall();

    expect((await queueAfterOtherDriver()).second.queuePosition).toBe(2);
  });

  it('does not count a timed-out roll call in queuePosition', async () => {
    const { second } = await queueAfterOtherDriver();

    app.clock.advanceMinutes(9);

    expect(await scenario.getRollCall(second.id)).toMatchObject({
      queuePosition: 1,
    });
  });
});

describe('cancellation', () => {
  it('records the driver as the reason', async () => {
    const { id } = await scenario.createQueuedRollCall();

    expect(await scenario.cancelRollCall(id)).toMatchObject({
      body: { status: 'cancelled', cancelReason: 'driver' },
    });
  });

  it('returns the same state on a repeat', async () => {
    const { id } = await scenario.createQueuedRollCall();
    const { body } = await scenario.cancelRollCall(id);
    app.clock.advanceMinutes(1);

    expect(await scenario.cancelRollCall(id)).toMatchObject({
      status: 200,
      body,
    });
  });

  it('is refused after an officer has joined', async () => {
    const { id } = await scenario.createJoinedRollCall();

    expect(await scenario.cancelRollCall(id)).toMatchObject({
      status: 409,
      body: { code: 'roll_call_not_queued' },
    });
  });
});
