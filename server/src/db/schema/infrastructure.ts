import {
  bigserial,
  customType,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT } from './columns.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Mail that is committed with the change that it reports, and delivered by a job. */
export const mailOutbox = pgTable(
  'mail_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipient: text().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  table => [index('mail_outbox_by_next_attempt').on(table.nextAttemptAt)],
);

/** Stored photos that no roll call references. The purge deletes their files. */
export const orphanedPhotos = pgTable(
  'orphaned_photos',
  {
    photoKey: text().primaryKey(),
    deletableAt: timestamp(INSTANT).notNull(),
  },
  table => [index('orphaned_photos_by_deletable_at').on(table.deletableAt)],
);

/** Required by @socket.io/postgres-adapter for payloads that exceed the NOTIFY limit. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});
