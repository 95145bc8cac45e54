/** Reads a CSV file, as spreadsheets and people save it, into rows of named cells. */
import Papa from 'papaparse';

import { createFieldError } from '../../errors.js';
import { MAX_IMPORT_ROW_COUNT, type ImportError } from '../../schemas/imports.js';
import { findHeader, getHeaderKey, type CsvFormat, type CsvHeader } from './csvHeader.js';

export interface CsvRow<Column extends string> {
  line: number;
  /** A column that the file lacks is undefined. */
  cells: Partial<Record<Column, string>>;
  /** Every cell as it is in the file, those of ignored columns included. */
  rawCells: string[];
}

export interface CsvTable<Column extends string> {
  rows: CsvRow<Column>[];
  /** Rows whose cells cannot be assigned to columns. They are not in `rows`. */
  errors: ImportError[];
  ignoredColumns: string[];
}

/** Bounds the work for a file of empty rows, which do not count towards the row limit. */
const MAX_LINE_COUNT = 10 * MAX_IMPORT_ROW_COUNT;

function decodeText(file: Buffer): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(file);
    if (text.includes('\0')) throw new TypeError('text contains NUL');
    return text;
  } catch {
    throw createFieldError(
      'CSV_NOT_UTF8',
      'file',
      'file is not UTF-8 text; save it as "CSV UTF-8"',
    );
  }
}

/** Removes the invisible characters and the extra spacing that come with pasted text. */
export function cleanCell(cell = ''): string {
  return cell
    .normalize()
    .replace(/^ +"([^"]*)" *$/, '$1') // The parser keeps quotes that follow a space.
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^'(?=[=+@-])/, ''); // The apostrophe with which an export keeps a formula as text.
}

/** False for an empty cell, and for a ruled line such as "-----". */
function hasText(cell: string): boolean {
  return /[^\s\p{C}`=_*~-]/u.test(cell);
}

function findDuplicateColumns({
  cells,
  rowIndex,
  columnIndexes,
}: CsvHeader<string>): ImportError[] {
  const keys = cells.map(getHeaderKey);
  return [...columnIndexes.values()]
    .filter((index) => keys.lastIndexOf(keys[index] ?? '') !== index)
    .map((index) => ({
      line: rowIndex + 1,
      code: 'DUPLICATE_COLUMN',
      value: cleanCell(cells[index]),
    }));
}

function listIgnoredColumns({ cells, columnIndexes }: CsvHeader<string>): string[] {
  const usedIndexes = new Set(columnIndexes.values());
  return cells.filter((cell, index) => !usedIndexes.has(index) && hasText(cell)).map(cleanCell);
}

/** Returns the rows below the header, without empty rows and repetitions of the header. */
function parseDataRows(
  text: string,
  { delimiter, rowIndex, cells }: CsvHeader<string>,
): { line: number; rawCells: string[]; hasInvalidQuotes: boolean }[] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: MAX_LINE_COUNT + 1,
    fastMode: false,
  });
  const invalidRowIndexes = new Set(errors.map((error) => error.row));
  const rows = data
    .map((rawCells, index) => ({
      line: index + 1,
      rawCells,
      hasInvalidQuotes: invalidRowIndexes.has(index),
    }))
    .slice(rowIndex + 1)
    .filter(
      ({ rawCells }) =>
        rawCells.some(hasText) && cells.some((cell, index) => cell !== rawCells[index]),
    );
  if (rows.length > MAX_IMPORT_ROW_COUNT || data.length > MAX_LINE_COUNT) {
    throw createFieldError(
      'CSV_TOO_MANY_ROWS',
      'file',
      `file exceeds ${MAX_IMPORT_ROW_COUNT} rows, or ${MAX_LINE_COUNT} with its empty rows`,
    );
  }
  return rows;
}

export function readCsv<Column extends string>(
  file: Buffer,
  format: CsvFormat<Column>,
): CsvTable<Column> {
  const text = decodeText(file).replace(/\r\n?/g, '\n');
  const header = findHeader(text, format);
  const columnCount = header.cells.findLastIndex(hasText) + 1;
  const errors = findDuplicateColumns(header);
  const rows: CsvRow<Column>[] = [];

  for (const { line, rawCells, hasInvalidQuotes } of parseDataRows(text, header)) {
    const extraCell = rawCells.slice(columnCount).find(hasText);
    if (hasInvalidQuotes) {
      errors.push({ line, code: 'INVALID_QUOTES', value: '' });
    } else if (extraCell) {
      errors.push({ line, code: 'TOO_MANY_CELLS', value: cleanCell(extraCell) });
    } else {
      const cells: CsvRow<Column>['cells'] = {};
      for (const [column, index] of header.columnIndexes)
        cells[column] = cleanCell(rawCells[index]);
      rows.push({ line, cells, rawCells });
    }
  }
  return { rows, errors, ignoredColumns: listIgnoredColumns(header) };
}
