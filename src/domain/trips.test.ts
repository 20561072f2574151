import { buildTrip, toInstant, toTimeMs } from '../testing/factories';
import {
  getOverdueMinutes,
  getTripProgress,
  needsReturnTimeConfirmation,
} from './trips';

describe('a trip from 08:00 to 16:00', () => {
  const trip = buildTrip({
    departedAt: toInstant('08:00'),
    expectedReturnAt: toInstant('16:00'),
  });

  it.each([
    ['15:00', 0],
    ['16:00', 0],
    ['17:05', 65],
  ])('at %s is %d minutes overdue', (clockTime, expectedMinutes) => {
    expect(getOverdueMinutes(trip, toTimeMs(clockTime))).toBe(expectedMinutes);
  });

  it.each([
    ['07:00', 0],
    ['10:00', 0.25],
    ['17:00', 1],
  ])('at %s has the progress %d', (clockTime, expectedProgress) => {
    expect(getTripProgress(trip, toTimeMs(clockTime))).toBe(expectedProgress);
  });

  it('needs its return time confirmed only after 18:00', () => {
    expect(needsReturnTimeConfirmation(trip, toTimeMs('18:00'))).toBe(false);
    expect(needsReturnTimeConfirmation(trip, toTimeMs('18:01'))).toBe(true);
  });
});
