import { randomBytes } from 'node:crypto';

/** Completes the variables of a server that listens on a free loopback port. */
export function createEnvironmentVariables(variables: {
  DATABASE_URL: string;
  MEDIA_DIRECTORY: string;
  [name: string]: string;
}) {
  return {
    PORT: '0',
    PUBLIC_URL: 'https://shirafu.example.com',
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Shirafu <no-reply@example.com>',
    LOG_LEVEL: 'silent',
    ...variables,
  };
}
