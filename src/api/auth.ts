import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CompanySummary, Driver } from '../domain/models';
import type { HttpClient } from './httpClient';
import { useHttpClient } from './HttpClientContext';

interface SignInIdentity {
  companyCode: string;
  email: string;
}

export interface Credentials extends SignInIdentity {
  signInCode: string;
}

export function useCompanyLookupMutation(): UseMutationResult<
  CompanySummary,
  Error,
  string
> {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: async companyCode =>
      (await httpClient.post('/auth/company-code', { companyCode })).data,
  });
}

export function useSignInCodeMutation(): UseMutationResult<
  { resendAfterSeconds: number },
  Error,
  SignInIdentity
> {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: async identity =>
      (await httpClient.post('/auth/email-code', identity)).data,
  });
}

export async function verifySignInCode(
  httpClient: HttpClient,
  credentials: Credentials,
): Promise<{ token: string; driver: Driver }> {
  return (await httpClient.post('/auth/verify', credentials)).data;
}

export async function revokeToken(httpClient: HttpClient): Promise<void> {
  await httpClient.post('/auth/sign-out');
}
