import { expect, it } from 'vitest';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();

it('reports ok while the database is reachable', async () => {
  expect(await app.api.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});
