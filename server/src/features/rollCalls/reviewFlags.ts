import { and, eq, gt, gte, ne } from 'drizzle-orm';
import {
  reviewFlagEnum,
  rollCalls,
  type RollCallRow,
} from '../../db/schema.js';
import { LIMITS, SERVER_LIMITS } from '../../limits.js';
import { addMinutes } from '../../time.js';
import type { DriverTransaction } from '../drivers/driverTransaction.js';
import type { Vehicle } from '../vehicles/vehicleSchemas.js';
import { getRequiredColumn } from './draftMapping.js';

type ReviewFlag = RollCallRow['reviewFlags'][number];

/** Call it before the roll call is queued, so that the queries cannot match the roll call itself. */
export async function computeReviewFlags(
  transaction: DriverTransaction,
  rollCall: RollCallRow,
  vehicle: Vehicle,
): Promise<ReviewFlag[]> {
  const isFlagged: Record<ReviewFlag, boolean> = {
    positive_reading: getRequiredColumn(rollCall, 'readingMgL') > 0,
    earlier_positive_reading: await hasEarlierPositiveReading(transaction),
    health_check_failed: rollCall.ill || rollCall.fatigued || !rollCall.slept,
    gallery_photo: rollCall.photoSource === 'gallery',
    stale_photo:
      getRequiredColumn(rollCall, 'photoCapturedAt') <
      addMinutes(transaction.now, -LIMITS.stalePhotoMinutes),
    duplicate_photo: await isDuplicatePhoto(
      transaction,
      getRequiredColumn(rollCall, 'photoSha256'),
    ),
    odometer_mismatch:
      rollCall.kind === 'return'
        ? isOdometerMismatch(rollCall.startOdometerKm, rollCall.endOdometerKm)
        : isOdometerMismatch(vehicle.lastOdometerKm, rollCall.startOdometerKm),
  };
  return reviewFlagEnum.enumValues.filter(flag => isFlagged[flag]);
}

async function hasEarlierPositiveReading({
  database,
  driver,
  now,
}: DriverTransaction): Promise<boolean> {
  const windowStart = addMinutes(
    now,
    -SERVER_LIMITS.earlierPositiveReadingHours * 60,
  );
  const rowCount = await database.$count(
    rollCalls,
    and(
      eq(rollCalls.driverId, driver.id),
      gte(rollCalls.queuedAt, windowStart),
      gt(rollCalls.readingMgL, 0),
    ),
  );
  return rowCount > 0;
}

async function isDuplicatePhoto(
  { database, company }: DriverTransaction,
  photoSha256: string,
): Promise<boolean> {
  const rowCount = await database.$count(
    rollCalls,
    and(
      eq(rollCalls.photoSha256, photoSha256),
      eq(rollCalls.companyId, company.id),
      ne(rollCalls.status, 'draft'),
    ),
  );
  return rowCount > 0;
}

function isOdometerMismatch(
  previousKm: number | null,
  enteredKm: number | null,
): boolean {
  if (previousKm === null || enteredKm === null) return false;
  const differenceKm = Number((enteredKm - previousKm).toFixed(1));
  return differenceKm < 0 || differenceKm > LIMITS.odometerMismatchKm;
}
