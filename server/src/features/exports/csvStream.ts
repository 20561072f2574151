import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Response } from 'express';
import type { Locale, LocalizedText } from '../../locale.js';
import { formatLocalDateTime } from '../../time.js';

const STRINGIFY_OPTIONS: Options = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // Without this option, a bare LF or CR in a value would start a new row.
  quote_record_delimiter: true,
};

export interface CsvFormat {
  locale: Locale;
  timeZone: string;
}

type CsvValue = string | number | Date | LocalizedText | null;

export interface CsvColumn<Row> {
  header: LocalizedText;
  getValue(row: Row, format: CsvFormat): CsvValue;
}

export function formatValue(
  value: CsvValue,
  { locale, timeZone }: CsvFormat,
): string {
  if (value === null) return '';
  if (value instanceof Date) return formatLocalDateTime(value, timeZone);
  return typeof value === 'object' ? value[locale] : String(value);
}

/** Yields one chunk per batch. The first chunk starts with the BOM and the header. */
export async function* generateCsvChunks<Row>(
  columns: CsvColumn<Row>[],
  batches: AsyncIterable<Row[]>,
  format: CsvFormat,
): AsyncGenerator<string, void> {
  let prefix = stringify(
    [columns.map(column => column.header[format.locale])],
    { ...STRINGIFY_OPTIONS, bom: true },
  );
  for await (const rows of batches) {
    const records = rows.map(row =>
      columns.map(column => formatValue(column.getValue(row, format), format)),
    );
    yield prefix + stringify(records, STRINGIFY_OPTIONS);
    prefix = '';
  }
}

/** Requests the next chunk only when the client has consumed the previous one. */
export async function sendCsv(
  response: Response,
  fileName: string,
  chunks: AsyncGenerator<string, void>,
): Promise<void> {
  // Read before the headers are sent, so that an immediate failure becomes an error response.
  const firstChunk = await chunks.next();
  response.attachment(fileName).write(firstChunk.value);
  try {
    await pipeline(chunks, response, { end: false });
    response.end();
  } catch (error) {
    const hasClientDisconnected = response.destroyed;
    if (hasClientDisconnected) return;
    // To an HTTP/1.0 proxy, an orderly close would mark the truncated file as complete.
    response.socket?.resetAndDestroy();
    throw error;
  }
}
