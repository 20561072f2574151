import { z } from 'zod';
import { reviewFlagEnum, verificationMethodEnum } from '../../db/schema.js';
import { withMessage } from '../../http/fieldMessages.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { commentSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { rollCallSchema } from './rollCallSchemas.js';

export const officerRollCallSchema = rollCallSchema
  .extend({
    driverId: idSchema,
    driverName: z.string(),
    officerId: idSchema.nullable(),
    reviewFlags: z
      .array(z.enum(reviewFlagEnum.enumValues))
      .describe('Computed at queueing. They block nothing.'),
    deadlineAt: instantSchema
      .nullable()
      .describe('When a queued or in-session roll call times out.'),
    driverConnectedAt: instantSchema.nullable(),
    officerConnectedAt: instantSchema.nullable(),
  })
  .meta({ id: 'OfficerRollCall' });

const confirmationSchema = z
  .object({
    officerId: idSchema,
    officerName: z.string(),
    confirmedAt: instantSchema,
  })
  .meta({ id: 'Confirmation' });

export const officerRollCallDetailSchema = officerRollCallSchema
  .extend({
    confirmations: z.array(confirmationSchema).describe('Oldest first.'),
  })
  .meta({ id: 'OfficerRollCallDetail' });

export const rollCallFilterSchema = pageQuerySchema.safeExtend({
  driverId: idSchema.optional(),
  vehicleId: idSchema.optional(),
  status: rollCallSchema.shape.status
    .exclude(['draft'])
    .optional()
    .describe('A verdict, or another status.'),
  unconfirmed: z
    .enum(['true', 'false'])
    .optional()
    .describe('If true, only records that no manager has confirmed.'),
});

export const verdictSchema = z
  .object({
    verdict: rollCallSchema.shape.status.extract([
      'approved',
      'rejected',
      'redo',
    ]),
    alcoholDetected: z.boolean(),
    verificationMethod: z.enum(verificationMethodEnum.enumValues),
    comment: commentSchema.describe('Required for a rejection.'),
  })
  .refine(
    ({ verdict, comment }) => verdict !== 'rejected' || comment !== null,
    { ...withMessage('required'), path: ['comment'] },
  )
  .meta({ id: 'Verdict' });

export type OfficerRollCall = z.output<typeof officerRollCallSchema>;
export type OfficerRollCallDetail = z.output<
  typeof officerRollCallDetailSchema
>;
export type RollCallFilter = z.output<typeof rollCallFilterSchema>;
export type Verdict = z.output<typeof verdictSchema>;
