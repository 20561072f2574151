import { MINUTE_MS } from '../domain/time';

interface ResponseTiming {
  /** The response's Date header. */
  serverDate: string;
  sentAtMs: number;
  receivedAtMs: number;
}

/**
 * Returns the server's time minus the phone's, rounded to minutes. A `serverDate` between `sentAtMs`
 * and `receivedAtMs` gives 0, so a slow response does not count as an offset.
 */
export function calculateClockOffsetMs({
  serverDate,
  sentAtMs,
  receivedAtMs,
}: ResponseTiming): number {
  const serverTimeMs = Date.parse(serverDate);
  if (Number.isNaN(serverTimeMs)) return 0;

  const phoneTimeMs = Math.min(Math.max(serverTimeMs, sentAtMs), receivedAtMs);
  return Math.round((serverTimeMs - phoneTimeMs) / MINUTE_MS) * MINUTE_MS;
}
