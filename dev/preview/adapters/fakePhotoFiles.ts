import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFilesAdapter } from '../../../src/device/DeviceAdapters';
import { PHOTO_STORE_NAME } from '../device/deviceState';
import { resolveRequestUrl } from '../device/networkInterception';

const photoStore = createStore(PHOTO_STORE_NAME, PHOTO_STORE_NAME);
const objectUrlsByFileName = new Map<string, string>();

function revokeObjectUrl(fileName: string): void {
  const objectUrl = objectUrlsByFileName.get(fileName);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlsByFileName.delete(fileName);
}

async function writePhoto(fileName: string, response: Response): Promise<void> {
  await set(fileName, await response.blob(), photoStore);
  revokeObjectUrl(fileName);
}

export function createFakePhotoFiles(publicUrl: string): PhotoFilesAdapter {
  return {
    async savePhoto(temporaryPath, fileName) {
      await writePhoto(fileName, await fetch(temporaryPath));
      URL.revokeObjectURL(temporaryPath);
    },
    async getPhotoUri(fileName) {
      const photo = await get<Blob>(fileName, photoStore);
      if (!photo) return null;
      const objectUrl =
        objectUrlsByFileName.get(fileName) ?? URL.createObjectURL(photo);
      objectUrlsByFileName.set(fileName, objectUrl);
      return objectUrl;
    },
    async appendPhoto(formData, fieldName, fileName) {
      const photo = await get<Blob>(fileName, photoStore);
      if (!photo) throw new Error(`No photo exists with fileName=${fileName}`);
      formData.append(fieldName, photo, fileName);
    },
    async downloadPhoto({ url, headers, fileName }) {
      const response = await fetch(resolveRequestUrl(url, publicUrl), {
        headers,
        cache: 'no-store',
      });
      if (response.status === 200) await writePhoto(fileName, response);
      return { statusCode: response.status };
    },
    listPhotos: () => keys<string>(photoStore),
    async deletePhoto(fileName) {
      await del(fileName, photoStore);
      revokeObjectUrl(fileName);
    },
  };
}
