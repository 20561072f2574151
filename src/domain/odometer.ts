import { LIMITS } from './models';
import type { ParseResult } from './parseResult';
import { normalizeNumberText } from './text';

export type OdometerError =
  'odometerRequired' | 'odometerFormat' | 'odometerRange';

const UNIT_SUFFIX_PATTERN = /\s*(km|キロ)$/i;
const KILOMETERS_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.\d?)?$/;

export function parseOdometer(
  text: string,
): ParseResult<number, OdometerError> {
  const numberText = normalizeNumberText(text).replace(UNIT_SUFFIX_PATTERN, '');
  if (numberText === '') return { error: 'odometerRequired' };
  if (!KILOMETERS_PATTERN.test(numberText)) return { error: 'odometerFormat' };

  const value = Number(numberText.replaceAll(',', ''));
  return value > LIMITS.odometerMaxKm ? { error: 'odometerRange' } : { value };
}

/** Removes floating-point error: 12150.5 - 12000.2 evaluates to 150.29999999999927. */
function roundToTenths(kilometers: number): number {
  return Math.round(kilometers * 10) / 10;
}

export function calculateDistanceKm(
  startOdometerKm: number,
  endOdometerKm: number,
): number {
  return roundToTenths(endOdometerKm - startOdometerKm);
}

export function sumDistancesKm(distancesKm: number[]): number {
  return roundToTenths(distancesKm.reduce((sum, value) => sum + value, 0));
}

/** Formats 12150.5 as "12,150.5" without Intl, whose output differs between phones. */
export function formatKilometers(kilometers: number): string {
  return String(kilometers).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** True if the value is valid but usually indicates an input error, so the driver must confirm it. */
export function isOdometerUnusual(
  previousOdometerKm: number,
  odometerKm: number,
): boolean {
  const distanceKm = calculateDistanceKm(previousOdometerKm, odometerKm);
  return distanceKm < 0 || distanceKm > LIMITS.odometerMismatchKm;
}
