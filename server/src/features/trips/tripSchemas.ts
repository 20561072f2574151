import { z } from 'zod';
import { tripCorrectionTypeEnum, tripStatusEnum } from '../../db/schema.js';
import { withMessage } from '../../http/fieldMessages.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  dateSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  odometerSchema,
  reasonSchema,
} from '../../http/schemas.js';
import { rollCallSchema } from '../rollCalls/rollCallSchemas.js';

const tripSchema = z
  .object({
    id: idSchema,
    driverId: idSchema,
    vehicleId: idSchema,
    plateNumber: z.string(),
    date: dateSchema.describe(
      "The day of departure in the company's time zone.",
    ),
    departedAt: instantSchema.nullable(),
    expectedReturnAt: instantSchema,
    returnedAt: instantSchema.nullable(),
    waypoints: z.array(z.string()),
    startOdometerKm: z.number(),
    endOdometerKm: z.number().nullable(),
    distanceKm: z.number().nullable(),
    status: z.enum(tripStatusEnum.enumValues),
  })
  .meta({ id: 'Trip' });

export const currentTripSchema = z
  .object({
    date: dateSchema.describe("Today in the company's time zone."),
    dutyStatus: z.enum(['not_departed', 'on_duty', 'returned']),
    trip: tripSchema
      .nullable()
      .describe('The on_duty trip, else the latest trip that returned today.'),
    lastTrip: tripSchema.nullable().describe('The latest returned trip.'),
    activeRollCall: rollCallSchema.nullable(),
    recentWaypoints: z
      .array(z.string())
      .describe('Distinct, newest trip first.'),
  })
  .meta({ id: 'CurrentTrip' });

export const dailyDistanceSchema = z
  .object({ date: dateSchema, distanceKm: z.number() })
  .meta({ id: 'DailyDistance' });

const tripSnapshotSchema = z
  .object({
    departedAt: z.iso.datetime().nullable(),
    expectedReturnAt: z.iso.datetime(),
    returnedAt: z.iso.datetime().nullable(),
    startOdometerKm: z.number(),
    endOdometerKm: z.number().nullable(),
  })
  .meta({ id: 'TripSnapshot' });

const tripCorrectionSchema = z
  .object({
    type: z.enum(tripCorrectionTypeEnum.enumValues),
    previousValues: tripSnapshotSchema,
    newValues: tripSnapshotSchema,
    reason: z.string(),
    officerId: idSchema,
    officerName: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'TripCorrection' });

export const officerTripSchema = tripSchema
  .extend({
    driverName: z.string(),
    isOverdue: z
      .boolean()
      .describe('The trip is on duty after its expected return.'),
    corrections: z.array(tripCorrectionSchema).describe('Oldest first.'),
  })
  .meta({ id: 'OfficerTrip' });

export const tripFilterSchema = pageQuerySchema.safeExtend({
  driverId: idSchema.optional(),
  vehicleId: idSchema.optional(),
  status: tripSchema.shape.status.exclude(['planned']).optional(),
});

export const newTripCorrectionSchema = z
  .object({
    reason: reasonSchema,
    departedAt: instantInputSchema.optional(),
    expectedReturnAt: instantInputSchema.optional(),
    returnedAt: instantInputSchema.optional(),
    startOdometerKm: odometerSchema.optional(),
    endOdometerKm: odometerSchema.optional(),
  })
  .refine(
    ({ reason, ...values }) => Object.keys(values).length > 0,
    withMessage('correctionEmpty'),
  )
  .meta({ id: 'NewTripCorrection' });

export const tripClosureSchema = z
  .object({
    reason: reasonSchema,
    returnedAt: instantInputSchema.nullish().describe('Defaults to now.'),
    endOdometerKm: odometerSchema
      .nullish()
      .describe('If omitted, the distance is unknown until a correction.'),
  })
  .meta({ id: 'TripClosure' });

export type Trip = z.output<typeof tripSchema>;
export type CurrentTrip = z.output<typeof currentTripSchema>;
export type DailyDistance = z.output<typeof dailyDistanceSchema>;
export type OfficerTrip = z.output<typeof officerTripSchema>;
export type TripFilter = z.output<typeof tripFilterSchema>;
export type NewTripCorrection = z.output<typeof newTripCorrectionSchema>;
export type TripClosure = z.output<typeof tripClosureSchema>;
