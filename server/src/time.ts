import { TZDate, tzOffset } from '@date-fns/tz';

export function addSeconds(instant: Date, secondCount: number): Date {
  return new Date(instant.getTime() + secondCount * 1000);
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return addSeconds(instant, minuteCount * 60);
}

/** Adds periods of 24 hours, regardless of daylight saving time. */
export function addDays(instant: Date, dayCount: number): Date {
  return addMinutes(instant, dayCount * 24 * 60);
}

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  return tzOffset(timeZone, instant);
}

/** Returns `YYYY-MM-DD HH:mm` in timeZone. */
export function formatLocalDateTime(instant: Date, timeZone: string): string {
  return addMinutes(instant, getUtcOffsetMinutes(instant, timeZone))
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}

/** Returns `YYYY-MM-DD` in timeZone. */
export function formatLocalDate(instant: Date, timeZone: string): string {
  return formatLocalDateTime(instant, timeZone).slice(0, 10);
}

/** Returns the first instant of a `YYYY-MM-DD` date in timeZone. */
export function getStartOfDay(date: string, timeZone: string): Date {
  return toLocalMidnight(new Date(date), timeZone);
}

export function getStartOfNextDay(date: string, timeZone: string): Date {
  return toLocalMidnight(addDays(new Date(date), 1), timeZone);
}

function toLocalMidnight(utcMidnight: Date, timeZone: string): Date {
  const localMidnight = new TZDate(
    utcMidnight.getUTCFullYear(),
    utcMidnight.getUTCMonth(),
    utcMidnight.getUTCDate(),
    timeZone,
  );
  return new Date(localMidnight.getTime());
}
