import { and, eq, gt, gte, inArray, lte, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../../db/database.js';
import { rateLimits } from '../../db/schema.js';
import { RateLimitError } from '../../http/appError.js';
import { addSeconds } from '../../time.js';

/** A fixed-window counter that follows the injected clock and can join a transaction. */
export interface RateLimit {
  name: string;
  subject: string;
  maxCount: number;
  windowSeconds: number;
}

/** Throws a RateLimitError if the current window allows no further event. */
export async function assertBelowRateLimit(
  database: Queryable,
  limit: RateLimit,
  now: Date,
): Promise<void> {
  const [counter] = await database
    .select()
    .from(rateLimits)
    .where(
      and(
        eq(rateLimits.key, getKey(limit)),
        gte(rateLimits.eventCount, limit.maxCount),
        gt(rateLimits.expiresAt, now),
      ),
    );
  if (counter) throw createError(limit, counter.expiresAt, now);
}

/** Atomically counts one event, and throws a RateLimitError if the event exceeds maxCount. */
export async function consumeRateLimit(
  database: Queryable,
  limit: RateLimit,
  now: Date,
): Promise<void> {
  const hasWindowEnded = lte(rateLimits.expiresAt, now);
  const counter = getOnlyRow(
    await database
      .insert(rateLimits)
      .values({
        key: getKey(limit),
        eventCount: 1,
        expiresAt: addSeconds(now, limit.windowSeconds),
      })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          eventCount: sql`CASE WHEN ${hasWindowEnded} THEN 1 ELSE ${rateLimits.eventCount} + 1 END`,
          expiresAt: sql`CASE WHEN ${hasWindowEnded} OR ${rateLimits.eventCount} = 0 THEN excluded.expires_at ELSE ${rateLimits.expiresAt} END`,
        },
      })
      .returning(),
  );
  if (counter.eventCount > limit.maxCount)
    throw createError(limit, counter.expiresAt, now);
}

export async function refundRateLimit(
  database: Queryable,
  limit: RateLimit,
): Promise<void> {
  await database
    .update(rateLimits)
    .set({ eventCount: sql`greatest(${rateLimits.eventCount} - 1, 0)` })
    .where(eq(rateLimits.key, getKey(limit)));
}

export async function resetRateLimits(
  database: Queryable,
  limits: RateLimit[],
): Promise<void> {
  await database
    .delete(rateLimits)
    .where(inArray(rateLimits.key, limits.map(getKey)));
}

function getKey(limit: RateLimit): string {
  return `${limit.name}:${limit.subject}`;
}

function createError(
  limit: RateLimit,
  windowEnd: Date,
  now: Date,
): RateLimitError {
  return new RateLimitError(
    limit.name,
    Math.ceil((windowEnd.getTime() - now.getTime()) / 1000),
  );
}
