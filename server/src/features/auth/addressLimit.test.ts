import { expect, it, vi } from 'vitest';
import { createCompany, createDriver } from '../../../test/factories.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp({ TRUST_PROXY: '1' });
const company = await createCompany(app);

/** forwardedFor is only a header value; every request goes to the test app. */
async function lookUpCompany(
  forwardedFor: string,
  companyCode: string,
  requestCount = 1,
) {
  const api = app.api.withHeaders({ 'X-Forwarded-For': forwardedFor });
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () =>
      api.post('/auth/company-code', { companyCode }),
    ),
  );
  return responses.map(response => response.status);
}

it('does not count successful requests', async () => {
  expect(new Set(await lookUpCompany('192.0.2.1', company.code, 110))).toEqual(
    new Set([200]),
  );
});

it('reports at most 100 concurrent failures', async () => {
  const statuses = await lookUpCompany('192.0.2.2', 'UNKNOWN1', 110);

  expect(statuses.filter(status => status === 404)).toHaveLength(100);
});

it.each([
  ['192.0.2.3', '192.0.2.3', 429],
  ['192.0.2.4', '192.0.2.5', 200],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['::ffff:192.0.2.6', '::ffff:192.0.2.7', 200],
])(
  'after 100 failures from %s answers %s with status=%i',
  async (failingAddress, nextAddress, status) => {
    await lookUpCompany(failingAddress, 'UNKNOWN1', 100);

    expect(await lookUpCompany(nextAddress, company.code)).toEqual([status]);
  },
);

it('resets after 15 minutes', async () => {
  await lookUpCompany('192.0.2.8', 'UNKNOWN1', 100);

  app.clock.advanceMinutes(15);

  expect(await lookUpCompany('192.0.2.8', company.code)).toEqual([200]);
});

it('withholds a success if concurrent failures reach the limit', async () => {
  const { email } = await createDriver(app, { companyId: company.id });
  const api = app.api.withHeaders({ 'X-Forwarded-For': '192.0.2.9' });
  vi.spyOn(app.mailer, 'sendMail').mockImplementationOnce(async () => {
    await lookUpCompany('192.0.2.9', 'UNKNOWN1', 100);
  });

  const response = await api.post('/auth/email-code', {
    companyCode: company.code,
    email,
  });

  expect(response).toMatchObject({ status: 429 });
});
