import { expect, it } from 'vitest';
import {
  formatLocalDateTime,
  getStartOfDay,
  getStartOfNextDay,
} from './time.js';

it('formats an instant in a zone with a 45-minute offset', () => {
  expect(
    formatLocalDateTime(new Date('2027-04-01T23:30:00Z'), 'Asia/Kathmandu'),
  ).toBe('2027-04-02 05:15');
});

it('gives 23 hours to the day on which daylight saving time starts', () => {
  const bounds = [
    getStartOfDay('2027-03-14', 'America/New_York'),
    getStartOfNextDay('2027-03-14', 'America/New_York'),
  ];

  expect(bounds).toEqual([
    new Date('2027-03-14T05:00:00Z'),
    new Date('2027-03-15T04:00:00Z'),
  ]);
});
