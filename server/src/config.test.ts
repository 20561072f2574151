import { expect, it } from 'vitest';
import { parseConfig } from './config.js';

const environment = {
  DATABASE_URL: 'postgres://shirafu@localhost/shirafu',
  PORT: '3000',
  PUBLIC_URL: 'https://shirafu.example.com/',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'no-reply@example.com',
  MEDIA_DIRECTORY: '/var/lib/shirafu/media',
};

it.each(Object.keys(environment))(
  'names %s when nothing is set',
  variableName => {
    expect(() => parseConfig({})).toThrow(
      `${variableName}: required but not set`,
    );
  },
);

it.each([
  ['SECRET_KEY', { SECRET_KEY: '' }],
  ['SECRET_KEY', { SECRET_KEY: 'short' }],
  ['PORT', { PORT: 'http' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'shirafu.example.com' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['CONSOLE_ORIGINS', { CONSOLE_ORIGINS: '*' }],
  ['TURN_SECRET', { TURN_URLS: 'turn:turn.example.com' }],
  ['S3_BUCKET', { S3_ENDPOINT: 'https://s3.example.com' }],
])('names %s for %j', (variableName, overrides) => {
  expect(() => parseConfig({ ...environment, ...overrides })).toThrow(
    `${variableName}:`,
  );
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(environment).publicUrl).toBe(
    'https://shirafu.example.com',
  );
});

it('reduces CONSOLE_ORIGINS to origins', () => {
  const config = parseConfig({
    ...environment,
    CONSOLE_ORIGINS: 'https://a.example.com/, https://B.example.com:8443',
  });

  expect(config.consoleOrigins).toEqual([
    'https://a.example.com',
    'https://b.example.com:8443',
  ]);
});

it('needs no MEDIA_DIRECTORY with S3', () => {
  const s3Variables = {
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  };

  expect(
    parseConfig({ ...environment, ...s3Variables, MEDIA_DIRECTORY: undefined })
      .media,
  ).toMatchObject({ bucket: 'photos' });
});
