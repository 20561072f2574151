import type { RollCallRow } from '../../db/schema.js';
import type { FieldErrors } from '../../http/appError.js';
import { FIELD_MESSAGES } from '../../http/fieldMessages.js';
import { getReturnErrors } from '../trips/tripValidation.js';
import type { Vehicle } from '../vehicles/vehicleSchemas.js';
import { getRequiredColumn } from './draftMapping.js';

/** Applies the rules that a draft may violate and a queued roll call may not. */
export function getEntryErrors(
  rollCall: RollCallRow,
  vehicle: Vehicle,
  now: Date,
): FieldErrors {
  return {
    ...(rollCall.readingMgL === null && {
      readingMgL: FIELD_MESSAGES.required,
    }),
    ...(rollCall.kind === 'departure' &&
      getDepartureErrors(rollCall, vehicle, now)),
    ...(rollCall.kind === 'return' && getReturnErrors(rollCall, now)),
  };
}

function getDepartureErrors(
  rollCall: RollCallRow,
  vehicle: Vehicle,
  now: Date,
): FieldErrors {
  const errors: FieldErrors = {};
  if (!vehicle.active) errors.vehicleId = FIELD_MESSAGES.vehicleUnavailable;

  const expectedReturnAt = getRequiredColumn(rollCall, 'expectedReturnAt');
  if (expectedReturnAt <= (rollCall.departedAt ?? now)) {
    errors.expectedReturnAt = FIELD_MESSAGES.expectedReturnNotAfterDeparture;
  } else if (expectedReturnAt <= now) {
    errors.expectedReturnAt = FIELD_MESSAGES.timeNotInFuture;
  }
  return errors;
}
