import { RosterError } from './rosterError.js';
import type { Row } from './rosterFile.js';

/** For each column name, the pattern that its normalized header matches. */
export type HeaderPatterns = Record<string, RegExp>;

export interface Table {
  headerRow: Row;
  columnIndexes: Map<string, number>;
  dataRows: Row[];
}

const HEADER_ANNOTATION_PATTERN = /必須|漢字|半角|全角|required/g;
const SUMMARY_CELL_PATTERN =
  /^(?:[合小総]?計|以上|以下余白|(?:sub|grand)?total)\d*[名人台件]?$/;
const NOTE_PATTERN =
  /^(?:※|[＊*#]\s|[(（]?注[)）:：\d]|(?:備考|出典|作成日|作成者|出力日時?|notes?|source)\s*[:：])/i;

/** Returns null if no row has a header for every column. Rows above the header are titles. */
export function findTable(
  rows: Row[],
  headerPatterns: HeaderPatterns,
): Table | null {
  const headerIndex = rows.findIndex(row => isHeaderRow(row, headerPatterns));
  const headerRow = rows[headerIndex];
  if (!headerRow) return null;

  const columnIndexes = new Map(
    Object.entries(headerPatterns).map(([columnName, pattern]) => [
      columnName,
      getColumnIndex(headerRow, columnName, pattern),
    ]),
  );
  const dataRows = rows
    .slice(headerIndex + 1)
    .filter(
      row =>
        !isHeaderRow(row, headerPatterns) &&
        !isSummaryRow(row) &&
        !isNoteRow(row),
    );
  return { headerRow, columnIndexes, dataRows };
}

export function getColumnValues(
  { columnIndexes }: Table,
  { cells }: Row,
): Record<string, string> {
  return Object.fromEntries(
    Array.from(columnIndexes, ([columnName, index]) => [
      columnName,
      cells[index] ?? '',
    ]),
  );
}

/**
 * Returns the index of a cell that may continue the value to its left, or -1. A header merged over
 * several columns or an unquoted separator would otherwise import only the first part of the value.
 */
export function findOverflowIndex(
  { headerRow, columnIndexes }: Table,
  { cells }: Row,
): number {
  const importedIndexes = [...columnIndexes.values()];
  return cells.findIndex((cell, index) => {
    const header = headerRow.cells[index];
    const isUnderMergedHeader =
      header === '' && importedIndexes.includes(index - 1);
    return cell !== '' && (header === undefined || isUnderMergedHeader);
  });
}

/** Makes `氏 名（必須）` equal `氏名`, and `E-mail` equal `email`. */
function normalizeLabel(cell: string): string {
  return cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(HEADER_ANNOTATION_PATTERN, '');
}

function isHeaderRow({ cells }: Row, headerPatterns: HeaderPatterns): boolean {
  const labels = cells.map(normalizeLabel);
  return Object.values(headerPatterns).every(pattern =>
    labels.some(label => pattern.test(label)),
  );
}

/** Matches a row such as `合計,3台`: a summary word, followed only by quantities. */
function isSummaryRow({ cells }: Row): boolean {
  const [firstLabel = '', ...otherLabels] = cells
    .map(normalizeLabel)
    .filter(Boolean);
  return (
    SUMMARY_CELL_PATTERN.test(firstLabel) &&
    otherLabels.every(label => /^\d+\p{L}{0,2}$/u.test(label))
  );
}

function isNoteRow({ cells }: Row): boolean {
  const [firstCell = '', ...otherCells] = cells.filter(Boolean);
  return otherCells.length === 0 && NOTE_PATTERN.test(firstCell);
}

function getColumnIndex(
  { cells, lineNumber }: Row,
  columnName: string,
  pattern: RegExp,
): number {
  const isMatch = (cell: string): boolean => pattern.test(normalizeLabel(cell));
  const headers = cells.filter(isMatch);
  if (headers.length > 1) {
    throw new RosterError([
      `line ${lineNumber}: Column "${columnName}" is ambiguous: ${headers.join(', ')}. Rename the headers to ignore.`,
    ]);
  }
  return cells.findIndex(isMatch);
}
