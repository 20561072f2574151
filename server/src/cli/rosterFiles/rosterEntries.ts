import type { z } from 'zod';
import { formatSchemaIssue } from '../valueSchemas.js';
import { RosterError } from './rosterError.js';
import { parseRows } from './rosterFile.js';
import {
  findOverflowIndex,
  findTable,
  getColumnValues,
  type HeaderPatterns,
  type Table,
} from './rosterTable.js';

const QUOTED_VALUE_MAX_LENGTH = 60;

export interface RosterEntry {
  /** The identity within a company: a normalized e-mail address or plate number. */
  key: string;
  /** The displayed text: a driver's name, or a plate number as typed. */
  label: string;
}

export interface RosterLayout {
  headerPatterns: HeaderPatterns;
  keyColumnName: string;
  /** Parses an object with one string per column name. */
  entrySchema: z.ZodType<RosterEntry>;
}

/** Parses the file with the first layout whose headers it has. Reports every invalid row. */
export function parseRoster(
  bytes: Uint8Array,
  layouts: RosterLayout[],
  expectedHeaders: string,
): RosterEntry[] {
  const rows = parseRows(bytes);
  for (const layout of layouts) {
    const table = findTable(rows, layout.headerPatterns);
    if (table) return parseEntries(table, layout);
  }
  throw new RosterError([
    `No row has ${expectedHeaders}.`,
    'Check the headers. Save an Excel workbook as "CSV UTF-8" first.',
  ]);
}

function parseEntries(
  table: Table,
  { entrySchema, keyColumnName }: RosterLayout,
): RosterEntry[] {
  const { headerRow, dataRows } = table;
  if (dataRows.length === 0)
    throw new RosterError([
      `line ${headerRow.lineNumber}: No rows follow the header.`,
    ]);

  const errorMessages: string[] = [];
  const entriesByKey = new Map<
    string,
    { entry: RosterEntry; lineNumber: number }
  >();
  for (const row of dataRows) {
    const { lineNumber } = row;
    const values = getColumnValues(table, row);
    const addCellError = (columnName: string, message: string): void => {
      const quotedValue = JSON.stringify(
        values[columnName]?.slice(0, QUOTED_VALUE_MAX_LENGTH),
      );
      errorMessages.push(
        `line ${lineNumber}, column "${columnName}", value ${quotedValue}: ${message}`,
      );
    };

    const overflowIndex = findOverflowIndex(table, row);
    if (overflowIndex >= 0) {
      errorMessages.push(
        `line ${lineNumber}, column ${overflowIndex + 1}: The cell has no header. Add one, or join a split value into one cell.`,
      );
      continue;
    }
    const { data: entry, error } = entrySchema.safeParse(values);
    if (error) {
      for (const issue of error.issues)
        addCellError(String(issue.path[0]), formatSchemaIssue(issue));
      continue;
    }
    const firstOccurrence = entriesByKey.get(entry.key);
    if (!firstOccurrence) {
      entriesByKey.set(entry.key, { entry, lineNumber });
    } else if (firstOccurrence.entry.label !== entry.label) {
      addCellError(
        keyColumnName,
        `Line ${firstOccurrence.lineNumber} already lists it as "${firstOccurrence.entry.label}".`,
      );
    }
  }

  if (errorMessages.length > 0) throw new RosterError(errorMessages);
  return Array.from(entriesByKey.values(), ({ entry }) => entry);
}
