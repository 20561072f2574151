import { LIMITS } from './models';
import type { ParseResult } from './parseResult';
import { normalizeNumberText } from './text';

type ReadingError =
  'readingRequired' | 'readingUnit' | 'readingRange' | 'readingPrecision';

export const READING_UNIT = 'mg/L';

const UNIT_SUFFIX_PATTERN = /\s*mg(\/l)?$/i;
const OTHER_UNIT_PATTERN = /%|‰|bac|g\//i;

/** The integer part excludes "001", which means 0.01 with a missing decimal point, not 1.00. */
const DECIMAL_PATTERN = /^(?=\.?\d)(0*|[1-9]\d*)(?:[.,](\d*))?$/;

/** Parses a detector reading in mg/L. A value is never rounded, so a positive input cannot become 0. */
export function parseReading(text: string): ParseResult<number, ReadingError> {
  const numberText = normalizeNumberText(text).replace(UNIT_SUFFIX_PATTERN, '');
  if (numberText === '') return { error: 'readingRequired' };
  if (OTHER_UNIT_PATTERN.test(numberText)) return { error: 'readingUnit' };

  const match = DECIMAL_PATTERN.exec(numberText);
  if (!match) return { error: 'readingRange' };

  const [, integerDigits, fractionDigits = ''] = match;
  const value = Number(`0${integerDigits}.${fractionDigits}`);
  if (value > LIMITS.readingMaxMgL) return { error: 'readingRange' };
  if (/[1-9]/.test(fractionDigits.slice(2))) {
    return { error: 'readingPrecision' };
  }
  return { value };
}

export function formatReading(readingMgL: number | null): string {
  return readingMgL?.toFixed(2) ?? '–.––';
}

export function isPositiveReading(readingMgL?: number | null): boolean {
  return (readingMgL ?? 0) > 0;
}
