import { z } from 'zod';
import type { ErrorCode } from '../../http/errorCatalog.js';
import { getRequestLocale } from '../../http/requestLocale.js';
import {
  definePublicRoute,
  defineRoute,
  type Route,
} from '../../http/route.js';
import { SERVER_LIMITS } from '../../limits.js';
import { getCompanyByCode } from '../companies/companies.js';
import { getDriver } from '../drivers/driverProfile.js';
import { driverSchema } from '../drivers/driverSchemas.js';
import { getOfficer, officerSchema, type Roster } from './accounts.js';
import { limitFailuresByAddress } from './addressLimit.js';
import {
  accountIdentitySchema,
  companyCodeSchema,
  credentialsSchema,
  signInCodeDeliverySchema,
} from './authSchemas.js';
import { revokeAuthSession } from './authSessions.js';
import { sendSignInCode, verifySignInCode } from './signIn.js';

const ROSTER_ERRORS: ErrorCode[] = [
  'company_not_found',
  'not_on_roster',
  'rate_limited',
];
const VERIFICATION_ERRORS: ErrorCode[] = [
  ...ROSTER_ERRORS,
  'sign_in_code_invalid',
  'sign_in_code_expired',
];

function defineEmailCodeRoute(
  roster: Roster,
  operationId: string,
  path: string,
): Route {
  return definePublicRoute(
    {
      operationId,
      summary: `E-mail a sign-in code to an address on the ${roster} roster`,
      method: 'post',
      path,
      input: { body: accountIdentitySchema },
      output: signInCodeDeliverySchema,
      errors: [...ROSTER_ERRORS, 'mail_unavailable'],
    },
    async ({ context, request, body }) => {
      await limitFailuresByAddress(context, request, () =>
        sendSignInCode(context, roster, body, getRequestLocale(request)),
      );
      return { resendAfterSeconds: SERVER_LIMITS.signInCodeResendSeconds };
    },
  );
}

function defineSignOutRoute(
  access: Roster,
  operationId: string,
  path: string,
): Route {
  return defineRoute(
    {
      operationId,
      summary: 'Revoke the bearer token',
      method: 'post',
      path,
      access,
      input: {},
      output: null,
    },
    ({ context, principal }) =>
      revokeAuthSession(context.database, principal.authSessionId),
  );
}

export const authRoutes = [
  definePublicRoute(
    {
      operationId: 'checkCompanyCode',
      summary: 'Look up a company by its code',
      method: 'post',
      path: '/auth/company-code',
      input: { body: z.object({ companyCode: companyCodeSchema }) },
      output: z.object({ code: z.string(), name: z.string() }),
      errors: ['company_not_found', 'rate_limited'],
    },
    async ({ context, request, body }) => {
      const { code, name } = await limitFailuresByAddress(
        context,
        request,
        () => getCompanyByCode(context.database, body.companyCode),
      );
      return { code, name };
    },
  ),
  defineEmailCodeRoute('driver', 'sendSignInCode', '/auth/email-code'),
  definePublicRoute(
    {
      operationId: 'verifySignInCode',
      summary: "Exchange a sign-in code for a driver's token",
      method: 'post',
      path: '/auth/verify',
      input: { body: credentialsSchema },
      output: z.object({ token: z.string(), driver: driverSchema }),
      errors: VERIFICATION_ERRORS,
    },
    async ({ context, request, body }) => {
      const { accountId, token } = await limitFailuresByAddress(
        context,
        request,
        () => verifySignInCode(context, 'driver', body),
      );
      return { token, driver: await getDriver(context, accountId) };
    },
  ),
  defineSignOutRoute('driver', 'signOut', '/auth/sign-out'),

  defineEmailCodeRoute(
    'officer',
    'sendOfficerSignInCode',
    '/officer/auth/email-code',
  ),
  definePublicRoute(
    {
      operationId: 'verifyOfficerSignInCode',
      summary: "Exchange a sign-in code for an officer's token",
      method: 'post',
      path: '/officer/auth/verify',
      input: { body: credentialsSchema },
      output: z.object({ token: z.string(), officer: officerSchema }),
      errors: VERIFICATION_ERRORS,
    },
    async ({ context, request, body }) => {
      const { accountId, token } = await limitFailuresByAddress(
        context,
        request,
        () => verifySignInCode(context, 'officer', body),
      );
      return { token, officer: await getOfficer(context, accountId) };
    },
  ),
  defineSignOutRoute('officer', 'signOutOfficer', '/officer/auth/sign-out'),
];
