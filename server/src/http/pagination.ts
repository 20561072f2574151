import { z } from 'zod';
import { SERVER_LIMITS } from '../limits.js';
import { getStartOfDay, getStartOfNextDay } from '../time.js';
import { withMessage } from './fieldMessages.js';
import { dateSchema, idSchema } from './schemas.js';

const MIN_UUID = '00000000-0000-0000-0000-000000000000';

interface Cursor {
  instant: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Selects `instant >= start AND (instant, id) < (end, endId)`. */
export interface RangeBounds {
  start: string;
  end: string;
  endId: string;
}

interface PageBounds extends RangeBounds {
  /** One more than the page size, to detect a next page. */
  rowLimit: number;
}

const cursorSchema = z
  .string()
  .regex(/^\d{1,14}_[0-9a-f-]{36}$/)
  .transform(cursor => cursor.split('_'))
  .pipe(z.tuple([z.string(), idSchema]))
  .transform(([epochMs, id]): Cursor => ({
    instant: new Date(Number(epochMs)),
    id,
  }));

export const dateRangeSchema = z
  .object({
    from: dateSchema
      .optional()
      .describe("Inclusive, in the company's time zone."),
    to: dateSchema
      .optional()
      .describe("Inclusive, in the company's time zone."),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    ...withMessage('dateRangeReversed'),
    path: ['to'],
  });

export const pageQuerySchema = dateRangeSchema.safeExtend({
  cursor: cursorSchema
    .optional()
    .describe('The nextCursor of the previous page.'),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(SERVER_LIMITS.maxPageSize)
    .default(SERVER_LIMITS.defaultPageSize),
});

export type DateRange = z.output<typeof dateRangeSchema>;
export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export function getRangeBounds(
  { from, to }: DateRange,
  timeZone: string,
): RangeBounds {
  return {
    start: from ? getStartOfDay(from, timeZone).toISOString() : '-infinity',
    end: to ? getStartOfNextDay(to, timeZone).toISOString() : 'infinity',
    endId: MIN_UUID,
  };
}

/** Merges `to` and `cursor` into one upper bound, so that every page is one index range scan. */
export function getPageBounds(
  { from, to, cursor, limit }: PageQuery,
  timeZone: string,
): PageBounds {
  const bounds = {
    ...getRangeBounds({ from, to }, timeZone),
    rowLimit: limit + 1,
  };
  const isCursorInRange =
    cursor && (!to || cursor.instant < new Date(bounds.end));
  return isCursorInRange
    ? { ...bounds, end: cursor.instant.toISOString(), endId: cursor.id }
    : bounds;
}

export function createPage<Item extends { id: string }>(
  items: Item[],
  limit: number,
  getInstant: (item: Item) => Date | null,
): Page<Item> {
  const lastItem = items.length > limit ? items[limit - 1] : undefined;
  return {
    items: items.slice(0, limit),
    nextCursor: lastItem
      ? `${getInstant(lastItem)?.getTime()}_${lastItem.id}`
      : null,
  };
}
