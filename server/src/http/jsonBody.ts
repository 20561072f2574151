import express, {
  type NextFunction,
  type Request,
  type Response,
} from 'express';
import { SERVER_LIMITS } from '../limits.js';
import { AppError } from './appError.js';

const parseJson = express.json({ limit: SERVER_LIMITS.jsonMaxBytes });

/**
 * express.json() skips the body of a client that has already disconnected. A route with an optional
 * body would then run as if none had been sent.
 */
export function parseJsonBody(
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  parseJson(request, response, (error: unknown) => {
    const isBodySkipped =
      !error && request.body === undefined && request.is('json');
    if (isBodySkipped)
      next(
        new AppError(
          'malformed_request',
          'The connection closed before the JSON body was read',
        ),
      );
    else next(error);
  });
}
