import type { TFunction } from 'i18next';
import moment, { type Moment } from 'moment';
// Metro cannot follow moment's dynamic locale loading.
import 'moment/locale/ja';

import { formatKilometers } from '../domain/odometer';
import { formatReading, READING_UNIT } from '../domain/reading';
import { SECOND_MS } from '../domain/time';

/** An ISO 8601 string or milliseconds since the epoch. */
type Time = string | number;

export interface Formatters {
  /** "17:30" */
  formatTime(time: Time): string;
  /** "Today", "Tomorrow" or "Jan 8" */
  formatDay(time: Time): string;
  /** "Today, 17:30" */
  formatDayTime(time: Time): string;
  /** "17:30" for today, otherwise "Jan 8, 17:30" */
  formatShortDayTime(time: Time): string;
  /** "Today, 17:30 → 18:30" */
  formatTimeChange(previousTime: Time, nextTime: Time): string;
  /** "Friday, January 8" */
  formatLongDate(time: Time): string;
  /** "Jan 8, 2027" */
  formatDateWithYear(time: Time): string;
  /** "Fri" */
  formatWeekday(time: Time): string;
  /** "January 2027" */
  formatMonth(time: Time): string;
  /** "2 h 5 min" */
  formatDuration(totalMinutes: number): string;
  formatDistance(kilometers: number): string;
  formatReadingWithUnit(readingMgL: number | null): string;
  formatList(items: string[]): string;
}

const RELATIVE_DAY_KEYS = [
  'time.yesterday',
  'time.today',
  'time.tomorrow',
] as const;

/** Formats a duration as "0:42". A negative one, from a wrong phone clock, is shown as "0:00". */
export function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** All times are shown in the phone's time zone, on a 24-hour clock. */
export function createFormatters(t: TFunction, language: string): Formatters {
  function toMoment(time: Time): Moment {
    return moment(time).locale(language);
  }

  function formatTime(time: Time): string {
    return toMoment(time).format('HH:mm');
  }

  function formatDay(time: Time): string {
    const day = toMoment(time).startOf('day');
    const today = moment().startOf('day');
    const relativeDayKey = RELATIVE_DAY_KEYS[day.diff(today, 'days') + 1];
    if (relativeDayKey) return t(relativeDayKey);
    return day.format(
      t(
        day.isSame(today, 'year')
          ? 'time.dateFormat'
          : 'time.dateWithYearFormat',
      ),
    );
  }

  function formatDayTime(time: Time): string {
    return t('time.dayTime', { day: formatDay(time), time: formatTime(time) });
  }

  function formatRelativeTo(time: Time, referenceTime: Time): string {
    return moment(time).isSame(referenceTime, 'day')
      ? formatTime(time)
      : formatDayTime(time);
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('time.minutes', { minutes });
    return minutes === 0
      ? t('time.hours', { hours })
      : t('time.hoursMinutes', { hours, minutes });
  }

  return {
    formatTime,
    formatDay,
    formatDayTime,
    formatDuration,
    formatShortDayTime: time => formatRelativeTo(time, Date.now()),
    formatTimeChange: (previousTime, nextTime) =>
      `${formatDayTime(previousTime)} → ${formatRelativeTo(nextTime, previousTime)}`,
    formatLongDate: time => toMoment(time).format(t('time.longDateFormat')),
    formatDateWithYear: time =>
      toMoment(time).format(t('time.dateWithYearFormat')),
    formatWeekday: time => toMoment(time).format('ddd'),
    formatMonth: time => toMoment(time).format(t('time.monthFormat')),
    formatDistance: kilometers => `${formatKilometers(kilometers)}\u00A0km`,
    formatReadingWithUnit: readingMgL =>
      `${formatReading(readingMgL)}\u00A0${READING_UNIT}`,
    formatList: items => items.join(t('common.listSeparator')),
  };
}
