import { and, eq, inArray, max, sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database.js';
import {
  rollCalls,
  tripCorrections,
  trips,
  type RollCallRow,
  type TripRow,
} from '../../db/schema.js';

/** Small enough that formatting one batch delays other requests by a few milliseconds. */
export const BATCH_ROW_COUNT = 250;

export interface ExportRange {
  companyId: string;
  /** A PostgreSQL timestamp literal. */
  start: string;
  /** An exclusive PostgreSQL timestamp literal. */
  end: string;
}

export type TripCorrectionRow = typeof tripCorrections.$inferSelect;

export interface CorrectedTripRow extends TripRow {
  corrections: TripCorrectionRow[];
}

/** Yields the sent roll calls, oldest first. */
export function readRollCallBatches(
  database: Database,
  range: ExportRange,
): AsyncGenerator<RollCallRow[]> {
  const { companyId, queuedAt, id } = rollCalls;
  return readBatches<RollCallRow>(lastRow =>
    database
      .select()
      .from(rollCalls)
      .where(
        and(
          eq(companyId, range.companyId),
          lastRow
            ? sql`(${queuedAt}, ${id}) > (${lastRow.queuedAt}, ${lastRow.id})`
            : sql`${queuedAt} >= ${range.start}`,
          sql`${queuedAt} < ${range.end}`,
        ),
      )
      .orderBy(queuedAt, id)
      .limit(BATCH_ROW_COUNT),
  );
}

/** Yields the departed trips, oldest first. */
export async function* readTripBatches(
  database: Database,
  range: ExportRange,
): AsyncGenerator<CorrectedTripRow[]> {
  const { companyId, departedAt, id } = trips;
  const initialCorrectionId = await getLastDepartureCorrectionId(
    database,
    range.companyId,
  );
  const batches = readBatches<TripRow>(lastRow =>
    database
      .select()
      .from(trips)
      .where(
        and(
          eq(companyId, range.companyId),
          lastRow
            ? sql`(${departedAt}, ${id}) > (${lastRow.departedAt}, ${lastRow.id})`
            : sql`${departedAt} >= ${range.start}`,
          sql`${departedAt} < ${range.end}`,
        ),
      )
      .orderBy(departedAt, id)
      .limit(BATCH_ROW_COUNT),
  );
  for await (const rows of batches)
    yield await attachCorrections(database, rows);

  // Correcting the sort key can move a trip across the cursor, which omits or repeats it.
  if (
    (await getLastDepartureCorrectionId(database, range.companyId)) !==
    initialCorrectionId
  ) {
    throw new Error(
      `A trip's departedAt was corrected during the export for companyId=${range.companyId}`,
    );
  }
}

/** Pages by key, so that a slow client holds no database connection. Yields at least one batch. */
async function* readBatches<Row>(
  selectAfter: (lastRow: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await selectAfter(rows.at(-1));
    yield rows;
  } while (rows.length === BATCH_ROW_COUNT);
}

async function attachCorrections(
  database: Database,
  tripRows: TripRow[],
): Promise<CorrectedTripRow[]> {
  const corrections = await database
    .select()
    .from(tripCorrections)
    .where(
      inArray(
        tripCorrections.tripId,
        tripRows.map(trip => trip.id),
      ),
    )
    .orderBy(tripCorrections.id);
  return tripRows.map(trip => ({
    ...trip,
    corrections: corrections.filter(({ tripId }) => tripId === trip.id),
  }));
}

async function getLastDepartureCorrectionId(
  database: Database,
  companyId: string,
): Promise<number | null> {
  const { id, tripId, previousValues, newValues } = tripCorrections;
  const rows = await database
    .select({ id: max(id) })
    .from(tripCorrections)
    .innerJoin(trips, eq(trips.id, tripId))
    .where(
      and(
        eq(trips.companyId, companyId),
        sql`${previousValues} -> 'departedAt' <> ${newValues} -> 'departedAt'`,
      ),
    );
  return getOnlyRow(rows).id;
}
