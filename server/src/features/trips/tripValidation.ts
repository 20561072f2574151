import type { TripRow } from '../../db/schema.js';
import type { FieldErrors } from '../../http/appError.js';
import {
  FIELD_MESSAGES,
  formatEndOdometerMessage,
} from '../../http/fieldMessages.js';

interface TripValues {
  departedAt: Date | null;
  returnedAt: Date | null;
  startOdometerKm: number | null;
  endOdometerKm: number | null;
}

/** Validates a return against its departure and the current time. Null values are skipped. */
export function getReturnErrors(
  { departedAt, returnedAt, startOdometerKm, endOdometerKm }: TripValues,
  now: Date,
): FieldErrors {
  const errors: FieldErrors = {};
  if (returnedAt && returnedAt > now) {
    errors.returnedAt = FIELD_MESSAGES.timeInFuture;
  } else if (returnedAt && departedAt && returnedAt < departedAt) {
    errors.returnedAt = FIELD_MESSAGES.returnBeforeDeparture;
  }
  if (
    endOdometerKm !== null &&
    startOdometerKm !== null &&
    endOdometerKm < startOdometerKm
  ) {
    errors.endOdometerKm = formatEndOdometerMessage(startOdometerKm);
  }
  return errors;
}

export function getScheduleErrors({
  departedAt,
  expectedReturnAt,
}: Pick<TripRow, 'departedAt' | 'expectedReturnAt'>): FieldErrors {
  return departedAt && expectedReturnAt <= departedAt
    ? { expectedReturnAt: FIELD_MESSAGES.expectedReturnNotAfterDeparture }
    : {};
}
