import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from '../api/errors';
import { PhotoSaveError } from '../domain/draft';

/** Returns the text that explains `error` to the driver. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t('errors.network');
  if (error instanceof ApiError) {
    return error.localizedMessage ?? t('errors.server');
  }
  if (error instanceof PhotoSaveError) return t('errors.photoSave');
  return t('errors.unexpected');
}
