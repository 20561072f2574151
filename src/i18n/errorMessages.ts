import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from '../api/errors';

/** Returns the text that explains `error` to the driver. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t('errors.network');
  if (error instanceof ApiError)
    return error.localizedMessage ?? t('errors.server');
  return t('errors.unexpected');
}
