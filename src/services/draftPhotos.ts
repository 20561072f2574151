import { v4 as generateUuid } from 'uuid';

import type { JpegOptions, Unsubscribe } from '../device/DeviceAdapters';
import { PhotoSaveError } from '../domain/draft';
import type { PhotoSource } from '../domain/models';
import { photoCaptured } from '../store/draftSlice';
import type { AppStore } from '../store/store';
import type { ServiceDependencies } from './ServiceDependencies';

/** Keeps the detector's digits legible in a file that uploads over a weak signal. */
export const DETECTOR_JPEG_OPTIONS: JpegOptions = {
  maxDimensionPx: 1280,
  quality: 0.7,
};

interface TemporaryPhoto {
  temporaryPath: string;
  source: PhotoSource;
  capturedAt: Date;
}

export function getDraftPhotoFileName(store: AppStore): string | undefined {
  return store.getState().draft?.photo?.fileName;
}

export async function saveDraftPhoto(
  { device, store, persistor }: ServiceDependencies,
  { temporaryPath, source, capturedAt }: TemporaryPhoto,
): Promise<void> {
  const fileName = `draft-${generateUuid()}.jpg`;
  await device.photoFiles
    .savePhoto(temporaryPath, fileName)
    .catch((error: Error) => {
      throw new PhotoSaveError(
        `Cannot save fileName=${fileName}: ${error.message}`,
      );
    });
  store.dispatch(
    photoCaptured({ fileName, source, capturedAt: capturedAt.toISOString() }),
  );
  await persistor.flush();
}

/** Deletes a draft's photo file once the stored state no longer refers to it. */
export function startDraftPhotoCleanup({
  device,
  store,
  persistor,
}: ServiceDependencies): Unsubscribe {
  let currentFileName = getDraftPhotoFileName(store);

  return store.subscribe(() => {
    const previousFileName = currentFileName;
    currentFileName = getDraftPhotoFileName(store);
    if (!previousFileName || previousFileName === currentFileName) return;

    persistor
      .flush()
      .then(() => device.photoFiles.deletePhoto(previousFileName))
      .catch(console.warn);
  });
}
