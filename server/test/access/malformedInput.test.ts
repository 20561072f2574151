import { describe, expect, it } from 'vitest';
import { SERVER_LIMITS } from '../../src/limits.js';
import { getSuccessBody } from '../apiClient.js';
import { createScenario } from '../scenario.js';
import { createTestApp } from '../testApp.js';
import {
  getAuthorizedClient,
  OPERATIONS,
  sendOperation,
  type Operation,
} from './operations.js';
import { prepareOperation, type ValidRequest } from './validRequests.js';

/** No path, query or form field accepts these. */
const MALFORMED_STRINGS = ['a\0b', '0000-01-01', '2027-02-30', '9'.repeat(300)];
/** No JSON field accepts these. */
const MALFORMED_JSON_VALUES = [
  'a\0b',
  '\uD800',
  'x'.repeat(1000),
  1e30,
  -1,
  ['a\0b'],
  { toString: null },
];
const MALFORMED_INSTANTS = [
  '0000-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '2027-04-02T08:30:00',
];

const app = await createTestApp();
const sharedScenario = await createScenario(app);

/** Yields each way to replace one field of the valid request with a malformed value. */
function* generateMutations(
  { queryNames }: Operation,
  { params = {}, form = {}, body = {} }: ValidRequest,
) {
  const namesByLocation = [
    ['params', Object.keys(params)],
    ['query', queryNames],
    ['form', Object.keys(form)],
  ] as const;
  for (const [location, names] of namesByLocation) {
    for (const name of names)
      yield* MALFORMED_STRINGS.map(value => ({ location, name, value }));
  }
  for (const name of Object.keys(body)) {
    const isInstant = /(At|Time)$/.test(name);
    const values = [
      ...MALFORMED_JSON_VALUES,
      ...(isInstant ? MALFORMED_INSTANTS : []),
    ];
    yield* values.map(value => ({ location: 'body' as const, name, value }));
  }
}

const hasInput = ({ path, queryNames, hasJsonBody }: Operation) =>
  hasJsonBody || path.includes('{') || queryNames.length > 0;

it.each(OPERATIONS.filter(hasInput))(
  '$method $path refuses each malformed field',
  async operation => {
    expect.hasAssertions();
    const { scenario, request } = await prepareOperation(app, operation);

    for (const { location, name, value } of generateMutations(
      operation,
      request,
    )) {
      const { status } = await sendOperation(
        getAuthorizedClient(scenario, operation),
        operation,
        {
          ...request,
          [location]: { ...request[location], [name]: value },
        },
      );

      const expectedStatuses = name === 'photoKey' ? [400, 404] : [400];
      expect
        .soft(status, `${location}.${name}=${JSON.stringify(value)}`)
        .toBeOneOf(expectedStatuses);
    }
  },
);

describe.each(OPERATIONS.filter(operation => operation.hasJsonBody))(
  '$method $path',
  operation => {
    it.each([
      ['truncated JSON', '{"id":', 400],
      ['a null body', 'null', 400],
      ['deeply nested arrays', '['.repeat(20_000) + ']'.repeat(20_000), 400],
      [
        'a body over the size limit',
        '{}'.padEnd(SERVER_LIMITS.jsonMaxBytes + 1),
        413,
      ],
    ])('refuses %s', async (_description, body, expectedStatus) => {
      const api = getAuthorizedClient(sharedScenario, operation);

      const { status } = await sendOperation(api, operation, {
        params: { id: crypto.randomUUID() },
        body,
      });

      expect(status).toBe(expectedStatus);
    });
  },
);

it('accepts a photo while concurrent uploads exceed the size limit', async () => {
  const { id } = getSuccessBody(await sharedScenario.saveDraft());
  const oversizedForm = {
    photo: Buffer.alloc(SERVER_LIMITS.photoMaxBytes + 1),
  };

  const responses = await Promise.all(
    [oversizedForm, oversizedForm, {}, oversizedForm].map(form =>
      sharedScenario.uploadPhoto(id, form),
    ),
  );

  expect(responses.map(response => response.status)).toEqual([
    413, 413, 200, 413,
  ]);
});
