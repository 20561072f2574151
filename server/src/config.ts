import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';

export interface S3Config {
  bucket: string;
  region: string;
  endpoint: string | undefined;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  /** Has no trailing slash. */
  publicUrl: string;
  secretKey: string;
  smtpUrl: string;
  mailFrom: string;
  media: { directory: string } | S3Config;
  turn: { urls: string[]; secret: string } | null;
  trustedProxyCount: number;
  consoleOrigins: string[];
  logLevel: LevelWithSilent;
}

type Environment = Record<string, string | undefined>;

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const commaSeparatedSchema = z
  .string()
  .transform(value => value.split(',').map(item => item.trim()));

const databaseSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

const serverSchema = databaseSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.string().transform(Number).pipe(z.int().min(0).max(65_535)),
  PUBLIC_URL: httpUrlSchema.transform(url => url.replace(/\/+$/, '')),
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  TRUST_PROXY: z
    .string()
    .regex(/^\d+$/, 'expected the number of reverse proxies')
    .transform(Number)
    .default(0),
  CONSOLE_ORIGINS: commaSeparatedSchema
    .pipe(z.array(httpUrlSchema.transform(url => new URL(url).origin)))
    .default([]),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

const directorySchema = z
  .object({ MEDIA_DIRECTORY: z.string() })
  .transform(values => ({ directory: resolve(values.MEDIA_DIRECTORY) }));

const s3Schema = z
  .object({
    S3_BUCKET: z.string(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  })
  .transform(values => ({
    bucket: values.S3_BUCKET,
    region: values.S3_REGION,
    endpoint: values.S3_ENDPOINT,
    accessKeyId: values.S3_ACCESS_KEY_ID,
    secretAccessKey: values.S3_SECRET_ACCESS_KEY,
  }));

const turnSchema = z
  .object({
    TURN_URLS: commaSeparatedSchema.pipe(
      z.array(
        z
          .string()
          .regex(
            /^(stun|turn)s?:\S+$/,
            'expected a turn:, turns: or stun: URL',
          ),
      ),
    ),
    TURN_SECRET: z.string(),
  })
  .transform(values => ({
    urls: values.TURN_URLS,
    secret: values.TURN_SECRET,
  }));

/** Loads server/.env, if present, without overriding variables that are already set. */
export function loadEnvironment(): Environment {
  const filePath = fileURLToPath(new URL('../.env', import.meta.url));
  if (existsSync(filePath)) process.loadEnvFile(filePath);
  return process.env;
}

/** Throws an error that names every missing or invalid variable. */
export function parseConfig(environment: Environment): Config {
  const variables = omitEmptyValues(environment);
  const hasPrefix = (prefix: string): boolean =>
    Object.keys(variables).some(name => name.startsWith(prefix));
  const { server, media, turn } = parseSections(
    z.object({
      server: serverSchema,
      media: hasPrefix('S3_') ? s3Schema : directorySchema,
      turn: turnSchema.nullable(),
    }),
    {
      server: variables,
      media: variables,
      turn: hasPrefix('TURN_') ? variables : null,
    },
  );

  return {
    databaseUrl: server.DATABASE_URL,
    host: server.HOST,
    port: server.PORT,
    publicUrl: server.PUBLIC_URL,
    secretKey: server.SECRET_KEY,
    smtpUrl: server.SMTP_URL,
    mailFrom: server.MAIL_FROM,
    media,
    turn,
    trustedProxyCount: server.TRUST_PROXY,
    consoleOrigins: server.CONSOLE_ORIGINS,
    logLevel: server.LOG_LEVEL,
  };
}

/** For commands that need only the database. */
export function parseDatabaseUrl(environment: Environment): string {
  const { database } = parseSections(z.object({ database: databaseSchema }), {
    database: omitEmptyValues(environment),
  });
  return database.DATABASE_URL;
}

function omitEmptyValues(environment: Environment): Environment {
  return Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
}

function parseSections<Sections>(
  schema: z.ZodType<Sections>,
  sections: object,
): Sections {
  const result = schema.safeParse(sections, {
    error: issue =>
      issue.input === undefined ? 'required but not set' : undefined,
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(
    ({ path: [, variableName], message }) =>
      `  ${String(variableName)}: ${message}`,
  );
  throw new Error(
    ['Invalid configuration (see .env.example):', ...lines].join('\n'),
  );
}
