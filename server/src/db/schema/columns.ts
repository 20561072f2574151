/** Millisecond precision, so that a stored instant equals its JavaScript Date and its cursor. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

/** Decimal arithmetic keeps 12150.5 - 12000.2 at exactly 150.3. */
export const KILOMETERS = { precision: 8, scale: 1, mode: 'number' } as const;
