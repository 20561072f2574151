import moment from 'moment';

import type { DailyDistance } from './models';
import { sumDistancesKm } from './odometer';
import type { SentRollCall } from './rollCalls';
import { ISO_DATE_FORMAT } from './time';

const MONTH_FORMAT = 'YYYY-MM';

export type HistoryItem = { key: string } & (
  | { type: 'month'; month: string }
  | { type: 'day'; date: string }
  | {
      type: 'rollCall';
      rollCall: SentRollCall;
      isFirstOfDay: boolean;
      isLastOfDay: boolean;
    }
);

/** Converts YYYY-MM-DD to YYYY-MM. */
export function toMonth(date: string): string {
  return date.slice(0, MONTH_FORMAT.length);
}

export function getLastDateOfMonth(month: string): string {
  return moment(month).endOf('month').format(ISO_DATE_FORMAT);
}

export function getRetentionStartDate(
  today: string,
  retentionDays: number,
): string {
  return moment(today).subtract(retentionDays, 'days').format(ISO_DATE_FORMAT);
}

/** Returns the months that can hold a retained record, newest first. */
export function listRetainedMonths(
  today: string,
  retentionDays: number,
): string[] {
  const currentMonth = toMonth(today);
  const oldestMonth = toMonth(getRetentionStartDate(today, retentionDays));
  const monthCount = moment(currentMonth).diff(oldestMonth, 'months') + 1;
  return Array.from({ length: monthCount }, (_, index) =>
    moment(currentMonth).subtract(index, 'months').format(MONTH_FORMAT),
  );
}

/** `period` is a date (YYYY-MM-DD) or a month (YYYY-MM). */
export function getTotalDistanceKm(
  dailyDistances: DailyDistance[],
  period: string,
): number {
  return sumDistancesKm(
    dailyDistances
      .filter(({ date }) => date.startsWith(period))
      .map(({ distanceKm }) => distanceKm),
  );
}

/** Returns one entry for each day of `month` up to `today`, with 0 for a day without a trip. */
export function listMonthDistances(
  dailyDistances: DailyDistance[],
  month: string,
  today: string,
): DailyDistance[] {
  const dates = Array.from(
    { length: moment(month).daysInMonth() },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
  return dates
    .filter(date => date <= today)
    .map(date => ({
      date,
      distanceKm: getTotalDistanceKm(dailyDistances, date),
    }));
}

/** Flattens roll calls, newest first, into list items with a header for each month and day. */
export function buildHistoryItems(rollCalls: SentRollCall[]): HistoryItem[] {
  const items: HistoryItem[] = [];

  rollCalls.forEach((rollCall, index) => {
    const { id, date } = rollCall;
    const month = toMonth(date);
    const previousDate = rollCalls[index - 1]?.date ?? '';
    const isFirstOfDay = date !== previousDate;
    const isLastOfDay = date !== rollCalls[index + 1]?.date;

    if (month !== toMonth(previousDate)) {
      items.push({ key: month, type: 'month', month });
    }
    if (isFirstOfDay) items.push({ key: date, type: 'day', date });
    items.push({
      key: id,
      type: 'rollCall',
      rollCall,
      isFirstOfDay,
      isLastOfDay,
    });
  });
  return items;
}
