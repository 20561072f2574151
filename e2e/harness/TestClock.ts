import type { Clock } from '../../server/src/clock';

/** A Tuesday, at an hour when the date in UTC is still Monday. */
export const START_TIME = new Date('2027-01-12T08:00:00+09:00');

/** Runs at normal speed from START_TIME, and can be moved. */
export class TestClock implements Clock {
  private offsetMs = START_TIME.getTime() - Date.now();

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }
}
