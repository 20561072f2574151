import { NOW_MS, toInstant } from '../testing/factories';
import { createFormatters, formatStopwatch } from './formatters';
import { createI18n } from './i18n';

const [english, japanese] = ['en', 'ja'].map(language =>
  createFormatters(createI18n(language).t, language),
);

beforeAll(() => jest.useFakeTimers({ now: NOW_MS }));

it.each([
  ['formatTime', toInstant('17:05'), '17:05', '17:05'],
  ['formatDay', toInstant('00:00'), 'Today', '今日'],
  ['formatDay', toInstant('23:59', '2027-01-07'), 'Yesterday', '昨日'],
  ['formatDay', toInstant('00:00', '2027-01-09'), 'Tomorrow', '明日'],
  ['formatDay', toInstant('12:00', '2027-01-06'), 'Jan 6', '1月6日'],
  [
    'formatDay',
    toInstant('12:00', '2026-12-31'),
    'Dec 31, 2026',
    '2026年12月31日',
  ],
  ['formatDayTime', toInstant('17:30'), 'Today, 17:30', '今日 17:30'],
  ['formatShortDayTime', toInstant('17:30'), '17:30', '17:30'],
  [
    'formatShortDayTime',
    toInstant('01:00', '2027-01-09'),
    'Tomorrow, 01:00',
    '明日 01:00',
  ],
  ['formatLongDate', '2027-01-08', 'Friday, January 8', '1月8日（金）'],
  ['formatWeekday', '2027-01-08', 'Fri', '金'],
  ['formatMonth', '2027-01', 'January 2027', '2027年1月'],
  ['formatDuration', 5, '5 min', '5分'],
  ['formatDuration', 120, '2 h', '2時間'],
  ['formatDuration', 125, '2 h 5 min', '2時間5分'],
  ['formatDistance', 12_150.5, '12,150.5\u00A0km', '12,150.5\u00A0km'],
  ['formatReadingWithUnit', 0, '0.00\u00A0mg/L', '0.00\u00A0mg/L'],
  ['formatList', ['A', 'B'], 'A, B', 'A、B'],
])(
  '%s(%j) is "%s" or "%s"',
  (formatterName, value, expectedEnglish, expectedJapanese) => {
    expect(english[formatterName](value)).toBe(expectedEnglish);
    expect(japanese[formatterName](value)).toBe(expectedJapanese);
  },
);

it.each([
  [toInstant('18:30'), 'Today, 17:30 → 18:30'],
  [toInstant('01:00', '2027-01-09'), 'Today, 17:30 → Tomorrow, 01:00'],
])('formats a time change to %s as "%s"', (nextTime, expectedText) => {
  expect(english.formatTimeChange(toInstant('17:30'), nextTime)).toBe(
    expectedText,
  );
});

it.each([
  [42_999, '0:42'],
  [605_000, '10:05'],
  [-3000, '0:00'],
])('formats a stopwatch at %d ms as %s', (durationMs, expectedText) => {
  expect(formatStopwatch(durationMs)).toBe(expectedText);
});
