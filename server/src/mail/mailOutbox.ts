import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Queryable } from '../db/database.js';
import { mailOutbox } from '../db/schema.js';
import { addDays } from '../time.js';
import type { Mail } from './mailer.js';

const DELIVERY_PERIOD_DAYS = 30;
const MAX_RETRY_DELAY_MINUTES = 15;

/** Call it in the transaction of the change that the mail reports. */
export async function enqueueMail(
  transaction: Queryable,
  mail: Mail,
  now: Date,
): Promise<void> {
  await transaction.insert(mailOutbox).values({
    recipient: mail.to,
    subject: mail.subject,
    body: mail.text,
    nextAttemptAt: now,
    expiresAt: addDays(now, DELIVERY_PERIOD_DAYS),
  });
}

/** Delivers every due mail at least once. */
export async function deliverOutboxMail(
  context: AppContext,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const mail = await claimDueMail(context.database, context.clock.now());
    if (!mail) return;
    try {
      await context.mailer.sendMail({
        to: mail.recipient,
        subject: mail.subject,
        text: mail.body,
      });
      await context.database
        .delete(mailOutbox)
        .where(eq(mailOutbox.id, mail.id));
    } catch (error) {
      context.logger.error(
        { err: error, mailId: mail.id, attemptCount: mail.attemptCount },
        'Outbox delivery failed',
      );
    }
  }
}

/** Scheduling the retry before the attempt also hides the mail from other processes. */
async function claimDueMail(
  database: Queryable,
  now: Date,
): Promise<typeof mailOutbox.$inferSelect | undefined> {
  const dueMailId = database
    .select({ id: mailOutbox.id })
    .from(mailOutbox)
    .where(
      and(lte(mailOutbox.nextAttemptAt, now), gt(mailOutbox.expiresAt, now)),
    )
    .orderBy(mailOutbox.nextAttemptAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const attemptCount = sql`${mailOutbox.attemptCount} + 1`;
  const [mail] = await database
    .update(mailOutbox)
    .set({
      attemptCount,
      nextAttemptAt: sql`${now}::timestamptz + make_interval(mins => least(${attemptCount}, ${MAX_RETRY_DELAY_MINUTES}))`,
    })
    .where(eq(mailOutbox.id, dueMailId))
    .returning();
  return mail;
}
