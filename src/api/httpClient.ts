import axios, {
  type AxiosInstance,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Language } from '../domain/models';
import { SECOND_MS } from '../domain/time';
import { ApiError, type ApiErrorBody, NetworkError } from './errors';

export type HttpClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

interface HttpClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  getLanguage: () => Language;
  onUnauthorized: () => void;
  onNoResponse: () => void;
}

export function createAuthorizationHeader(
  token: string | null,
): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  // A default Content-Type would make axios serialize React Native's FormData as JSON.
  const httpClient = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });

  /** A response to the previous driver's request must neither reach the cache nor sign anyone out. */
  function assertTokenUnchanged(config?: InternalAxiosRequestConfig): void {
    const { Authorization } = createAuthorizationHeader(options.getToken());
    if (config?.headers.Authorization !== Authorization) {
      throw new CanceledError(
        `The token changed during the request to url=${config?.url}`,
      );
    }
  }

  httpClient.interceptors.request.use(
    config => {
      config.headers.set(createAuthorizationHeader(options.getToken()));
      config.headers.set('Accept-Language', options.getLanguage());
      return config;
    },
    null,
    // The sign-out request must read the token before the same call stack removes it.
    { synchronous: true },
  );

  httpClient.interceptors.response.use(
    response => {
      assertTokenUnchanged(response.config);
      return response;
    },
    (error: unknown) => {
      if (
        !axios.isAxiosError<ApiErrorBody>(error) ||
        error.code === 'ERR_CANCELED'
      ) {
        throw error;
      }
      assertTokenUnchanged(error.config);

      if (!error.response?.status) {
        options.onNoResponse();
        throw new NetworkError(
          `No response from url=${error.config?.url}: ${error.message}`,
        );
      }
      if (error.response.status === 401) options.onUnauthorized();
      throw new ApiError(error.response.status, error.response.data);
    },
  );

  return httpClient;
}
