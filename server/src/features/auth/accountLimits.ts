import { SERVER_LIMITS } from '../../limits.js';
import type { RateLimit } from './rateLimits.js';

const SECONDS_PER_HOUR = 3600;

/** The hourly limit comes first, so that a refusal reports the longer delay. */
export function getCodeDeliveryLimits(accountId: string): RateLimit[] {
  return [
    {
      name: 'hourly_codes',
      subject: accountId,
      maxCount: SERVER_LIMITS.signInCodesPerHour,
      windowSeconds: SECONDS_PER_HOUR,
    },
    {
      name: 'code_resend',
      subject: accountId,
      maxCount: 1,
      windowSeconds: SERVER_LIMITS.signInCodeResendSeconds,
    },
  ];
}

export function getWrongCodeLimit(accountId: string): RateLimit {
  return {
    name: 'wrong_codes',
    subject: accountId,
    maxCount: SERVER_LIMITS.wrongSignInCodesPerHour,
    windowSeconds: SECONDS_PER_HOUR,
  };
}
