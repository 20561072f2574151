import { readFile } from 'node:fs/promises';
import type { ApiClient } from '../apiClient.js';
import type { Scenario } from '../scenario.js';

type Method = 'get' | 'post' | 'put';

export type Role = 'driver' | 'officer' | 'manager';

interface OpenApiOperation {
  operationId: string;
  security: Record<string, unknown>[];
  parameters?: { in: string; name: string }[];
  requestBody?: { content: Record<string, unknown> };
}

export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** A string is sent as it is. */
  body?: Record<string, unknown> | string;
  /** Multipart fields. A Buffer is sent as a file. */
  form?: Record<string, unknown>;
}

const { paths } = JSON.parse(
  await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'),
) as {
  paths: Record<string, Record<Method, OpenApiOperation>>;
};

export const OPERATIONS = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(
    ([method, { operationId, security, parameters = [], requestBody }]) => ({
      operationId,
      method: method as Method,
      path,
      /** Undefined for a public operation. */
      role: Object.keys(security[0] ?? {})[0]?.replace('Token', '') as
        Role | undefined,
      queryNames: parameters
        .filter(parameter => parameter.in === 'query')
        .map(parameter => parameter.name),
      hasJsonBody: 'application/json' in (requestBody?.content ?? {}),
    }),
  ),
);

export type Operation = (typeof OPERATIONS)[number];

/** A public operation ignores the driver's token. */
export function getAuthorizedClient(
  scenario: Scenario,
  { role = 'driver' }: Operation,
) {
  return scenario[role].api;
}

export function getOperationPath(
  { path }: Operation,
  { params = {} }: RequestInput,
) {
  return path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}

export function sendOperation(
  api: ApiClient,
  operation: Operation,
  { params, query = {}, body, form = {} }: RequestInput,
) {
  const path = getOperationPath(operation, { params });
  return api.sendRequest(operation.method, path, request => {
    for (const [name, value] of Object.entries(form)) {
      if (Buffer.isBuffer(value)) request.attach(name, value, 'detector.jpg');
      else request.field(name, String(value));
    }
    if (body !== undefined) request.type('json').send(body);
    return request.query(query);
  });
}
