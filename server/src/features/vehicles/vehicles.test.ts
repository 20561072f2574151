import { beforeEach, expect, it } from 'vitest';
import { createVehicle } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import type { Vehicle } from './vehicleSchemas.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

async function listVehicles() {
  return (await scenario.driver.api.get<{ items: Vehicle[] }>('/vehicles')).body
    .items;
}

it('omits inactive vehicles', async () => {
  await createVehicle(app, { companyId: scenario.company.id, active: false });

  expect(await listVehicles()).toMatchObject([{ id: scenario.vehicle.id }]);
});

it('takes no odometer value from a rejected departure', async () => {
  await scenario.createDecidedRollCall({}, { verdict: 'rejected' });

  expect(await listVehicles()).toMatchObject([{ lastOdometerKm: null }]);
});

it("reports the end odometer of another driver's later trip", async () => {
  await scenario.createDecidedRollCall(await scenario.startTrip());
  app.clock.advanceMinutes(60);
  const otherDriver = await scenario.addDriver();

  await otherDriver.createDecidedRollCall(
    await otherDriver.startTrip({ startOdometerKm: 12_150.5 }),
  );

  expect(await listVehicles()).toMatchObject([{ lastOdometerKm: 12_300.5 }]);
});
