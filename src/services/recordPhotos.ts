import { CanceledError } from 'axios';

import { ApiError, NetworkError } from '../api/errors';
import { createAuthorizationHeader } from '../api/httpClient';
import type { ServiceDependencies } from './ServiceDependencies';

export interface RecordPhoto {
  photoKey: string;
  expiresAt: string | null;
}

/** The name holds the record's expiry, so the file can be deleted without asking the server. */
function getFileName({ photoKey, expiresAt }: RecordPhoto): string {
  const expiresAtMs = expiresAt ? Date.parse(expiresAt) : 0;
  return `record-${expiresAtMs}-${photoKey.replace(/\W/g, '_')}.jpg`;
}

export function isRetainedRecordPhoto(
  fileName: string,
  nowMs: number,
): boolean {
  return Number(/^record-(\d+)-\w+\.jpg$/.exec(fileName)?.[1]) > nowMs;
}

/**
 * Resolves to the URI of a local copy, downloading it first if necessary. `Image` must not load the
 * URL itself: its native cache would keep the photo after sign-out.
 */
export async function loadRecordPhoto(
  { device, store }: ServiceDependencies,
  photo: RecordPhoto,
): Promise<string> {
  const { photoFiles, config } = device;
  const fileName = getFileName(photo);
  const cachedUri = await photoFiles.getPhotoUri(fileName);
  if (cachedUri) return cachedUri;

  const { token } = store.getState().auth;
  const url = `${config.apiUrl}/media/${photo.photoKey}`;
  const { statusCode } = await photoFiles
    .downloadPhoto({ url, headers: createAuthorizationHeader(token), fileName })
    .catch((error: Error) => {
      throw new NetworkError(
        `Download of photoKey=${photo.photoKey} failed: ${error.message}`,
      );
    });

  if (store.getState().auth.token !== token) {
    await photoFiles.deletePhoto(fileName);
    throw new CanceledError(
      `The token changed during the download of photoKey=${photo.photoKey}`,
    );
  }

  const uri = await photoFiles.getPhotoUri(fileName);
  if (!uri) throw new ApiError(statusCode);
  return uri;
}
