import { eq, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';

type RangeBounds = Record<'start' | 'end' | 'endId', string | Placeholder>;

/** Matches a keyset page. It excludes rows whose instantColumn is null. */
export function isWithinBounds(
  instantColumn: Column,
  idColumn: Column,
  bounds: RangeBounds,
): SQL {
  return sql`${instantColumn} >= ${bounds.start} AND (${instantColumn}, ${idColumn}) < (${bounds.end}, ${bounds.endId})`;
}

/** Matches a row whose retention period has not started or has not ended. */
export function isRetained(
  expiresAtColumn: Column,
  now: Date | Placeholder,
): SQL {
  return sql`(${expiresAtColumn} IS NULL OR ${expiresAtColumn} > ${now})`;
}

/** An equality condition that `and()` drops if value is undefined. */
export function matchesFilter(
  column: Column,
  value: string | undefined,
): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}
