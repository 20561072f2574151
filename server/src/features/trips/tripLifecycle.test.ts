import { beforeEach, describe, expect, it } from 'vitest';
import { createVehicle } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

describe('departure', () => {
  it('leaves the driver not_departed until approval', async () => {
    await scenario.createJoinedRollCall();

    expect(await scenario.getCurrentTrip()).toMatchObject({
      dutyStatus: 'not_departed',
      trip: null,
    });
  });

  it('starts the trip at the approval time if departedAt is null', async () => {
    const { id, tripId } = await scenario.createJoinedRollCall();
    app.clock.advanceMinutes(3);

    const response = await scenario.recordVerdict(id);

    const departedAt = app.clock.getInstant();
    expect(response.body).toMatchObject({ departedAt });
    expect(await scenario.getCurrentTrip()).toMatchObject({
      dutyStatus: 'on_duty',
      trip: { id: tripId, departedAt },
    });
  });

  it('keeps an edited departedAt', async () => {
    const departedAt = app.clock.getInstant(15);

    await scenario.startTrip({ departedAt });

    expect(await scenario.getCurrentTrip()).toMatchObject({
      trip: { departedAt },
    });
  });

  it("dates the trip in the company's time zone", async () => {
    await scenario.startTrip();

    expect(await scenario.getCurrentTrip()).toMatchObject({
      date: '2027-04-02',
      trip: { date: '2027-04-02' },
    });
  });

  it.each(['rejected', 'redo'])(
    'starts no trip with verdict=%s',
    async verdict => {
      await scenario.createDecidedRollCall({}, { verdict });

      expect(await scenario.getCurrentTrip()).toMatchObject({
        dutyStatus: 'not_departed',
      });
    },
  );

  it('reuses the planned trip for the next attempt', async () => {
    const { tripId } = await scenario.createDecidedRollCall(
      {},
      { verdict: 'redo' },
    );

    expect(await scenario.saveDraft()).toMatchObject({ body: { tripId } });
  });

  it('starts the trip with the approved entries, not those of a later draft', async () => {
    const otherVehicle = await createVehicle(app, {
      companyId: scenario.company.id,
    });
    const { id } = await scenario.createJoinedRollCall();
    await scenario.saveDraft({
      vehicleId: otherVehicle.id,
      startOdometerKm: 500,
    });

    await scenario.recordVerdict(id);

    expect(await scenario.getCurrentTrip()).toMatchObject({
      trip: { vehicleId: scenario.vehicle.id, startOdometerKm: 12_000 },
    });
  });

  it('refuses a departure draft while on duty', async () => {
    await scenario.startTrip();

    expect(await scenario.saveDraft()).toMatchObject({
      status: 409,
      body: { code: 'already_on_duty' },
    });
  });

  it('refuses to queue an earlier departure draft while on duty', async () => {
    const { id } = await scenario.createDraftWithPhoto();
    await scenario.startTrip();

    expect(await scenario.queueRollCall(id)).toMatchObject({
      status: 409,
      body: { code: 'already_on_duty' },
    });
  });

  it('plans a new trip for a draft whose planned trip has since returned', async () => {
    const draft = await scenario.createDraftWithPhoto();
    await scenario.createDecidedRollCall(await scenario.startTrip());

    const response = await scenario.queueRollCall(draft.id);

    expect(response.body.status).toBe('queued');
    expect(response.body.tripId).not.toBe(draft.tripId);
  });
});

describe('return', () => {
  it('ends the trip with an exact distance', async () => {
    const returnEntries = await scenario.startTrip({
      startOdometerKm: 12_000.2,
    });

    await scenario.createDecidedRollCall({
      ...returnEntries,
      endOdometerKm: 12_150.5,
    });

    expect(await scenario.getCurrentTrip()).toMatchObject({
      dutyStatus: 'returned',
      trip: { status: 'returned', distanceKm: 150.3 },
    });
  });

  it('ends the trip at the queueing time if returnedAt is null', async () => {
    const returnEntries = await scenario.startTrip();
    app.clock.advanceMinutes(60);
    const { id, queuedAt } = await scenario.createJoinedRollCall(returnEntries);
    app.clock.advanceMinutes(5);

    await scenario.recordVerdict(id);

    expect(await scenario.getCurrentTrip()).toMatchObject({
      trip: { returnedAt: queuedAt },
    });
  });

  it("carries the trip's departure entries", async () => {
    const rollCall = await scenario.createQueuedRollCall(
      await scenario.startTrip({ waypoints: ['横浜港'] }),
    );

    expect(rollCall).toMatchObject({
      plateNumber: scenario.vehicle.plateNumber,
      departedAt: app.clock.getInstant(),
      waypoints: ['横浜港'],
      startOdometerKm: 12_000,
      distanceKm: 150,
    });
  });

  it('leaves the trip on duty after a rejection', async () => {
    await scenario.createDecidedRollCall(await scenario.startTrip(), {
      verdict: 'rejected',
    });

    expect(await scenario.getCurrentTrip()).toMatchObject({
      dutyStatus: 'on_duty',
    });
  });

  it('is refused for a planned trip', async () => {
    const { tripId } = await scenario.createDraftWithPhoto();

    const response = await scenario.saveDraft({
      kind: 'return',
      tripId,
      endOdometerKm: 12_150,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'not_on_duty' },
    });
  });

  it('is refused for a trip that returned after the draft was saved', async () => {
    const returnEntries = await scenario.startTrip();
    const { id } = await scenario.createDraftWithPhoto(returnEntries);
    await scenario.createDecidedRollCall(returnEntries);

    expect(await scenario.queueRollCall(id)).toMatchObject({
      status: 409,
      body: { code: 'not_on_duty' },
    });
  });

  it('allows another departure on the same day', async () => {
    const { tripId } = await scenario.createDecidedRollCall(
      await scenario.startTrip(),
    );

    await scenario.startTrip({ startOdometerKm: 12_150 });

    expect(await scenario.getCurrentTrip()).toMatchObject({
      dutyStatus: 'on_duty',
      lastTrip: { id: tripId },
    });
  });
});
