import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
} from '@dr.pogodin/react-native-fs';
import type { PhotoDownload, PhotoFilesAdapter } from '../DeviceAdapters';
import { deleteIfExists } from './deleteIfExists';

/** The absolute path changes with each iOS app update, so callers persist only file names. */
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const DOWNLOAD_IDLE_TIMEOUT_MS = 15_000;

let downloadCount = 0;

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

function createPhotoDirectory(): Promise<void> {
  return mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

async function savePhoto(
  temporaryPath: string,
  fileName: string,
): Promise<void> {
  await createPhotoDirectory();
  // moveFile does not overwrite on iOS.
  await deletePhoto(fileName);
  await moveFile(temporaryPath, getPhotoPath(fileName));
}

async function getPhotoUri(fileName: string): Promise<string | null> {
  const path = getPhotoPath(fileName);
  return (await exists(path)) ? `file://${path}` : null;
}

async function appendPhoto(
  formData: FormData,
  fieldName: string,
  fileName: string,
): Promise<void> {
  const uri = await getPhotoUri(fileName);
  // Android reports a missing file, or a part without a type, as a network error.
  if (uri === null) {
    throw new Error(`Cannot upload fileName=${fileName}: file does not exist`);
  }
  formData.append(fieldName, { uri, name: fileName, type: 'image/jpeg' });
}

/** Resolves to the HTTP status code. */
function downloadToPath(
  { url, headers }: PhotoDownload,
  path: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      // If iOS can resume an interrupted download, it calls this and never settles the promise.
      resumable: () =>
        reject(new Error(`Download of url=${url} was interrupted`)),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

async function downloadPhoto(
  download: PhotoDownload,
): Promise<{ statusCode: number }> {
  // Android writes to the destination while it receives, so a failure leaves a truncated file.
  downloadCount += 1;
  const partialPath = getPhotoPath(`${downloadCount}.download`);
  await createPhotoDirectory();
  try {
    const statusCode = await downloadToPath(download, partialPath);
    if (statusCode === 200) await savePhoto(partialPath, download.fileName);
    return { statusCode };
  } finally {
    await deleteIfExists(partialPath);
  }
}

async function listPhotos(): Promise<string[]> {
  await createPhotoDirectory();
  return readdir(PHOTO_DIRECTORY);
}

function deletePhoto(fileName: string): Promise<void> {
  return deleteIfExists(getPhotoPath(fileName));
}

export const photoFiles: PhotoFilesAdapter = {
  savePhoto,
  getPhotoUri,
  appendPhoto,
  downloadPhoto,
  listPhotos,
  deletePhoto,
};
