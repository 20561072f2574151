import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { drivers, vehicles } from '../../db/schema.js';
import { runTransaction } from '../../db/transaction.js';
import type { RosterEntry } from '../rosterFiles/rosterEntries.js';
import { listDrivers, listVehicles } from './rosters.js';

/** Keeps one INSERT below PostgreSQL's limit of 65,535 parameters. */
const BATCH_ROW_COUNT = 2000;

export interface ImportSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Entries of the file that are deactivated. An import never changes `active`. */
  deactivatedLabels: string[];
  /** The number of active rows that the file does not list. */
  unlistedCount: number;
}

export function importDrivers(
  database: Database,
  companyId: string,
  entries: RosterEntry[],
): Promise<ImportSummary> {
  return runTransaction(database, async transaction => {
    const storedDrivers = await listDrivers(transaction, companyId);
    for (const batch of splitIntoBatches(entries)) {
      await transaction
        .insert(drivers)
        .values(
          batch.map(({ key, label }) => ({
            companyId,
            email: key,
            displayName: label,
          })),
        )
        .onConflictDoUpdate({
          target: [drivers.companyId, drivers.email],
          set: { displayName: sql`excluded.display_name` },
        });
    }
    return summarizeImport(
      entries,
      storedDrivers.map(({ email, displayName, active }) => ({
        key: email,
        label: displayName,
        active,
      })),
    );
  });
}

export function importVehicles(
  database: Database,
  companyId: string,
  entries: RosterEntry[],
): Promise<ImportSummary> {
  return runTransaction(database, async transaction => {
    const storedVehicles = await listVehicles(transaction, companyId);
    for (const batch of splitIntoBatches(entries)) {
      await transaction
        .insert(vehicles)
        .values(
          batch.map(({ key, label }) => ({
            companyId,
            normalizedPlateNumber: key,
            plateNumber: label,
          })),
        )
        .onConflictDoUpdate({
          target: [vehicles.companyId, vehicles.normalizedPlateNumber],
          set: { plateNumber: sql`excluded.plate_number` },
        });
    }
    return summarizeImport(
      entries,
      storedVehicles.map(({ normalizedPlateNumber, plateNumber, active }) => ({
        key: normalizedPlateNumber,
        label: plateNumber,
        active,
      })),
    );
  });
}

function* splitIntoBatches(entries: RosterEntry[]): Generator<RosterEntry[]> {
  for (let index = 0; index < entries.length; index += BATCH_ROW_COUNT) {
    yield entries.slice(index, index + BATCH_ROW_COUNT);
  }
}

function summarizeImport(
  entries: RosterEntry[],
  storedEntries: (RosterEntry & { active: boolean })[],
): ImportSummary {
  const labelsByKey = new Map(entries.map(({ key, label }) => [key, label]));
  const listedEntries = storedEntries.filter(({ key }) => labelsByKey.has(key));
  const updatedCount = listedEntries.filter(
    ({ key, label }) => labelsByKey.get(key) !== label,
  ).length;
  return {
    addedCount: entries.length - listedEntries.length,
    updatedCount,
    unchangedCount: listedEntries.length - updatedCount,
    deactivatedLabels: listedEntries
      .filter(({ active }) => !active)
      .map(({ label }) => label),
    unlistedCount: storedEntries.filter(
      ({ key, active }) => active && !labelsByKey.has(key),
    ).length,
  };
}
