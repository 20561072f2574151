import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT } from './columns.js';
import { drivers, officers } from './companies.js';

/** Deleting a row revokes the session: a trigger notifies `auth_session_revoked` with its ID. */
export const authSessions = pgTable(
  'auth_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('auth_sessions_token_hash_unique'),
    driverId: uuid().references(() => drivers.id),
    officerId: uuid().references(() => officers.id),
    createdAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  table => [
    check(
      'auth_sessions_has_one_account',
      sql`num_nonnulls(driver_id, officer_id) = 1`,
    ),
    index('auth_sessions_by_driver').on(table.driverId),
    index('auth_sessions_by_officer').on(table.officerId),
  ],
);

export const signInCodes = pgTable('sign_in_codes', {
  /** The ID of a driver or an officer. */
  accountId: uuid().primaryKey(),
  codeHmac: text().notNull(),
  failedAttemptCount: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

/** Fixed-window counters. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  eventCount: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});
