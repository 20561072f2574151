import { z } from 'zod';
import { LIMITS, SERVER_LIMITS } from '../limits.js';
import { withMessage } from './fieldMessages.js';

/** Excludes years that PostgreSQL rejects or that JavaScript reads as two-digit years. */
const SUPPORTED_YEAR_PATTERN = /^(19[7-9]\d|2\d{3})-/;

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** In a response: JSON.stringify writes the Date as ISO 8601 in UTC. */
export const instantSchema = z.date().meta({ format: 'date-time' });

export const instantInputSchema = z.iso
  .datetime({ offset: true, ...withMessage('instantFormat') })
  .refine(
    value => SUPPORTED_YEAR_PATTERN.test(value),
    withMessage('instantFormat'),
  )
  .transform(value => new Date(value));

export const dateSchema = z.iso
  .date(withMessage('dateFormat'))
  .refine(
    value => SUPPORTED_YEAR_PATTERN.test(value),
    withMessage('dateFormat'),
  );

/** Free text, stored as typed. maxLength counts code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      text => text.isWellFormed() && !text.includes('\0'),
      withMessage('unsupportedCharacter'),
    );
}

function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(
    text => text.trim() !== '',
    withMessage('required'),
  );
}

export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<{ items: Item[] }> {
  return z.object({ items: z.array(itemSchema) });
}

export const readingSchema = z
  .number()
  .min(0)
  .max(LIMITS.readingMaxMgL)
  .refine(
    value => hasAtMostDecimals(value, 2),
    withMessage('readingPrecision'),
  );

export const odometerSchema = z
  .number()
  .min(0)
  .max(LIMITS.odometerMaxKm)
  .refine(
    value => hasAtMostDecimals(value, 1),
    withMessage('odometerPrecision'),
  );

export const waypointsSchema = z
  .array(createRequiredTextSchema(LIMITS.waypointMaxLength))
  .max(LIMITS.waypointMaxCount);

export const reasonSchema = createRequiredTextSchema(LIMITS.reasonMaxLength);

/** An officer's optional text. Blank text is null. */
export const commentSchema = createTextSchema(SERVER_LIMITS.commentMaxLength)
  .nullish()
  .transform(text => (text?.trim() ? text : null));

function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return Number(value.toFixed(decimalCount)) === value;
}
