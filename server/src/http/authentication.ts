import type { Request, RequestHandler } from 'express';
import type { AppContext } from '../context.js';
import {
  findPrincipal,
  type Principal,
  type Role,
} from '../features/auth/authSessions.js';
import { AppError } from './appError.js';

/** The role that a route requires. A manager is also an officer. */
export type Access = Role;

const ALLOWED_ROLES: Record<Access, Role[]> = {
  driver: ['driver'],
  officer: ['officer', 'manager'],
  manager: ['manager'],
};

const principals = new WeakMap<Request, Principal>();

export function createAuthenticationMiddleware(
  context: AppContext,
  access: Access,
): RequestHandler {
  return async (request, _response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const principal =
      token === undefined ? null : await findPrincipal(context, token);
    if (!principal) {
      throw new AppError(
        'unauthenticated',
        'The bearer token is missing, unknown, revoked or expired',
      );
    }
    if (!ALLOWED_ROLES[access].includes(principal.role)) {
      throw new AppError(
        'forbidden',
        `Expected role=${access}, actual role=${principal.role}`,
      );
    }
    principals.set(request, principal);
    next();
  };
}

export function getPrincipal(request: Request): Principal {
  const principal = principals.get(request);
  if (!principal)
    throw new Error(
      'The authentication middleware did not run for this request',
    );
  return principal;
}
