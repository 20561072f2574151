import { createContext, useContext } from 'react';

import type { HttpClient } from './httpClient';

export const HttpClientContext = createContext<HttpClient | null>(null);

export function useHttpClient(): HttpClient {
  const httpClient = useContext(HttpClientContext);
  if (!httpClient) {
    throw new Error('useHttpClient requires an HttpClientContext provider');
  }
  return httpClient;
}
