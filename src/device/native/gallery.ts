import {
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import moment from 'moment';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import type { Image } from 'react-native-image-crop-picker';
import type {
  GalleryAdapter,
  GalleryResult,
  JpegOptions,
} from '../DeviceAdapters';
import { deleteIfExists } from './deleteIfExists';

/** At quality 1, Android returns a small image's original file, in its original format. */
const MAX_QUALITY = 0.99;
const EXIF_DATE_FORMAT = 'YYYY:MM:DD HH:mm:ss';

interface AndroidExif {
  DateTimeDigitized?: string | null;
  DateTime?: string | null;
}

/** iOS reports creationDate in Unix seconds. Android reports only EXIF dates, in local time. */
function getCaptureDate(image: Image): Date | null {
  if (image.creationDate) return new Date(Number(image.creationDate) * 1000);
  const exif: AndroidExif = image.exif ?? {};
  const exifDate = moment(
    exif.DateTimeDigitized ?? exif.DateTime ?? '',
    EXIF_DATE_FORMAT,
    true,
  );
  return exifDate.isValid() ? exifDate.toDate() : null;
}

function getErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}

async function pickPhoto({
  maxDimensionPx,
  quality,
}: JpegOptions): Promise<GalleryResult> {
  try {
    const image = await ImagePicker.openPicker({
      mediaType: 'photo',
      forceJpg: true,
      compressImageMaxWidth: maxDimensionPx,
      compressImageMaxHeight: maxDimensionPx,
      compressImageQuality: Math.min(quality, MAX_QUALITY),
      includeExif: Platform.OS === 'android',
    });
    return {
      status: 'picked',
      temporaryPath: image.path,
      capturedAt: getCaptureDate(image),
    };
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'E_PICKER_CANCELLED':
        return { status: 'cancelled' };
      case 'E_NO_LIBRARY_PERMISSION':
        return { status: 'permission_denied' };
      default:
        throw error;
    }
  }
}

async function deleteTemporaryFiles(): Promise<void> {
  if (Platform.OS === 'ios') {
    await ImagePicker.clean();
    return;
  }
  // On Android, clean() requests the storage permission up to Android 10 and deletes only the
  // first of these directories. The others hold the full-size copy and the resized copy.
  await Promise.all([
    deleteIfExists(`${CachesDirectoryPath}/react-native-image-crop-picker`),
    deleteIfExists(`${ExternalCachesDirectoryPath}/temp`),
    deleteIfExists(`${ExternalDirectoryPath}/Pictures`),
  ]);
}

export const gallery: GalleryAdapter = { pickPhoto, deleteTemporaryFiles };
