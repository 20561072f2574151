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

  const problems: string[] = [];
  const entriesByKey = new Map<
    string,
    { entry: RosterEntry; lineNumber: number }
  >();
  for (const row of dataRows) {
    const { lineNumber } = row;
    const values = getColumnValues(table, row);
    const addProblem = (columnName: string, message: string): void => {
      const quotedValue = JSON.stringify(
        values[columnName]?.slice(0, QUOTED_VALUE_MAX_LENGTH),
      );
      problems.push(
        `line ${lineNumber}, column "${columnName}", value ${quotedValue}: ${message}`,
      );
    };

    const overflowIndex = findOverflowIndex(table, row);
    if (overflowIndex >= 0) {
      problems.push(
        `line ${lineNumber}, column ${overflowIndex + 1}: The cell has no header. Add one, or join a split value into one cell.`,
      );
      continue;
    }
    const { data: entry, error } = entrySchema.safeParse(values);
    if (error) {
      for (const issue of error.issues)
        addProblem(String(issue.path[0]), formatSchemaIssue(issue));
      continue;
    }
    const earlier = entriesByKey.get(entry.key);
    if (!earlier) {
      entriesByKey.set(entry.key, { entry, lineNumber });
    } else if (earlier.entry.label !== entry.label) {
      addProblem(
        keyColumnName,
        `Line ${earlier.lineNumber} already lists it as "${earlier.entry.label}".`,
      );
    }
  }

  if (problems.length > 0) throw new RosterError(problems);
  return Array.from(entriesByKey.values(), ({ entry }) => entry);
}
