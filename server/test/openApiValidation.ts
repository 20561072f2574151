import { Ajv2020 } from 'ajv/dist/2020.js';
import ajvFormats from 'ajv-formats';
import type { Response } from 'supertest';
import { expect } from 'vitest';
import type { ApiError } from '../src/http/appError.js';
import {
  createOpenApiDocument,
  listErrorCodes,
} from '../src/http/openApiDocument.js';
import { routes } from '../src/routes.js';

const ajv = new Ajv2020({ strict: false });
ajvFormats.default(ajv);
ajv.addSchema(createOpenApiDocument(routes), 'openapi');

/** Fails unless the OpenAPI document declares the status, body and error code of a JSON response. */
export function assertDocumentedResponse(
  method: string,
  url: string,
  response: Response,
) {
  const route = routes.find(
    ({ method: routeMethod, path }) =>
      routeMethod === method &&
      new RegExp(`^${path.replace(/\{\w+\}/g, '[^/?]+')}(\\?|$)`).test(url),
  );
  if (!route || response.type !== 'application/json') return;

  const pointer = [
    'paths',
    route.path,
    method,
    'responses',
    response.status,
    'content',
    response.type,
    'schema',
  ]
    .map(segment => encodeURIComponent(String(segment).replaceAll('/', '~1')))
    .join('/');
  const validateBody = ajv.getSchema(`openapi#/${pointer}`);
  const description = `operationId=${route.operationId}, status=${response.status}`;
  if (!validateBody)
    throw new Error(
      `Undocumented response for ${description}: ${response.text}`,
    );
  if (validateBody(response.body) !== true) {
    throw new Error(
      `Invalid response for ${description}: ${JSON.stringify(validateBody.errors)}`,
    );
  }
  if (!response.ok)
    expect(listErrorCodes(route), description).toContain(
      (response.body as ApiError).code,
    );
}
