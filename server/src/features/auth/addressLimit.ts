import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { AppContext } from '../../context.js';
import { AppError } from '../../http/appError.js';
import type { ErrorCode } from '../../http/errorCatalog.js';
import { SERVER_LIMITS } from '../../limits.js';
import {
  assertBelowRateLimit,
  consumeRateLimit,
  type RateLimit,
} from './rateLimits.js';

const COUNTED_FAILURES: ErrorCode[] = [
  'company_not_found',
  'not_on_roster',
  'sign_in_code_invalid',
  'sign_in_code_expired',
];

/** Counts only failed attempts, because all drivers at a depot can share one IP address. */
export async function limitFailuresByAddress<Result>(
  { database, clock }: AppContext,
  request: Request,
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  const limit: RateLimit = {
    name: 'address_failures',
    subject: getClientNetwork(request.ip),
    maxCount: SERVER_LIMITS.addressFailureMaxCount,
    windowSeconds: SERVER_LIMITS.addressFailureWindowMinutes * 60,
  };
  await assertBelowRateLimit(database, limit, clock.now());
  try {
    const result = await runAttempt();
    // Concurrent guesses all pass the first check, so a success is checked against their failures.
    await assertBelowRateLimit(database, limit, clock.now());
    return result;
  } catch (error) {
    if (error instanceof AppError && COUNTED_FAILURES.includes(error.code)) {
      await consumeRateLimit(database, limit, clock.now());
    }
    throw error;
  }
}

/** One IPv6 subscriber controls a whole /64 prefix. */
function getClientNetwork(ip = ''): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
