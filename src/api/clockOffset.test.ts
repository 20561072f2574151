import { MINUTE_MS } from '../domain/time';
import { calculateClockOffsetMs } from './clockOffset';

it.each([
  ['Fri, 08 Jan 2027 11:20:00 GMT', -40],
  ['Fri, 08 Jan 2027 12:00:01 GMT', 0],
  ['Fri, 08 Jan 2027 12:05:20 GMT', 0],
  ['Fri, 08 Jan 2027 12:15:00 GMT', 10],
  ['', 0],
])(
  'gives serverDate="%s" an offset of %d minutes for a request from 12:00 to 12:05',
  (serverDate, expectedMinutes) => {
    const offsetMs = calculateClockOffsetMs({
      serverDate,
      sentAtMs: Date.parse('2027-01-08T12:00:00Z'),
      receivedAtMs: Date.parse('2027-01-08T12:05:00Z'),
    });

    expect(offsetMs).toBe(expectedMinutes * MINUTE_MS);
  },
);
