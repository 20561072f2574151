import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createTestApp } from '../testApp.js';
import {
  getAuthorizedClient,
  OPERATIONS,
  sendOperation,
  type RequestInput,
} from './operations.js';
import {
  HEALTH_NOTE,
  prepareOperation,
  type ValidRequest,
} from './validRequests.js';

const SENSITIVE_PATTERNS = {
  bearerToken: /(?<![\w-])[\w-]{43}(?![\w-])/,
  videoToken: /eyJ[\w-]+\./,
  signInCode: /(?<![\w-]|"pid":)\d{6}(?![\w-])/,
  email: /(@|%40)example\.com/,
  healthAnswer: /(ill|fatigued|slept)\\?":|\b(t|true), ?(t|true), ?(f|false)\b/,
  freeText: new RegExp(HEALTH_NOTE),
};
const WRITTEN_TABLES = [
  'auth_sessions',
  'sign_in_codes',
  'drivers',
  'roll_calls',
  'trips',
  'driver_requests',
];

const app = await createTestApp();

beforeEach(() => {
  app.logLines.length = 0;
});

/** Returns a function that sends every operation and resolves to the statuses. */
async function prepareOperations(operations = OPERATIONS) {
  const preparedOperations = await Promise.all(
    operations.map(async operation => ({
      operation,
      ...(await prepareOperation(app, operation)),
    })),
  );
  return (convertRequest = (request: ValidRequest): RequestInput => request) =>
    Promise.all(
      preparedOperations.map(async ({ operation, scenario, request }) => {
        const api = getAuthorizedClient(scenario, operation);
        return (await sendOperation(api, operation, convertRequest(request)))
          .status;
      }),
    );
}

async function alterTable(tableName: string, change: string, reversal: string) {
  await app.database.execute(`ALTER TABLE ${tableName} ${change}`);
  onTestFinished(async () => {
    await app.database.execute(`ALTER TABLE ${tableName} ${reversal}`);
  });
}

function listLeaks() {
  expect(app.logLines).not.toEqual([]);
  return Object.entries(SENSITIVE_PATTERNS).flatMap(([kind, pattern]) =>
    app.logLines
      .filter(line => pattern.test(line))
      .map(line => ({ kind, line })),
  );
}

const JSON_OPERATIONS = OPERATIONS.filter(operation => operation.hasJsonBody);

it('logs nothing sensitive for successful requests', async () => {
  const sendRequests = await prepareOperations();

  await sendRequests();

  expect(listLeaks()).toEqual([]);
});

it('logs nothing sensitive for malformed JSON', async () => {
  const sendRequests = await prepareOperations(JSON_OPERATIONS);

  const statuses = await sendRequests(request => ({
    ...request,
    body: `${JSON.stringify(request.body)}}`,
  }));

  expect(statuses).toContain(400);
  expect(listLeaks()).toEqual([]);
});

it('logs nothing sensitive when PostgreSQL quotes a rejected row', async () => {
  const sendRequests = await prepareOperations(JSON_OPERATIONS);
  for (const tableName of WRITTEN_TABLES) {
    await alterTable(
      tableName,
      'ADD CONSTRAINT rejects_writes CHECK (false) NOT VALID',
      'DROP CONSTRAINT rejects_writes',
    );
  }

  expect(await sendRequests()).toContain(500);
  expect(listLeaks()).toEqual([]);
});

it('logs nothing sensitive when a query by e-mail address fails', async () => {
  const sendRequests = await prepareOperations(
    JSON_OPERATIONS.filter(operation => !operation.role),
  );
  await alterTable(
    'drivers',
    'RENAME email TO renamed',
    'RENAME renamed TO email',
  );

  expect(await sendRequests()).toContain(500);
  expect(listLeaks()).toEqual([]);
});
