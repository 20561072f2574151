import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT } from './columns.js';
import { companies, drivers } from './companies.js';
import {
  requestKindEnum,
  requestStatusEnum,
  requestTypeEnum,
} from './enums.js';
import { trips } from './trips.js';

export const driverRequests = pgTable(
  'driver_requests',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    tripId: uuid().references(() => trips.id, { onDelete: 'set null' }),
    type: requestTypeEnum().notNull(),
    kind: requestKindEnum(),
    requestedTime: timestamp(INSTANT).notNull(),
    previousTime: timestamp(INSTANT),
    reason: text().notNull(),
    status: requestStatusEnum().notNull(),
    response: text(),
    /** The officer's name. */
    respondedBy: text(),
    respondedAt: timestamp(INSTANT),
    createdAt: timestamp(INSTANT).notNull(),
    completedAt: timestamp(INSTANT),
    /** The end of retention, counted from requestedTime. */
    expiresAt: timestamp(INSTANT).notNull(),
  },
  table => [
    check(
      'driver_requests_kind_matches_type',
      sql`(type = 'out_of_hours') = (kind IS NOT NULL)`,
    ),
    uniqueIndex('driver_requests_one_pending_per_trip')
      .on(table.driverId, table.tripId, table.type)
      .where(sql`status = 'pending'`),
    uniqueIndex('driver_requests_one_pending_without_trip')
      .on(table.driverId, table.type)
      .where(sql`status = 'pending' AND trip_id IS NULL`),
    index('driver_requests_by_driver').on(
      table.driverId,
      table.createdAt,
      table.id,
    ),
    index('driver_requests_by_company').on(
      table.companyId,
      table.createdAt,
      table.id,
    ),
    index('driver_requests_by_company_status').on(
      table.companyId,
      table.status,
      table.createdAt,
      table.id,
    ),
    index('driver_requests_by_deadline')
      .on(table.requestedTime)
      .where(sql`status = 'pending'`),
    index('driver_requests_by_trip').on(table.tripId),
    index('driver_requests_by_expiry').on(table.expiresAt),
  ],
);
