import { beforeEach, describe, expect, it } from 'vitest';
import { createAdminCli } from '../../../test/adminCli.js';
import { createOfficer, signIn } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
const { runCommand } = await createAdminCli(app);

let scenario: Scenario;
beforeEach(async () => {
  scenario = await createScenario(app);
});

const runAccountCommand = (command: string, { email }: { email: string }) =>
  runCommand(`${command} --company ${scenario.company.code} --email ${email}`);

const requestSignInCode = (email: string, pathPrefix = '') =>
  app.api.post(`${pathPrefix}/auth/email-code`, {
    companyCode: scenario.company.code,
    email,
  });

const verifySignInCode = (email: string) =>
  app.api.post('/auth/verify', {
    companyCode: scenario.company.code,
    email,
    signInCode: app.mailer.getSignInCode(email),
  });

describe.each([
  ['driver', ''],
  ['officer', '/officer'],
] as const)('deactivate-%s', (role, pathPrefix) => {
  it('ends access at once', async () => {
    await runAccountCommand(`deactivate-${role}`, scenario[role]);

    expect(
      await scenario[role].api.get(`${pathPrefix}/rollcalls`),
    ).toMatchObject({ status: 401 });
  });

  it('blocks a new sign-in', async () => {
    await runAccountCommand(`deactivate-${role}`, scenario[role]);

    expect(
      await requestSignInCode(scenario[role].email, pathPrefix),
    ).toMatchObject({ status: 403 });
  });

  it('keeps the records', async () => {
    const rollCall = await scenario.createDecidedRollCall();

    await runAccountCommand(`deactivate-${role}`, scenario[role]);

    const { body } = await scenario.manager.api.get(
      `/officer/rollcalls/${rollCall.id}`,
    );
    expect(body).toEqual(rollCall);
  });

  it('allows a new sign-in after reactivation', async () => {
    await runAccountCommand(`deactivate-${role}`, scenario[role]);

    await runAccountCommand(`reactivate-${role}`, scenario[role]);

    expect(
      await requestSignInCode(scenario[role].email, pathPrefix),
    ).toMatchObject({ status: 200 });
  });

  it('keeps old tokens invalid after reactivation', async () => {
    await runAccountCommand(`deactivate-${role}`, scenario[role]);

    await runAccountCommand(`reactivate-${role}`, scenario[role]);

    expect(
      await scenario[role].api.get(`${pathPrefix}/rollcalls`),
    ).toMatchObject({ status: 401 });
  });

  it("refuses another company's account", async () => {
    const otherScenario = await createScenario(app);

    await expect(
      runAccountCommand(`deactivate-${role}`, otherScenario[role]),
    ).rejects.toThrow(`None of the company's ${role}s`);
  });
});

it('reports the open trip of a deactivated driver', async () => {
  await scenario.startTrip();

  expect(
    await runAccountCommand('deactivate-driver', scenario.driver),
  ).toContain('An officer must close the trip');
});

it('reports the deactivation of the last manager', async () => {
  expect(
    await runAccountCommand('deactivate-officer', scenario.manager),
  ).toContain('no active manager');
});

describe('revoke-sessions', () => {
  it('signs the address out of both rosters', async () => {
    const { driver } = scenario;
    const officer = await createOfficer(app, {
      companyId: driver.companyId,
      email: driver.email,
    });

    await runAccountCommand('revoke-sessions', driver);

    expect(await driver.api.get('/me')).toMatchObject({ status: 401 });
    expect(await officer.api.get('/officer/queue')).toMatchObject({
      status: 401,
    });
  });

  it('leaves other accounts signed in', async () => {
    await runAccountCommand('revoke-sessions', scenario.officer);

    expect(await scenario.manager.api.get('/officer/queue')).toMatchObject({
      status: 200,
    });
  });

  it('invalidates an unused sign-in code', async () => {
    await requestSignInCode(scenario.driver.email);

    await runAccountCommand('revoke-sessions', scenario.driver);

    expect(await verifySignInCode(scenario.driver.email)).toMatchObject({
      status: 400,
    });
  });

  it('fails for an unknown address', async () => {
    await expect(
      runAccountCommand('revoke-sessions', { email: 'unknown@example.com' }),
    ).rejects.toThrow('email=unknown@example.com');
  });
});

describe('change-driver-email', () => {
  const changeEmail = (newEmail: string) =>
    runAccountCommand(
      `change-driver-email --new-email ${newEmail}`,
      scenario.driver,
    );

  it('signs the new address in as the same driver', async () => {
    await changeEmail('new@example.com');

    await requestSignInCode('new@example.com');
    const { body } = await verifySignInCode('new@example.com');
    expect(body).toMatchObject({ driver: { id: scenario.driver.id } });
  });

  it('revokes the sessions of the old address', async () => {
    await changeEmail('new@example.com');

    expect(await scenario.driver.api.get('/me')).toMatchObject({ status: 401 });
  });

  describe('for a driver who is also an officer', () => {
    const createOfficerAccount = () =>
      createOfficer(app, {
        companyId: scenario.company.id,
        email: scenario.driver.email,
      });

    it('signs the officer account out', async () => {
      const officer = await createOfficerAccount();

      await changeEmail('new@example.com');

      expect(await officer.api.get('/officer/queue')).toMatchObject({
        status: 401,
      });
    });

    it('still refuses their own roll call', async () => {
      const officer = await createOfficerAccount();
      const { id } = await scenario.createQueuedRollCall();

      await changeEmail('new@example.com');

      const { api } = await signIn(app, { officerId: officer.id });
      const response = await scenario.joinRollCall(id, { ...officer, api });
      expect(response.body.code).toBe('own_roll_call');
    });
  });

  it("refuses another driver's address", async () => {
    const { driver: otherDriver } = await scenario.addDriver();

    await expect(changeEmail(otherDriver.email)).rejects.toThrow(
      'already exists',
    );
  });
});
