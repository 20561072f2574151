import { expect, it } from 'vitest';
import { createCompany } from '../../../test/factories.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();

it.each([
  ['MINATO24', ' minato24 '],
  ['MINATO25', 'ＭＩＮＡＴＯ２５'],
])('finds %s from "%s"', async (code, companyCode) => {
  const { name } = await createCompany(app, { code });

  const response = await app.api.post('/auth/company-code', { companyCode });

  expect(response.body).toEqual({ code, name });
});

it('reports an unknown code', async () => {
  const response = await app.api.post('/auth/company-code', {
    companyCode: 'UNKNOWN1',
  });

  expect(response).toMatchObject({
    status: 404,
    body: { code: 'company_not_found', message: 'Company code not found.' },
  });
});
