import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Queryable } from '../../db/database.js';
import { signInCodes } from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/appError.js';
import { LIMITS, SERVER_LIMITS } from '../../limits.js';
import type { Locale } from '../../locale.js';
import { addMinutes } from '../../time.js';
import { getCodeDeliveryLimits, getWrongCodeLimit } from './accountLimits.js';
import { lockActiveAccount, type Roster } from './accounts.js';
import type { AccountIdentity, Credentials } from './authSchemas.js';
import { createAuthSession } from './authSessions.js';
import {
  assertBelowRateLimit,
  consumeRateLimit,
  refundRateLimit,
  resetRateLimits,
} from './rateLimits.js';
import { createSignInCodeMail } from './signInCodeMail.js';

type StoredCode = typeof signInCodes.$inferSelect;

/** If the delivery fails, the previous code stays valid and no limit is consumed. */
export async function sendSignInCode(
  context: AppContext,
  roster: Roster,
  identity: AccountIdentity,
  locale: Locale,
): Promise<void> {
  const { database, clock, mailer } = context;
  const accountId = await runTransaction(database, async transaction => {
    const lockedAccountId = await lockActiveAccount(
      transaction,
      roster,
      identity,
    );
    for (const limit of getCodeDeliveryLimits(lockedAccountId))
      await consumeRateLimit(transaction, limit, clock.now());
    return lockedAccountId;
  });

  const signInCode = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(
    LIMITS.signInCodeLength,
    '0',
  );
  try {
    await mailer.sendMail(
      createSignInCodeMail(identity.email, signInCode, locale),
    );
  } catch (error) {
    for (const limit of getCodeDeliveryLimits(accountId))
      await refundRateLimit(database, limit);
    throw error;
  }

  const storedCode: StoredCode = {
    accountId,
    codeHmac: computeCodeHmac(context, accountId, signInCode).toString('hex'),
    failedAttemptCount: 0,
    expiresAt: addMinutes(clock.now(), LIMITS.signInCodeLifetimeMinutes),
  };
  await database
    .insert(signInCodes)
    .values(storedCode)
    .onConflictDoUpdate({ target: signInCodes.accountId, set: storedCode });
}

export async function verifySignInCode(
  context: AppContext,
  roster: Roster,
  credentials: Credentials,
): Promise<{ accountId: string; token: string }> {
  const result = await runTransaction(context.database, async transaction => {
    const accountId = await lockActiveAccount(transaction, roster, credentials);
    const now = context.clock.now();
    await assertBelowRateLimit(transaction, getWrongCodeLimit(accountId), now);
    const storedCode = await getUsableCode(transaction, accountId, now);

    const submittedHmac = computeCodeHmac(
      context,
      accountId,
      credentials.signInCode,
    );
    if (
      !timingSafeEqual(submittedHmac, Buffer.from(storedCode.codeHmac, 'hex'))
    ) {
      // Returned instead of thrown, so that the transaction commits the failed attempt.
      return recordFailedAttempt(transaction, storedCode, now);
    }

    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.accountId, accountId));
    await resetRateLimits(transaction, [
      ...getCodeDeliveryLimits(accountId),
      getWrongCodeLimit(accountId),
    ]);
    const account =
      roster === 'driver' ? { driverId: accountId } : { officerId: accountId };
    const { token } = await createAuthSession(transaction, account, now);
    return { accountId, token };
  });
  if (result instanceof AppError) throw result;
  return result;
}

async function getUsableCode(
  transaction: Queryable,
  accountId: string,
  now: Date,
): Promise<StoredCode> {
  const [storedCode] = await transaction
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.accountId, accountId));
  if (
    !storedCode ||
    storedCode.expiresAt <= now ||
    storedCode.failedAttemptCount >= SERVER_LIMITS.signInCodeMaxAttempts
  ) {
    throw new AppError(
      'sign_in_code_expired',
      `No usable sign-in code exists for accountId=${accountId}`,
    );
  }
  return storedCode;
}

async function recordFailedAttempt(
  transaction: Queryable,
  storedCode: StoredCode,
  now: Date,
): Promise<AppError> {
  const { accountId } = storedCode;
  const failedAttemptCount = storedCode.failedAttemptCount + 1;
  await transaction
    .update(signInCodes)
    .set({ failedAttemptCount })
    .where(eq(signInCodes.accountId, accountId));
  await consumeRateLimit(transaction, getWrongCodeLimit(accountId), now);
  return new AppError(
    failedAttemptCount < SERVER_LIMITS.signInCodeMaxAttempts
      ? 'sign_in_code_invalid'
      : 'sign_in_code_expired',
    `Wrong signInCode for accountId=${accountId}: failedAttemptCount=${failedAttemptCount}`,
  );
}

function computeCodeHmac(
  { config }: AppContext,
  accountId: string,
  signInCode: string,
): Buffer {
  return createHmac('sha256', config.secretKey)
    .update(`sign-in-code:${accountId}:${signInCode}`)
    .digest();
}
