import type { Clock } from '../src/clock.js';
import { addDays, addMinutes } from '../src/time.js';

/** 08:30 on 2 April 2027 in Japan, which is still 1 April in UTC. */
export const INITIAL_TIME = '2027-04-01T23:30:00.000Z';

export abstract class TestClock implements Clock {
  abstract now(): Date;

  /** Returns the ISO 8601 instant that is offsetMinutes after now. */
  getInstant(offsetMinutes = 0) {
    return addMinutes(this.now(), offsetMinutes).toISOString();
  }
}

/** Follows the system clock, like a server in another process. */
export class RunningClock extends TestClock {
  constructor(private readonly offsetDays = 0) {
    super();
  }

  now() {
    return addDays(new Date(), this.offsetDays);
  }
}

export class FakeClock extends TestClock {
  private epochMs = Date.parse(INITIAL_TIME);

  now() {
    return new Date(this.epochMs);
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
