import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import type { Principal } from '../features/auth/authSessions.js';
import { ValidationError, type FieldErrors } from './appError.js';
import { getPrincipal, type Access } from './authentication.js';
import type { ErrorCode } from './errorCatalog.js';
import { formatIssue, withMessage } from './fieldMessages.js';

type InputSchemas = {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
};

/** A schema for a JSON body, null for 204, or the content type of a body that the handler writes. */
type Output = z.ZodType | null | { contentType: string };

interface RouteMetadata<
  Input extends InputSchemas = InputSchemas,
  RouteOutput extends Output = Output,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put';
  /** In OpenAPI syntax, such as `/rollcalls/{id}`. */
  path: string;
  input: Input;
  /** Replaces the JSON parser for a multipart/form-data body. */
  multipartParser?: RequestHandler;
  output: RouteOutput;
  /** The codes that the handler throws. Those of authentication and parsing are implied. */
  errors?: ErrorCode[];
}

export interface Route extends RouteMetadata {
  access: Access | 'public';
  createHandler(context: AppContext): RequestHandler;
}

type HandlerArguments<Input extends z.ZodRawShape> = z.output<
  z.ZodObject<Input>
> & {
  context: AppContext;
  request: Request;
  response: Response;
};

type Handler<Arguments, RouteOutput> = (
  handlerArguments: Arguments,
) => Promise<RouteOutput extends z.ZodType ? z.output<RouteOutput> : void>;

/** Declares a route once, for Express, for its handler's types and for the OpenAPI document. */
export function defineRoute<
  Input extends InputSchemas & z.ZodRawShape,
  RouteOutput extends Output,
>(
  metadata: RouteMetadata<Input, RouteOutput> & { access: Access },
  handleRequest: Handler<
    HandlerArguments<Input> & { principal: Principal },
    RouteOutput
  >,
): Route {
  const route = definePublicRoute<Input, RouteOutput>(
    metadata,
    handlerArguments =>
      handleRequest(
        Object.assign(handlerArguments, {
          principal: getPrincipal(handlerArguments.request),
        }),
      ),
  );
  return { ...route, access: metadata.access };
}

export function definePublicRoute<
  Input extends InputSchemas & z.ZodRawShape,
  RouteOutput extends Output,
>(
  metadata: RouteMetadata<Input, RouteOutput>,
  handleRequest: Handler<HandlerArguments<Input>, RouteOutput>,
): Route {
  const inputSchema: z.ZodObject<Input> = z.object(metadata.input);
  const hasJsonOutput = metadata.output instanceof z.ZodType;

  return {
    ...metadata,
    access: 'public',
    createHandler: context => async (request, response) => {
      const result = await handleRequest({
        ...parseInput(inputSchema, request),
        context,
        request,
        response,
      });
      if (hasJsonOutput) response.json(result);
      else if (metadata.output === null) response.status(204).end();
    },
  };
}

function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  request: Request,
): z.output<Schema> {
  const result = schema.safeParse(request, {
    error: issue =>
      issue.input === undefined ? withMessage('required').error : undefined,
  });
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    const [location, fieldName = location] = issue.path;
    fieldErrors[String(fieldName)] ??= formatIssue(issue);
  }
  throw new ValidationError(fieldErrors);
}
