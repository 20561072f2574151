import type { OfficerRollCall } from '../../OfficerClient';

/** Turns `positive_reading` into `Positive reading`. */
export function formatEnumValue(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

export function describeRollCall({
  kind,
  readingMgL,
}: OfficerRollCall): string {
  return `${formatEnumValue(kind)} · ${readingMgL?.toFixed(2)} mg/L`;
}
