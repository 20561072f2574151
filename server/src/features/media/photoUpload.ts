import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { orphanedPhotos, type RollCallRow } from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import { computeSha256 } from '../../sha256.js';
import { addMinutes } from '../../time.js';
import {
  runDriverTransaction,
  type DriverTransaction,
} from '../drivers/driverTransaction.js';
import {
  assertStatus,
  getRollCallRow,
  updateRollCall,
} from '../rollCalls/rollCallRepository.js';
import type { PhotoForm } from './photoForm.js';
import { reencodePhoto } from './photoProcessing.js';

/** Far longer than any upload, so that the purge cannot delete a photo that is being attached. */
const UNATTACHED_PHOTO_LIFETIME_MINUTES = 60;

interface Photo {
  photoKey: string;
  photoSha256: string;
  photoSource: PhotoForm['photoSource'];
  photoCapturedAt: Date;
}

/**
 * Returns the photoKey. The key is recorded as orphaned before the file is written and attached
 * afterwards, so a crash leaves neither a row without its file nor an untracked file.
 */
export async function uploadPhoto(
  context: AppContext,
  driverId: string,
  rollCallId: string,
  form: PhotoForm,
): Promise<string> {
  const jpeg = await reencodePhoto(form.photo);
  const photo: Photo = {
    photoKey: `${randomUUID()}.jpg`,
    photoSha256: computeSha256(jpeg),
    photoSource: form.photoSource,
    photoCapturedAt: form.capturedAt,
  };

  const existingKey = await runDriverTransaction(
    context,
    driverId,
    transaction => reservePhotoKey(transaction, rollCallId, photo),
  );
  if (existingKey) return existingKey;

  try {
    await context.mediaStorage.writePhoto(photo.photoKey, jpeg);
  } catch (error) {
    throw new AppError(
      'storage_unavailable',
      `Cannot write photoKey=${photo.photoKey}`,
      { cause: error },
    );
  }
  return runDriverTransaction(context, driverId, transaction =>
    attachPhoto(transaction, rollCallId, photo),
  );
}

/** Returns the existing key instead if the upload is a repeat. */
async function reservePhotoKey(
  transaction: DriverTransaction,
  rollCallId: string,
  photo: Photo,
): Promise<string | null> {
  const { database, company, now } = transaction;
  const rollCall = await getRollCallRow(transaction, rollCallId);
  if (hasPhoto(rollCall, photo)) return rollCall.photoKey;

  assertStatus(rollCall, 'draft', 'roll_call_not_draft');
  if (photo.photoSource === 'gallery' && !company.allowGalleryPhoto) {
    throw new AppError(
      'gallery_photo_not_allowed',
      `companyId=${company.id} has allowGalleryPhoto=false`,
    );
  }
  await database.insert(orphanedPhotos).values({
    photoKey: photo.photoKey,
    deletableAt: addMinutes(now, UNATTACHED_PHOTO_LIFETIME_MINUTES),
  });
  return null;
}

async function attachPhoto(
  transaction: DriverTransaction,
  rollCallId: string,
  photo: Photo,
): Promise<string> {
  const { database, now } = transaction;
  // Another request may have changed the roll call while the file was being written.
  const rollCall = await getRollCallRow(transaction, rollCallId);
  if (hasPhoto(rollCall, photo)) return rollCall.photoKey;

  assertStatus(rollCall, 'draft', 'roll_call_not_draft');
  await updateRollCall(transaction, rollCall, { ...photo, draftSavedAt: now });
  await database
    .delete(orphanedPhotos)
    .where(eq(orphanedPhotos.photoKey, photo.photoKey));
  if (rollCall.photoKey) {
    await database
      .insert(orphanedPhotos)
      .values({ photoKey: rollCall.photoKey, deletableAt: now });
  }
  return photo.photoKey;
}

function hasPhoto(
  rollCall: RollCallRow,
  photo: Photo,
): rollCall is RollCallRow & Photo {
  return (
    rollCall.photoSha256 === photo.photoSha256 &&
    rollCall.photoSource === photo.photoSource &&
    rollCall.photoCapturedAt?.getTime() === photo.photoCapturedAt.getTime()
  );
}
