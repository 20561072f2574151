import sharp from 'sharp';
import { AppError } from '../../http/appError.js';
import { SERVER_LIMITS } from '../../limits.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// Each photo is decoded once, so the cache of libvips would only hold memory.
sharp.cache(false);

/** Decodes the upload, applies its orientation and drops EXIF, which can hold a home's location. */
export async function reencodePhoto(upload: Buffer): Promise<Buffer> {
  // Checked before sharp, so that an upload never reaches the decoders of other formats.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new AppError(
      'photo_invalid',
      'The photo does not start with the JPEG signature',
    );
  }

  // Some phones write JPEGs that decode with warnings, which sharp rejects by default.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDecodingError);
  if (width * height > SERVER_LIMITS.photoMaxPixels) {
    throw new AppError(
      'photo_too_large',
      `The photo exceeds photoMaxPixels: width=${width}, height=${height}`,
    );
  }

  const maxEdge = SERVER_LIMITS.storedPhotoMaxEdgePixels;
  return image
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(throwDecodingError);
}

function throwDecodingError(cause: unknown): never {
  throw new AppError('photo_invalid', 'JPEG decoding failed', { cause });
}
