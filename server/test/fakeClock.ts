import type { Clock } from '../src/clock.js';
import { addMinutes } from '../src/time.js';

/** 08:30 on 2 April 2027 in Japan, which is still 1 April in UTC. */
export const INITIAL_TIME = '2027-04-01T23:30:00.000Z';

export class FakeClock implements Clock {
  private epochMs = Date.parse(INITIAL_TIME);

  now() {
    return new Date(this.epochMs);
  }

  /** Returns the ISO 8601 instant that is offsetMinutes after now. */
  getInstant(offsetMinutes = 0) {
    return addMinutes(this.now(), offsetMinutes).toISOString();
  }

  setTime(instant: string) {
    this.epochMs = Date.parse(instant);
  }

  advanceMilliseconds(millisecondCount: number) {
    this.epochMs += millisecondCount;
  }

  advanceSeconds(secondCount: number) {
    this.advanceMilliseconds(secondCount * 1000);
  }

  advanceMinutes(minuteCount: number) {
    this.advanceSeconds(minuteCount * 60);
  }

  advanceDays(dayCount: number) {
    this.advanceMinutes(dayCount * 24 * 60);
  }
}
