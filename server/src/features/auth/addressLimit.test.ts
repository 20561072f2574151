import { beforeEach, expect, it, vi } from 'vitest';
import { createCompany, createDriver } from '../../../test/factories.js';
import { createTestApp } from '../../../test/testApp.js';
import { rateLimits } from '../../db/schema.js';

const ADDRESS = '192.0.2.1';

const app = await createTestApp({ TRUST_PROXY: '1' });
const company = await createCompany(app);

beforeEach(async () => {
  await app.database.delete(rateLimits);
});

/** address is only a header value; every request goes to the test app. */
const createClient = (address: string) =>
  app.api.withHeaders({ 'X-Forwarded-For': address });

async function getLookupStatus(companyCode: string, address = ADDRESS) {
  const response = await createClient(address).post('/auth/company-code', {
    companyCode,
  });
  return response.status;
}

/** Fails one request, and raises the counter that it creates to failureCount. */
async function recordFailures(failureCount: number, address = ADDRESS) {
  await getLookupStatus('UNKNOWN1', address);
  await app.database.update(rateLimits).set({ eventCount: failureCount });
}

it('does not count a successful request', async () => {
  await recordFailures(99);

  await getLookupStatus(company.code);

  expect(await getLookupStatus(company.code)).toBe(200);
});

it('reports no more than 100 failures to concurrent requests', async () => {
  await recordFailures(90);

  const statuses = await Promise.all(
    Array.from({ length: 20 }, () => getLookupStatus('UNKNOWN1')),
  );

  expect(statuses.filter(status => status === 404)).toHaveLength(10);
});

it.each([
  ['192.0.2.1', '192.0.2.1', 429],
  ['192.0.2.1', '192.0.2.2', 200],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
])(
  'after 100 failures from %s answers %s with status=%i',
  async (failingAddress, nextAddress, expectedStatus) => {
    await recordFailures(100, failingAddress);

    expect(await getLookupStatus(company.code, nextAddress)).toBe(
      expectedStatus,
    );
  },
);

it.each([
  [899, 429],
  [900, 200],
])(
  '%i s after 100 failures answers with status=%i',
  async (secondCount, expectedStatus) => {
    await recordFailures(100);

    app.clock.advanceSeconds(secondCount);

    expect(await getLookupStatus(company.code)).toBe(expectedStatus);
  },
);

it('withholds a success if concurrent failures reach the limit', async () => {
  const { email } = await createDriver(app, { companyId: company.id });
  vi.spyOn(app.mailer, 'sendMail').mockImplementationOnce(() =>
    recordFailures(100),
  );

  const response = await createClient(ADDRESS).post('/auth/email-code', {
    companyCode: company.code,
    email,
  });

  expect(response).toMatchObject({ status: 429 });
});
