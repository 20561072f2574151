import { UNANSWERED_HEALTH } from './health';
import type { Driver, RollCall, RollCallKind, Trip, Vehicle } from './models';
import { formatKilometers } from './odometer';
import type { RollCallFormContext, RollCallFormValues } from './rollCallForm';
import {
  combineDayAndTime,
  HOUR_MS,
  roundUpToMinutes,
  toIsoString,
} from './time';
import { findVehicle } from './vehicles';

const FIRST_TRIP_DURATION_MS = 8 * HOUR_MS;
const MIN_SUGGESTED_DURATION_MS = HOUR_MS;
const SUGGESTION_STEP_MINUTES = 5;

export interface PrefillContext extends RollCallFormContext {
  driver: Driver;
  lastTrip: Trip | null;
}

function getPlannedDurationMs(trip: Trip | null): number {
  if (!trip?.departedAt) return FIRST_TRIP_DURATION_MS;
  const durationMs =
    Date.parse(trip.expectedReturnAt) - Date.parse(trip.departedAt);
  return Math.max(durationMs, MIN_SUGGESTED_DURATION_MS);
}

function suggestExpectedReturnMs(lastTrip: Trip | null, nowMs: number): number {
  if (lastTrip) {
    const usualTimeMs = combineDayAndTime(
      nowMs,
      Date.parse(lastTrip.expectedReturnAt),
    );
    if (usualTimeMs - nowMs >= MIN_SUGGESTED_DURATION_MS) return usualTimeMs;
  }
  return roundUpToMinutes(
    nowMs + getPlannedDurationMs(lastTrip),
    SUGGESTION_STEP_MINUTES,
  );
}

/** `vehicles` holds only active vehicles, so an inactive one is never suggested. */
export function suggestVehicle({
  vehicles,
  driver,
  lastTrip,
}: PrefillContext): Vehicle | undefined {
  return (
    findVehicle(vehicles, driver.defaultVehicleId) ??
    findVehicle(vehicles, lastTrip?.vehicleId)
  );
}

function suggestWaypoints({ driver, lastTrip }: PrefillContext): string[] {
  if (driver.defaultWaypoints.length > 0) return driver.defaultWaypoints;
  return lastTrip?.waypoints ?? [];
}

export function toOdometerText(odometerKm?: number | null): string {
  return typeof odometerKm === 'number' ? formatKilometers(odometerKm) : '';
}

/** Health answers are never pre-filled: the driver declares them for each roll call. */
export function prefillForm(
  kind: RollCallKind,
  context: PrefillContext,
): RollCallFormValues {
  const vehicle = suggestVehicle(context);
  return {
    vehicleId: context.onDutyTrip?.vehicleId ?? vehicle?.id ?? null,
    departedAt: null,
    expectedReturnAt: toIsoString(
      suggestExpectedReturnMs(context.lastTrip, context.nowMs),
    ),
    returnedAt: null,
    odometerText:
      kind === 'departure' ? toOdometerText(vehicle?.lastOdometerKm) : '',
    waypoints: suggestWaypoints(context),
    ...UNANSWERED_HEALTH,
    note: '',
  };
}

/** Returns the entries of a sent roll call, for its redo. */
export function prefillFormFromRollCall(
  rollCall: RollCall,
  nowMs: number,
): RollCallFormValues {
  const odometerKm =
    rollCall.kind === 'return'
      ? rollCall.endOdometerKm
      : rollCall.startOdometerKm;
  return {
    vehicleId: rollCall.vehicleId,
    departedAt: rollCall.departedAt,
    expectedReturnAt:
      rollCall.expectedReturnAt ??
      toIsoString(suggestExpectedReturnMs(null, nowMs)),
    returnedAt: rollCall.returnedAt,
    odometerText: toOdometerText(odometerKm),
    waypoints: rollCall.waypoints,
    ...rollCall.health,
    note: rollCall.note,
  };
}
