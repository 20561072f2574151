import type { Trip } from './models';
import { MINUTE_MS } from './time';

/** A return this late is often a forgotten one, so "Now" may not be its true time. */
const RETURN_TIME_CONFIRMATION_MINUTES = 120;

export function getOverdueMinutes(trip: Trip, nowMs: number): number {
  const overdueMs = nowMs - Date.parse(trip.expectedReturnAt);
  return Math.max(0, Math.floor(overdueMs / MINUTE_MS));
}

export function needsReturnTimeConfirmation(
  trip: Trip,
  nowMs: number,
): boolean {
  return getOverdueMinutes(trip, nowMs) > RETURN_TIME_CONFIRMATION_MINUTES;
}

/** Returns the elapsed fraction of the planned duration, from 0 to 1. */
export function getTripProgress(trip: Trip, nowMs: number): number {
  const endMs = Date.parse(trip.expectedReturnAt);
  if (nowMs >= endMs) return 1;

  const startMs = trip.departedAt ? Date.parse(trip.departedAt) : nowMs;
  return nowMs <= startMs ? 0 : (nowMs - startMs) / (endMs - startMs);
}
