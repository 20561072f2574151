import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createVehicle } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import { vehicles } from '../../db/schema.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

it("includes the company's UTC offset", async () => {
  expect(await scenario.driver.api.get('/me')).toMatchObject({
    body: { company: { timeZone: 'Asia/Tokyo', utcOffsetMinutes: 540 } },
  });
});

it.each([{}, { locale: 'en' }])(
  'keeps the fields that the update %j omits',
  async update => {
    const defaults = {
      defaultVehicleId: scenario.vehicle.id,
      defaultWaypoints: ['"A", {B}', 'NULL', '\\'],
    };
    await scenario.driver.api.put('/me', defaults);

    const response = await scenario.driver.api.put('/me', update);

    expect(response.body).toMatchObject({ ...defaults, ...update });
  },
);

it('clears the default vehicle', async () => {
  await scenario.driver.api.put('/me', {
    defaultVehicleId: scenario.vehicle.id,
  });

  const response = await scenario.driver.api.put('/me', {
    defaultVehicleId: null,
  });

  expect(response.body).toMatchObject({ defaultVehicleId: null });
});

it('ignores read-only fields', async () => {
  const response = await scenario.driver.api.put('/me', {
    displayName: '別人',
    email: 'other@example.com',
  });

  expect(response.body).toMatchObject({
    displayName: scenario.driver.displayName,
    email: scenario.driver.email,
  });
});

it('accepts the profile that it returned after the default vehicle is deactivated', async () => {
  const { api } = scenario.driver;
  await api.put('/me', { defaultVehicleId: scenario.vehicle.id });
  await app.database
    .update(vehicles)
    .set({ active: false })
    .where(eq(vehicles.id, scenario.vehicle.id));
  const { body: profile } = await api.get('/me');

  const response = await api.put('/me', { ...profile, locale: 'en' });

  expect(response.body).toMatchObject({ defaultVehicleId: null, locale: 'en' });
});

it('refuses an inactive default vehicle', async () => {
  const vehicle = await createVehicle(app, {
    companyId: scenario.company.id,
    active: false,
  });

  const response = await scenario.driver.api.put('/me', {
    defaultVehicleId: vehicle.id,
  });

  expect(response.body.fieldErrors).toHaveProperty('defaultVehicleId');
});
