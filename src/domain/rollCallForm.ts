import { HEALTH_QUESTIONS, type HealthQuestion } from './health';
import { LIMITS, type RollCallKind, type Trip, type Vehicle } from './models';
import { type OdometerError, parseOdometer } from './odometer';
import { countCharacters } from './text';
import { findVehicle } from './vehicles';

export interface RollCallFormValues extends Record<
  HealthQuestion,
  boolean | null
> {
  vehicleId: string | null;
  /** Null means "Now": the server records the approval time. */
  departedAt: string | null;
  expectedReturnAt: string;
  /** Null means "Now": the server records the queueing time. */
  returnedAt: string | null;
  /** The start odometer of a departure or the end odometer of a return, as typed. */
  odometerText: string;
  waypoints: string[];
  note: string;
}

export type RollCallFormField = keyof RollCallFormValues;

type RollCallFormError =
  | OdometerError
  | 'odometerBelowStart'
  | 'vehicleRequired'
  | 'expectedReturnBeforeDeparture'
  | 'timeInPast'
  | 'returnBeforeDeparture'
  | 'returnInFuture'
  | 'answerRequired'
  | 'noteTooLong';

type RollCallFormErrors = Partial<Record<RollCallFormField, RollCallFormError>>;

export interface RollCallFormContext {
  vehicles: Vehicle[];
  onDutyTrip: Trip | null;
  nowMs: number;
}

function validateVehicle(
  values: RollCallFormValues,
  { vehicles }: RollCallFormContext,
): RollCallFormErrors {
  return findVehicle(vehicles, values.vehicleId)
    ? {}
    : { vehicleId: 'vehicleRequired' };
}

function validateDeparture(
  values: RollCallFormValues,
  context: RollCallFormContext,
): RollCallFormErrors {
  const errors = validateVehicle(values, context);

  const { departedAt } = values;
  const departureMs = departedAt ? Date.parse(departedAt) : context.nowMs;
  const expectedReturnMs = Date.parse(values.expectedReturnAt);
  if (expectedReturnMs <= departureMs) {
    errors.expectedReturnAt = 'expectedReturnBeforeDeparture';
  } else if (expectedReturnMs <= context.nowMs) {
    errors.expectedReturnAt = 'timeInPast';
  }

  const odometer = parseOdometer(values.odometerText);
  if (odometer.error) errors.odometerText = odometer.error;
  return errors;
}

function validateReturn(
  values: RollCallFormValues,
  { onDutyTrip, nowMs }: RollCallFormContext,
): RollCallFormErrors {
  const errors: RollCallFormErrors = {};

  if (values.returnedAt) {
    const returnMs = Date.parse(values.returnedAt);
    if (returnMs > nowMs) errors.returnedAt = 'returnInFuture';
    if (
      onDutyTrip?.departedAt &&
      returnMs < Date.parse(onDutyTrip.departedAt)
    ) {
      errors.returnedAt = 'returnBeforeDeparture';
    }
  }

  const odometer = parseOdometer(values.odometerText);
  if (odometer.error) {
    errors.odometerText = odometer.error;
  } else if (onDutyTrip && odometer.value < onDutyTrip.startOdometerKm) {
    errors.odometerText = 'odometerBelowStart';
  }
  return errors;
}

/** While on duty, an out-of-hours roll call uses the trip's vehicle. */
function validateOutOfHours(
  values: RollCallFormValues,
  context: RollCallFormContext,
): RollCallFormErrors {
  return context.onDutyTrip ? {} : validateVehicle(values, context);
}

export function isNoteTooLong(note: string): boolean {
  return countCharacters(note.trim()) > LIMITS.noteMaxLength;
}

const VALIDATORS = {
  departure: validateDeparture,
  return: validateReturn,
  out_of_hours: validateOutOfHours,
};

export function validateRollCallForm(
  kind: RollCallKind,
  values: RollCallFormValues,
  context: RollCallFormContext,
): RollCallFormErrors {
  const errors = VALIDATORS[kind](values, context);

  for (const question of HEALTH_QUESTIONS) {
    if (values[question] === null) errors[question] = 'answerRequired';
  }
  if (isNoteTooLong(values.note)) {
    errors.note = 'noteTooLong';
  }
  return errors;
}

export function isRollCallFormValid(
  kind: RollCallKind,
  values: RollCallFormValues,
  context: RollCallFormContext,
): boolean {
  return Object.keys(validateRollCallForm(kind, values, context)).length === 0;
}

export interface FormFieldMessage {
  field: RollCallFormField;
  message: string;
}

const FORM_FIELDS_BY_API_FIELD: Record<string, RollCallFormField> = {
  vehicleId: 'vehicleId',
  departedAt: 'departedAt',
  expectedReturnAt: 'expectedReturnAt',
  returnedAt: 'returnedAt',
  startOdometerKm: 'odometerText',
  endOdometerKm: 'odometerText',
  note: 'note',
};

/** Maps a response's `fieldErrors` to form fields, omitting those that the form does not show. */
export function toFormFieldMessages(
  fieldErrors: Record<string, string>,
): FormFieldMessage[] {
  return Object.entries(fieldErrors).flatMap(([apiField, message]) => {
    const field = FORM_FIELDS_BY_API_FIELD[apiField];
    return field ? [{ field, message }] : [];
  });
}
