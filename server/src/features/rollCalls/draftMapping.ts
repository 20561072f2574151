import type { RollCallRow } from '../../db/schema.js';
import type { RollCallDraft } from './rollCallSchemas.js';

/** Narrows a row, whose kind-specific columns are nullable, to the entries of its kind. */
export function toDraft(row: RollCallRow): RollCallDraft {
  const {
    id,
    kind,
    requestId,
    vehicleId,
    readingMgL,
    note,
    ill,
    fatigued,
    slept,
  } = row;
  const commonEntries = {
    id,
    requestId,
    readingMgL,
    note,
    health: { ill, fatigued, slept },
  };

  switch (kind) {
    case 'departure':
      return {
        ...commonEntries,
        kind,
        vehicleId,
        departedAt: row.departedAt,
        expectedReturnAt: getRequiredColumn(row, 'expectedReturnAt'),
        waypoints: row.waypoints,
        startOdometerKm: getRequiredColumn(row, 'startOdometerKm'),
      };
    case 'return':
      return {
        ...commonEntries,
        kind,
        tripId: getRequiredColumn(row, 'tripId'),
        returnedAt: row.returnedAt,
        endOdometerKm: getRequiredColumn(row, 'endOdometerKm'),
      };
    case 'out_of_hours':
      return {
        ...commonEntries,
        kind,
        vehicleId,
        requestId: getRequiredColumn(row, 'requestId'),
      };
  }
}

export function getRequiredColumn<Name extends keyof RollCallRow>(
  row: RollCallRow,
  columnName: Name,
): NonNullable<RollCallRow[Name]> {
  const value = row[columnName];
  if (value === null)
    throw new Error(
      `rollCallId=${row.id} with kind=${row.kind} has ${columnName}=null`,
    );
  return value;
}
