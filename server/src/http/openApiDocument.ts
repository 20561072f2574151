import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { LIMITS } from '../limits.js';
import { apiErrorSchema } from './appError.js';
import { ERROR_CATALOG, type ErrorCode } from './errorCatalog.js';
import type { Route } from './route.js';

const retryHeadersSchema = z.object({
  'Retry-After': z.int().describe('Seconds until the limit resets.'),
});

export function createOpenApiDocument(
  routes: Route[],
): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = {
      ...paths[route.path],
      [route.method]: createOperation(route),
    };
  }

  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Shirafu API', version: '1.0.0' },
      'x-limits': LIMITS,
      paths,
      components: {
        securitySchemes: {
          driverToken: {
            type: 'http',
            scheme: 'bearer',
            description: 'From POST /auth/verify.',
          },
          officerToken: {
            type: 'http',
            scheme: 'bearer',
            description: 'From POST /officer/auth/verify, for either role.',
          },
          managerToken: {
            type: 'http',
            scheme: 'bearer',
            description:
              'From POST /officer/auth/verify, for the manager role.',
          },
        },
      },
    },
    {
      override({ jsonSchema }) {
        // A standard format already states what zod's generated pattern does.
        if (jsonSchema.format) delete jsonSchema.pattern;
      },
    },
  );
}

export function listErrorCodes(route: Route): ErrorCode[] {
  const codes = new Set<ErrorCode>(route.errors);
  if (Object.keys(route.input).length > 0)
    codes.add('validation_failed').add('malformed_request');
  if (route.input.body) codes.add('request_too_large');
  if (route.input.params) codes.add('not_found');
  if (route.access !== 'public') codes.add('unauthenticated').add('forbidden');
  return [...codes.add('internal_error').add('database_unavailable')];
}

function createOperation(route: Route): ZodOpenApiOperationObject {
  const { params, query, body } = route.input;
  const bodyContentType = route.multipartParser
    ? 'multipart/form-data'
    : 'application/json';
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: [route.path.startsWith('/officer/') ? 'Officer' : 'Driver'],
    security:
      route.access === 'public' ? [] : [{ [`${route.access}Token`]: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && {
      required: !(body instanceof z.ZodOptional),
      content: { [bodyContentType]: { schema: body } },
    },
    responses: {
      ...createSuccessResponse(route),
      ...createErrorResponses(route),
    },
  };
}

function createSuccessResponse({ output }: Route): ZodOpenApiResponsesObject {
  if (output === null) return { 204: { description: 'Success' } };
  const content =
    output instanceof z.ZodType
      ? { 'application/json': { schema: output } }
      : {
          [output.contentType]: {
            schema: z.string().meta({ format: 'binary' }),
          },
        };
  return { 200: { description: 'Success', content } };
}

function createErrorResponses(route: Route): ZodOpenApiResponsesObject {
  const codes = listErrorCodes(route);
  const responses: ZodOpenApiResponsesObject = {};
  for (const status of new Set(codes.map(code => ERROR_CATALOG[code].status))) {
    responses[`${status}`] = {
      description: codes
        .filter(code => ERROR_CATALOG[code].status === status)
        .join(', '),
      headers: status === 429 ? retryHeadersSchema : undefined,
      content: { 'application/json': { schema: apiErrorSchema } },
    };
  }
  return responses;
}
