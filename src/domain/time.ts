import moment from 'moment';

import type { Company } from './models';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function roundUpToMinutes(timeMs: number, stepMinutes: number): number {
  const stepMs = stepMinutes * MINUTE_MS;
  return Math.ceil(timeMs / stepMs) * stepMs;
}

/** Returns the instant on the local day of `dayMs` that has the local hour and minute of `clockTimeMs`. */
export function combineDayAndTime(dayMs: number, clockTimeMs: number): number {
  const clockTime = new Date(clockTimeMs);
  return new Date(dayMs).setHours(
    clockTime.getHours(),
    clockTime.getMinutes(),
    0,
    0,
  );
}

/** Returns the date of `timeMs` in the company's time zone, as YYYY-MM-DD. */
export function getCompanyDate(company: Company, timeMs: number): string {
  return moment(timeMs)
    .utcOffset(company.utcOffsetMinutes)
    .format(ISO_DATE_FORMAT);
}
