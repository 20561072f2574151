import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  jsonb,
  numeric,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT, KILOMETERS } from './columns.js';
import { companies, drivers, officers, vehicles } from './companies.js';
import { tripCorrectionTypeEnum, tripStatusEnum } from './enums.js';

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    // Copies, so that renaming a driver or a vehicle does not rewrite the driving log.
    driverName: text().notNull(),
    plateNumber: text().notNull(),
    status: tripStatusEnum().notNull(),
    /** The day of departure in the company's time zone. */
    date: date().notNull(),
    /** Null exactly while the trip is planned. */
    departedAt: timestamp(INSTANT),
    expectedReturnAt: timestamp(INSTANT).notNull(),
    returnedAt: timestamp(INSTANT),
    waypoints: text().array().notNull(),
    startOdometerKm: numeric(KILOMETERS).notNull(),
    /** Stays null if an officer closes the trip without a reading. */
    endOdometerKm: numeric(KILOMETERS),
    distanceKm: numeric(KILOMETERS).generatedAlwaysAs(
      sql`end_odometer_km - start_odometer_km`,
    ),
    /** The end of retention, set when the trip becomes returned. */
    expiresAt: timestamp(INSTANT),
  },
  table => [
    check(
      'trips_departure_matches_status',
      sql`(status = 'planned') = (departed_at IS NULL)`,
    ),
    check(
      'trips_return_matches_status',
      sql`num_nonnulls(returned_at, expires_at) = CASE status WHEN 'returned' THEN 2 ELSE 0 END`,
    ),
    check('trips_times_are_ordered', sql`returned_at >= departed_at`),
    check(
      'trips_odometers_are_ordered',
      sql`start_odometer_km >= 0 AND end_odometer_km >= start_odometer_km`,
    ),
    uniqueIndex('trips_one_planned_per_driver')
      .on(table.driverId)
      .where(sql`status = 'planned'`),
    uniqueIndex('trips_one_on_duty_per_driver')
      .on(table.driverId)
      .where(sql`status = 'on_duty'`),
    index('trips_by_company').on(table.companyId, table.departedAt, table.id),
    index('trips_on_duty_by_company')
      .on(table.companyId, table.departedAt, table.id)
      .where(sql`status = 'on_duty'`),
    index('trips_by_driver').on(table.driverId, table.departedAt, table.id),
    index('trips_by_driver_return').on(table.driverId, table.returnedAt),
    index('trips_by_vehicle').on(table.vehicleId, table.departedAt, table.id),
    index('trips_by_expiry').on(table.expiresAt),
  ],
);

/** The correctable values of a trip, with instants in ISO 8601. */
export interface TripSnapshot {
  departedAt: string | null;
  expectedReturnAt: string;
  returnedAt: string | null;
  startOdometerKm: number;
  endOdometerKm: number | null;
}

/** Append-only. */
export const tripCorrections = pgTable(
  'trip_corrections',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    type: tripCorrectionTypeEnum().notNull(),
    previousValues: jsonb().$type<TripSnapshot>().notNull(),
    newValues: jsonb().$type<TripSnapshot>().notNull(),
    reason: text().notNull(),
    officerId: uuid()
      .notNull()
      .references(() => officers.id),
    officerName: text().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  table => [index('trip_corrections_by_trip').on(table.tripId)],
);

export type TripRow = typeof trips.$inferSelect;
