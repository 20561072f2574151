import { buildCompany } from '../testing/factories';
import { getCompanyDate } from './time';

it.each([
  [540, '2027-01-08'],
  [0, '2027-01-07'],
  [-480, '2027-01-07'],
])(
  'gives 23:30 UTC the company date of utcOffsetMinutes=%d, %s',
  (utcOffsetMinutes, expectedDate) => {
    const timeMs = Date.parse('2027-01-07T23:30:00Z');

    expect(getCompanyDate(buildCompany({ utcOffsetMinutes }), timeMs)).toBe(
      expectedDate,
    );
  },
);
