import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

it('signs in an officer through the officer roster', async () => {
  const identity = {
    companyCode: scenario.company.code,
    email: scenario.manager.email,
  };
  await app.api.post('/officer/auth/email-code', identity);

  const response = await app.api.post('/officer/auth/verify', {
    ...identity,
    signInCode: app.mailer.getSignInCode(identity.email),
  });

  expect(response.body).toMatchObject({
    officer: { id: scenario.manager.id, role: 'manager' },
  });
});

it.each([
  [-1, 200],
  [0, 401],
])(
  'answers a token aged 90 days + %i ms with status=%i',
  async (offsetMs, status) => {
    app.clock.advanceDays(90);
    app.clock.advanceMilliseconds(offsetMs);

    expect(await scenario.driver.api.get('/me')).toMatchObject({ status });
  },
);

it("revokes a driver's token at sign-out", async () => {
  await scenario.driver.api.post('/auth/sign-out');

  expect(await scenario.driver.api.get('/me')).toMatchObject({ status: 401 });
});

it("revokes an officer's token at sign-out", async () => {
  await scenario.officer.api.post('/officer/auth/sign-out');

  expect(await scenario.officer.api.get('/officer/queue')).toMatchObject({
    status: 401,
  });
});

it("keeps another phone's token at sign-out", async () => {
  const secondPhone = await signIn(app, { driverId: scenario.driver.id });

  await scenario.driver.api.post('/auth/sign-out');

  expect(await secondPhone.api.get('/me')).toMatchObject({ status: 200 });
});
