import type { NextFunction, Request, Response } from 'express';
import { isDatabaseUnavailable } from '../db/connectionErrors.js';
import { AppError } from './appError.js';
import { getRequestLocale } from './requestLocale.js';

export function handleUnknownRoute(request: Request): never {
  throw new AppError(
    'route_not_found',
    `No route matches the path for method=${request.method}`,
  );
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  if (response.headersSent) {
    // Ending the response normally would make a truncated download look complete.
    request.log.error(
      { err: error },
      'Response failed after its headers were sent',
    );
    response.destroy();
    return;
  }

  const appError = toAppError(error);
  const body = appError.toResponseBody(getRequestLocale(request));
  response.locals.errorCode = appError.code;
  if (appError.status >= 500) response.err = appError;
  if (appError.status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (body.retryAfterSeconds)
    response.set('Retry-After', String(body.retryAfterSeconds));
  response.removeHeader('Content-Disposition');
  response.status(appError.status).type('json').json(body);
}

function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;

  // Express and its body parser mark client errors with an HTTP status.
  const status =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413)
    return new AppError(
      'request_too_large',
      'The request body exceeds jsonMaxBytes',
    );
  if (status < 500)
    return new AppError(
      'malformed_request',
      `Request parsing failed with status=${status}`,
    );

  return isDatabaseUnavailable(error)
    ? new AppError('database_unavailable', 'PostgreSQL is unavailable', {
        cause: error,
      })
    : new AppError('internal_error', 'Unhandled error', { cause: error });
}
