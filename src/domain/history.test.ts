import { buildRollCall } from '../testing/factories';
import {
  buildHistoryItems,
  getLastDateOfMonth,
  getTotalDistanceKm,
  listMonthDistances,
  listRetainedMonths,
} from './history';

const DAILY_DISTANCES = [
  { date: '2026-12-31', distanceKm: 80 },
  { date: '2027-01-01', distanceKm: 0.1 },
  { date: '2027-01-03', distanceKm: 0.2 },
];

describe('buildHistoryItems', () => {
  const items = buildHistoryItems([
    buildRollCall({ id: 'd', date: '2027-01-02' }),
    buildRollCall({ id: 'c', date: '2027-01-02' }),
    buildRollCall({ id: 'b', date: '2027-01-01' }),
    buildRollCall({ id: 'a', date: '2026-01-31' }),
  ]);

  it('puts a header before each month and each company day', () => {
    expect(items.map(({ key }) => key)).toEqual([
      '2027-01',
      '2027-01-02',
      'd',
      'c',
      '2027-01-01',
      'b',
      '2026-01',
      '2026-01-31',
      'a',
    ]);
  });

  it('marks the boundaries of each day', () => {
    expect(items.filter(({ type }) => type === 'rollCall')).toMatchObject([
      { isFirstOfDay: true, isLastOfDay: false },
      { isFirstOfDay: false, isLastOfDay: true },
      { isFirstOfDay: true, isLastOfDay: true },
      { isFirstOfDay: true, isLastOfDay: true },
    ]);
  });
});

it.each([
  ['2027-01', 0.3],
  ['2026-12-31', 80],
  ['2026-11', 0],
])('totals the distance of %s as exactly %d km', (period, expectedKm) => {
  expect(getTotalDistanceKm(DAILY_DISTANCES, period)).toBe(expectedKm);
});

it("lists a month's distances up to today, with 0 for a day without a trip", () => {
  const days = listMonthDistances(DAILY_DISTANCES, '2027-01', '2027-01-04');

  expect(days.map(({ distanceKm }) => distanceKm)).toEqual([0.1, 0, 0.2, 0]);
});

it.each([
  ['2027-01-08', 7, ['2027-01']],
  ['2027-01-08', 8, ['2027-01', '2026-12']],
  ['2027-03-31', 60, ['2027-03', '2027-02', '2027-01']],
])(
  'on %s with %d retention days, lists the months %j',
  (today, retentionDays, expectedMonths) => {
    expect(listRetainedMonths(today, retentionDays)).toEqual(expectedMonths);
  },
);

it('ends February of a leap year on the 29th', () => {
  expect(getLastDateOfMonth('2028-02')).toBe('2028-02-29');
});
