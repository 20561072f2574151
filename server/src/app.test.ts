import { readFile } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestApp } from '../test/testApp.js';
import { createOpenApiDocument } from './http/openApiDocument.js';
import { routes } from './routes.js';

const app = await createTestApp({
  CONSOLE_ORIGINS: 'https://console.example.com',
});

it('matches openapi.json, which "npm run generate:openapi" updates', async () => {
  const committedJson = await readFile(
    new URL('../openapi.json', import.meta.url),
    'utf8',
  );

  expect(JSON.parse(committedJson)).toEqual(createOpenApiDocument(routes));
});

it("dates each response by the server's clock", async () => {
  const response = await app.api.get('/health');

  expect(response.headers.date).toBe(app.clock.now().toUTCString());
});

describe('errors', () => {
  it.each([
    ['malformed_request', '{"companyCode":'],
    ['validation_failed', '[]'],
    ['validation_failed', ''],
    [
      'request_too_large',
      JSON.stringify({ companyCode: 'A'.repeat(64 * 1024) }),
    ],
  ])('have code=%s for invalid JSON body %#', async (expectedCode, body) => {
    const response = await app.api.sendRequest(
      'post',
      '/auth/company-code',
      request => request.type('json').send(body),
    );

    expect(response.body.code).toBe(expectedCode);
  });

  it('have code=malformed_request for an undecodable path', async () => {
    expect((await app.api.get('/rollcalls/%E0%A4')).body.code).toBe(
      'malformed_request',
    );
  });

  it('have code=route_not_found for an unknown path', async () => {
    expect(await app.api.get('/unknown')).toMatchObject({
      status: 404,
      body: { code: 'route_not_found' },
    });
  });

  it('follow Accept-Language', async () => {
    const response = await app.api
      .withHeaders({ 'Accept-Language': 'ja-JP,en;q=0.5' })
      .post('/auth/company-code', {});

    expect(response.body).toMatchObject({
      message: '入力内容を確認してください。',
      fieldErrors: { companyCode: '入力してください。' },
    });
  });
});

describe('headers', () => {
  it('keep a browser from running a response as a document', async () => {
    expect((await app.api.get('/health')).headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
  });

  it('forbid caching', async () => {
    expect((await app.api.get('/health')).headers['cache-control']).toBe(
      'no-store',
    );
  });

  it.each([
    ['https://console.example.com', 'https://console.example.com'],
    ['https://other.example.com', undefined],
  ])(
    'answer a preflight from %s with the allowed origin %s',
    async (origin, expectedOrigin) => {
      const api = app.api.withHeaders({
        Origin: origin,
        'Access-Control-Request-Method': 'GET',
      });

      const response = await api.sendRequest('options', '/officer/queue');

      expect(response.headers['access-control-allow-origin']).toBe(
        expectedOrigin,
      );
    },
  );
});

describe('logs', () => {
  it("contain the response's request ID", async () => {
    const { headers } = await app.api.get('/health');

    await expect
      .poll(() => app.logLines.join())
      .toContain(`"id":"${headers['x-request-id']}"`);
  });

  it("contain a failed query's SQLSTATE without its parameters", async () => {
    await app.database
      .execute(sql`SELECT ${'taro@example.com'}::uuid`)
      .catch((error: unknown) => app.logger.error({ err: error }, 'Failed'));

    expect(app.logLines.at(-1)).toContain('22P02');
    expect(app.logLines.at(-1)).not.toContain('taro@example.com');
  });
});
