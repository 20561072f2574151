import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { localeEnum, officerRoleEnum } from './enums.js';

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull().unique(),
    name: text().notNull(),
    allowGalleryPhoto: boolean().notNull().default(false),
    retentionDays: integer().notNull().default(365),
    timeZone: text().notNull().default('Asia/Tokyo'),
  },
  () => [
    check('companies_code_is_normalized', sql`code ~ '^[A-Z0-9]+$'`),
    check(
      'companies_retention_is_at_least_one_year',
      sql`retention_days >= 365`,
    ),
  ],
);

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    plateNumber: text().notNull(),
    /** The result of normalizePlateNumber(plateNumber). */
    normalizedPlateNumber: text().notNull(),
    active: boolean().notNull().default(true),
  },
  table => [
    unique('vehicles_company_plate_unique').on(
      table.companyId,
      table.normalizedPlateNumber,
    ),
  ],
);

export const drivers = pgTable(
  'drivers',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    email: text().notNull(),
    displayName: text().notNull(),
    defaultVehicleId: uuid().references(() => vehicles.id),
    defaultWaypoints: text().array().notNull().default([]),
    locale: localeEnum().notNull().default('ja'),
    active: boolean().notNull().default(true),
  },
  table => [
    unique('drivers_company_email_unique').on(table.companyId, table.email),
  ],
);

export const officers = pgTable(
  'officers',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    email: text().notNull(),
    displayName: text().notNull(),
    role: officerRoleEnum().notNull(),
    active: boolean().notNull().default(true),
  },
  table => [
    unique('officers_company_email_unique').on(table.companyId, table.email),
  ],
);

export type CompanyRow = typeof companies.$inferSelect;
export type VehicleRow = typeof vehicles.$inferSelect;
export type DriverRow = typeof drivers.$inferSelect;
export type OfficerRow = typeof officers.$inferSelect;
