import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { SERVER_LIMITS } from '../../limits.js';
import { RosterError } from './rosterError.js';

const ZERO_WIDTH_SPACE_PATTERN = /[\u200B\uFEFF]/g;

// Some Shift_JIS text is also valid EUC-JP, which the library prefers. Excel saves Shift_JIS.
Encoding.orders.splice(Encoding.orders.indexOf('EUCJP'), 0, 'SJIS');

export interface Row {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
}

/** Reads at most one byte beyond the limit, whatever the size of the file or pipe. */
export async function readRosterFile(filePath: string): Promise<Buffer> {
  const { csvMaxBytes } = SERVER_LIMITS;
  const bytes = await buffer(createReadStream(filePath, { end: csvMaxBytes }));
  if (bytes.length > csvMaxBytes) {
    throw new RosterError([
      `The file exceeds the limit of ${csvMaxBytes / 1024 ** 2} MB.`,
    ]);
  }
  return bytes;
}

/** Returns the non-empty rows, with trimmed cells. */
export function parseRows(bytes: Uint8Array): Row[] {
  const text = Encoding.convert(bytes, {
    to: 'UNICODE',
    from: 'AUTO',
    type: 'string',
  })
    .replace(ZERO_WIDTH_SPACE_PATTERN, '')
    .replace(/\r\n?|$/g, '\n');

  const rows: Row[] = [];
  let parsedLength = 0;
  let parsedLineCount = 0;
  Papa.parse<string[]>(text, {
    skipEmptyLines: true,
    step({ data: cells, errors, meta }) {
      // An unbalanced quote merges the following rows into one cell.
      const quoteError = errors.find(error => error.type === 'Quotes');
      if (quoteError) {
        const lineNumber = countLineBreaks(text.slice(0, quoteError.index)) + 1;
        throw new RosterError([`line ${lineNumber}: ${quoteError.message}.`]);
      }
      parsedLineCount += countLineBreaks(text.slice(parsedLength, meta.cursor));
      parsedLength = meta.cursor;
      rows.push({
        lineNumber: parsedLineCount - countLineBreaks(cells.join('')),
        cells: cells.map(cell => cell.trim()),
      });
    },
  });
  return rows.filter(row => row.cells.some(Boolean));
}

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}
