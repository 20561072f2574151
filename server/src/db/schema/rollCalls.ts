import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  numeric,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT, KILOMETERS } from './columns.js';
import { companies, drivers, officers, vehicles } from './companies.js';
import { driverRequests } from './driverRequests.js';
import {
  cancelReasonEnum,
  photoSourceEnum,
  reviewFlagEnum,
  rollCallKindEnum,
  rollCallStatusEnum,
  verificationMethodEnum,
} from './enums.js';
import { trips } from './trips.js';

/** A trigger enforces the status transitions and the immutability of entries and verdicts. */
export const rollCalls = pgTable(
  'roll_calls',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    tripId: uuid().references(() => trips.id),
    requestId: uuid().references(() => driverRequests.id),
    kind: rollCallKindEnum().notNull(),
    status: rollCallStatusEnum().notNull(),
    // Copies, so that renaming a driver or a vehicle does not rewrite the record.
    driverName: text().notNull(),
    plateNumber: text().notNull(),

    readingMgL: numeric('reading_mg_l', {
      precision: 3,
      scale: 2,
      mode: 'number',
    }),
    ill: boolean().notNull(),
    fatigued: boolean().notNull(),
    slept: boolean().notNull(),
    note: text().notNull().default(''),
    departedAt: timestamp(INSTANT),
    expectedReturnAt: timestamp(INSTANT),
    returnedAt: timestamp(INSTANT),
    waypoints: text().array().notNull().default([]),
    startOdometerKm: numeric(KILOMETERS),
    endOdometerKm: numeric(KILOMETERS),
    distanceKm: numeric(KILOMETERS).generatedAlwaysAs(
      sql`CASE WHEN end_odometer_km >= start_odometer_km THEN end_odometer_km - start_odometer_km END`,
    ),
    /** The SHA-256 of the last saved draft. It identifies a repeated save after queueing. */
    draftSha256: text('draft_sha256'),
    draftSavedAt: timestamp(INSTANT),

    photoKey: text(),
    photoSha256: text('photo_sha256'),
    photoSource: photoSourceEnum(),
    photoCapturedAt: timestamp(INSTANT),

    queuedAt: timestamp(INSTANT),
    /** The day of queuedAt in the company's time zone. */
    date: date(),
    reviewFlags: reviewFlagEnum().array().notNull().default([]),
    /** When a queued or in-session roll call times out. Null in every other status. */
    deadlineAt: timestamp(INSTANT),

    officerId: uuid().references(() => officers.id),
    officerName: text(),
    joinedAt: timestamp(INSTANT),
    driverConnectedAt: timestamp(INSTANT),
    officerConnectedAt: timestamp(INSTANT),

    decidedAt: timestamp(INSTANT),
    alcoholDetected: boolean(),
    verificationMethod: verificationMethodEnum(),
    officerComment: text(),
    cancelledAt: timestamp(INSTANT),
    cancelReason: cancelReasonEnum(),
    /** The end of retention. */
    expiresAt: timestamp(INSTANT),

    // Copied from the latest row in roll_call_confirmations.
    managerConfirmedAt: timestamp(INSTANT),
    managerConfirmedBy: text(),
  },
  table => [
    check('roll_calls_reading_is_not_negative', sql`reading_mg_l >= 0`),
    check(
      'roll_calls_has_trip',
      sql`kind = 'out_of_hours' OR trip_id IS NOT NULL`,
    ),
    check(
      'roll_calls_queueing_matches_status',
      sql`(status = 'draft') = (queued_at IS NULL)`,
    ),
    check(
      'roll_calls_sent_is_complete',
      sql`status = 'draft' OR num_nulls(date, reading_mg_l, photo_key) = 0`,
    ),
    check(
      'roll_calls_deadline_matches_status',
      sql`(status IN ('queued', 'in_session')) = (deadline_at IS NOT NULL)`,
    ),
    check(
      'roll_calls_verdict_is_complete',
      sql`status NOT IN ('approved', 'rejected', 'redo') OR num_nulls(decided_at, officer_name, alcohol_detected, verification_method, expires_at) = 0`,
    ),
    check(
      'roll_calls_cancellation_is_complete',
      sql`status <> 'cancelled' OR num_nulls(cancelled_at, cancel_reason, expires_at) = 0`,
    ),
    check(
      'roll_calls_no_departure_with_alcohol',
      sql`NOT (kind = 'departure' AND status = 'approved' AND alcohol_detected)`,
    ),
    uniqueIndex('roll_calls_one_active_per_driver')
      .on(table.driverId)
      .where(sql`deadline_at IS NOT NULL`),
    uniqueIndex('roll_calls_by_photo_key').on(table.photoKey),
    index('roll_calls_by_photo_sha256').on(table.photoSha256, table.companyId),
    index('roll_calls_by_driver').on(table.driverId, table.queuedAt, table.id),
    index('roll_calls_by_vehicle').on(
      table.vehicleId,
      table.queuedAt,
      table.id,
    ),
    index('roll_calls_by_company').on(
      table.companyId,
      table.queuedAt,
      table.id,
    ),
    index('roll_calls_by_company_status').on(
      table.companyId,
      table.status,
      table.queuedAt,
      table.id,
    ),
    index('roll_calls_unconfirmed_by_company')
      .on(table.companyId, table.queuedAt, table.id)
      .where(sql`manager_confirmed_at IS NULL`),
    index('roll_calls_by_trip').on(table.tripId),
    index('roll_calls_by_request')
      .on(table.requestId)
      .where(sql`request_id IS NOT NULL`),
    index('roll_calls_by_expiry').on(table.expiresAt),
    index('roll_calls_drafts_by_age')
      .on(table.draftSavedAt)
      .where(sql`status = 'draft'`),
  ],
);

/** Append-only. */
export const rollCallConfirmations = pgTable(
  'roll_call_confirmations',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    rollCallId: uuid()
      .notNull()
      .references(() => rollCalls.id, { onDelete: 'cascade' }),
    officerId: uuid()
      .notNull()
      .references(() => officers.id),
    officerName: text().notNull(),
    confirmedAt: timestamp(INSTANT).notNull(),
  },
  table => [index('roll_call_confirmations_by_roll_call').on(table.rollCallId)],
);

export type RollCallRow = typeof rollCalls.$inferSelect;
