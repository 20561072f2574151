import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany, createDriver } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';
import { authSessions, drivers } from '../../db/schema.js';

const app = await createTestApp();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(app);
});

function requestCode(identity = {}) {
  return app.api.post('/auth/email-code', {
    companyCode: scenario.company.code,
    email: scenario.driver.email,
    ...identity,
  });
}

async function receiveCode() {
  await requestCode();
  return app.mailer.getSignInCode(scenario.driver.email);
}

function verifyCode(signInCode: string) {
  return app.api.post<{ token: string }>('/auth/verify', {
    companyCode: scenario.company.code,
    email: scenario.driver.email,
    signInCode,
  });
}

const getWrongCode = (signInCode: string) =>
  signInCode === '000000' ? '000001' : '000000';

function sendWrongCodes(signInCode: string, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      verifyCode(getWrongCode(signInCode)),
    ),
  );
}

describe('code delivery', () => {
  it.each([
    ['ja-JP', '【シラフ】確認コードのお知らせ'],
    ['en', 'Your Shirafu sign-in code'],
  ])('follows Accept-Language=%s', async (language, subject) => {
    const { email } = scenario.driver;

    await app.api
      .withHeaders({ 'Accept-Language': language })
      .post('/auth/email-code', { companyCode: scenario.company.code, email });

    expect(app.mailer.listMails(email)).toMatchObject([{ subject }]);
  });

  it.each([
    ['taro@example.com', 'Ｔａｒｏ＠Example.com '],
    ['taro..y@example.com', 'taro..y@example.com'],
    ['taro.@example.com', 'taro.@example.com'],
  ])('mails %s for the input "%s"', async (email, input) => {
    await createDriver(app, { companyId: scenario.company.id, email });

    await requestCode({ email: input });

    expect(app.mailer.listMails(email)).toHaveLength(1);
  });

  it('refuses an address that is only on the officer roster', async () => {
    expect(await requestCode({ email: scenario.officer.email })).toMatchObject({
      status: 403,
      body: { code: 'not_on_roster' },
    });
  });

  it("refuses another company's driver", async () => {
    const otherCompany = await createCompany(app);

    expect(await requestCode({ companyCode: otherCompany.code })).toMatchObject(
      { status: 403 },
    );
  });

  it('refuses a deactivated driver', async () => {
    await app.database
      .update(drivers)
      .set({ active: false })
      .where(eq(drivers.id, scenario.driver.id));

    expect(await requestCode()).toMatchObject({ status: 403 });
  });

  it('reports an unavailable SMTP server', async () => {
    app.mailer.isAvailable = false;

    expect(await requestCode()).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });

  it('allows an immediate retry after a failed delivery', async () => {
    app.mailer.isAvailable = false;
    await requestCode();
    app.mailer.isAvailable = true;

    expect(await requestCode()).toMatchObject({
      status: 200,
      body: { resendAfterSeconds: 30 },
    });
  });

  it('keeps the previous code valid after a failed delivery', async () => {
    const signInCode = await receiveCode();
    app.clock.advanceSeconds(30);
    app.mailer.isAvailable = false;

    await requestCode();

    expect(await verifyCode(signInCode)).toMatchObject({ status: 200 });
  });
});

describe('verification', () => {
  it('returns a token that authenticates the driver', async () => {
    const { body } = await verifyCode(await receiveCode());

    expect(await app.api.withToken(body.token).get('/me')).toMatchObject({
      body: { id: scenario.driver.id },
    });
  });

  it('accepts full-width digits with spaces', async () => {
    const digits = [...(await receiveCode())].map(
      digit => '０１２３４５６７８９'[Number(digit)],
    );

    expect(await verifyCode(digits.join(' '))).toMatchObject({ status: 200 });
  });

  it('does not store the token', async () => {
    const { body } = await verifyCode(await receiveCode());

    expect(
      JSON.stringify(await app.database.select().from(authSessions)),
    ).not.toContain(body.token);
  });

  it('accepts a code once, even concurrently', async () => {
    const signInCode = await receiveCode();

    const responses = await Promise.all([
      verifyCode(signInCode),
      verifyCode(signInCode),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 400,
    ]);
  });

  it.each([
    [599, undefined],
    [600, 'sign_in_code_expired'],
  ])(
    'after %i s responds with error code %s',
    async (secondCount, expectedCode) => {
      const signInCode = await receiveCode();

      app.clock.advanceSeconds(secondCount);

      expect((await verifyCode(signInCode)).body.code).toBe(expectedCode);
    },
  );

  it.each([
    [4, undefined],
    [5, 'sign_in_code_expired'],
  ])(
    'after %i wrong codes responds with error code %s',
    async (attemptCount, expectedCode) => {
      const signInCode = await receiveCode();

      await sendWrongCodes(signInCode, attemptCount);

      expect((await verifyCode(signInCode)).body.code).toBe(expectedCode);
    },
  );

  it('expires the code at the fifth of 20 concurrent wrong codes', async () => {
    const responses = await sendWrongCodes(await receiveCode(), 20);

    expect(
      responses.filter(({ body }) => body.code === 'sign_in_code_invalid'),
    ).toHaveLength(4);
  });
});

describe('per-account limits', () => {
  async function receiveCodes(codeCount: number) {
    for (let index = 0; index < codeCount; index++) {
      await requestCode();
      app.clock.advanceSeconds(30);
    }
  }

  it('states the delay for a second code within 30 s', async () => {
    await requestCode();
    app.clock.advanceSeconds(29);

    expect(await requestCode()).toMatchObject({
      status: 429,
      headers: { 'retry-after': '1' },
      body: {
        retryAfterSeconds: 1,
        message: 'Too many attempts. Try again in 1 second.',
      },
    });
  });

  it('sends one mail for concurrent requests', async () => {
    await Promise.all(Array.from({ length: 15 }, () => requestCode()));

    expect(app.mailer.listMails(scenario.driver.email)).toHaveLength(1);
  });

  it.each([
    [3599, 429],
    [3600, 200],
  ])(
    'answers a sixth request %i s after the first with status=%i',
    async (secondCount, status) => {
      await receiveCodes(5);

      app.clock.advanceSeconds(secondCount - 5 * 30);

      expect(await requestCode()).toMatchObject({ status });
    },
  );

  it('refuses a correct code after 15 wrong codes in an hour', async () => {
    for (let index = 0; index < 3; index++) {
      await sendWrongCodes(await receiveCode(), 5);
      app.clock.advanceSeconds(30);
    }

    expect(await verifyCode(await receiveCode())).toMatchObject({
      status: 429,
    });
  });

  it('resets after a successful sign-in', async () => {
    await receiveCodes(4);

    await verifyCode(await receiveCode());

    expect(await requestCode()).toMatchObject({ status: 200 });
  });
});
