import { createApiClient, unwrapResponse } from '../apiClient';
import type { CompanyDefinition } from '../seed/sampleCompanies';
import type { Backend } from './backend';

/** Signs in with an e-mailed code and resolves to the bearer token. */
export async function requestToken(
  { serverUrl, smtpServer }: Backend,
  authPath: '/auth' | '/officer/auth',
  account: { companyCode: string; email: string },
): Promise<string> {
  const api = createApiClient(serverUrl);
  const signInCode = await smtpServer.captureSignInCode(account.email, () =>
    unwrapResponse(api.POST(`${authPath}/email-code`, { body: account })),
  );
  const { token } = await unwrapResponse(
    api.POST(`${authPath}/verify`, { body: { ...account, signInCode } }),
  );
  return token;
}

export function requestOfficerToken(
  backend: Backend,
  { code, manager }: CompanyDefinition,
): Promise<string> {
  return requestToken(backend, '/officer/auth', {
    companyCode: code,
    email: manager.email,
  });
}
