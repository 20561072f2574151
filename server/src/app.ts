import cors from 'cors';
import express, {
  type Express,
  type NextFunction,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type { AppContext } from './context.js';
import { createVideoPageRouter } from './features/videoSessions/videoPageRouter.js';
import { createAuthenticationMiddleware } from './http/authentication.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { parseJsonBody } from './http/jsonBody.js';
import { createRequestLogger } from './http/requestLogger.js';
import type { Route } from './http/route.js';
import { setSecurityHeaders } from './http/securityHeaders.js';
import { routes } from './routes.js';

export function createApp(context: AppContext): Express {
  const { clock, config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.disable('x-powered-by');
  app.disable('etag');

  app.use(createRequestLogger(logger));
  // The video page sets its own security and caching headers.
  app.use('/video', createVideoPageRouter(config));
  app.use(setSecurityHeaders, disableCaching);
  // The app corrects a wrong phone clock by this header, so it must match the clock of the records.
  app.use((_request, response, next) => {
    response.setHeader('Date', clock.now().toUTCString());
    next();
  });
  app.use(
    '/officer',
    cors({
      origin: config.consoleOrigins,
      exposedHeaders: ['Content-Disposition', 'Retry-After', 'X-Request-Id'],
      maxAge: 600,
    }),
  );

  for (const route of routes) {
    app[route.method](
      route.path.replace(/\{(\w+)\}/g, ':$1'),
      createRouteHandlers(context, route),
    );
  }
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}

/** Authentication comes first, so that no body is buffered for an unauthenticated client. */
function createRouteHandlers(
  context: AppContext,
  route: Route,
): RequestHandler[] {
  const handlers: RequestHandler[] = [];
  if (route.access !== 'public')
    handlers.push(createAuthenticationMiddleware(context, route.access));
  if (route.input.body) handlers.push(route.multipartParser ?? parseJsonBody);
  return [...handlers, route.createHandler(context)];
}

function disableCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
