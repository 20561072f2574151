import { beforeEach, expect, it } from 'vitest';
import { createOfficer } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

it('shows the confirmation to the driver', async () => {
  const { id } = await scenario.createDecidedRollCall();

  await scenario.confirmRollCall(id);

  expect(await scenario.getRollCall(id)).toMatchObject({
    managerConfirmedAt: app.clock.getInstant(),
    managerConfirmedBy: scenario.manager.displayName,
  });
});

it('keeps a confirmation when another manager confirms', async () => {
  const secondManager = await createOfficer(app, {
    companyId: scenario.company.id,
    role: 'manager',
  });
  const { id } = await scenario.createDecidedRollCall();
  await scenario.confirmRollCall(id);

  const response = await scenario.confirmRollCall(id, secondManager);

  expect(response.body.confirmations).toMatchObject([
    { officerId: scenario.manager.id },
    { officerId: secondManager.id },
  ]);
});

it('refuses a confirmation before the verdict', async () => {
  const { id } = await scenario.createJoinedRollCall();

  expect((await scenario.confirmRollCall(id)).body.code).toBe(
    'roll_call_not_finished',
  );
});
