import createClient, { type Client } from 'openapi-fetch';
import type { components, paths } from '../src/api/generated/schema';

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: {
      'Accept-Language': 'en',
      Authorization: token && `Bearer ${token}`,
    },
  });
}

/** Resolves to the response body of `request`, or rejects with the server's message. */
export async function unwrapResponse<Body>(
  request: Promise<{
    data?: Body;
    error?: ApiSchemas['ApiError'];
    response: Response;
  }>,
): Promise<Body> {
  const { data, error, response } = await request;
  if (data === undefined) {
    throw new Error(
      error?.message ?? `${response.url} returned status=${response.status}`,
      { cause: error },
    );
  }
  return data;
}
