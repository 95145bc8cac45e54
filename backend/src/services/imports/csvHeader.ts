/** Finds the header of a CSV file, and with it the delimiter. */
import Papa from 'papaparse';

import { createFieldError } from '../../errors.js';

export interface CsvFormat<Column extends string> {
  /** The accepted headers of each column, in lower case without separators, preferred first. */
  headers: Record<Column, string[]>;
  /** Headers that are also common values, which count only in the first column of several. */
  firstColumnHeaders: string[];
  /** A header row has at least one column of each group. */
  requiredColumns: Column[][];
}

export interface CsvHeader<Column extends string> {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columnIndexes: Map<Column, number>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_ROW_COUNT = 50;
const SEARCHED_TEXT_LENGTH = 64 * 1024;

/** Drops letter case, separators and a note in brackets: "Job_Role (optional)" is `jobrole`. */
export function getHeaderKey(cell: string): string {
  return cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((optional|required)\)|[^\p{L}\p{N}]/gu, '');
}

function matchColumns<Column extends string>(
  cells: string[],
  format: CsvFormat<Column>,
): Map<Column, number> {
  const keys = cells
    .map(getHeaderKey)
    .map((key, index) => (index > 0 && format.firstColumnHeaders.includes(key) ? '' : key));
  const columnIndexes = new Map<Column, number>();
  for (const column in format.headers) {
    const header = format.headers[column].find((key) => keys.includes(key));
    if (header) columnIndexes.set(column, keys.indexOf(header));
  }
  const isValueRow = columnIndexes.size === 1 && format.firstColumnHeaders.includes(keys[0] ?? '');
  return isValueRow ? new Map<Column, number>() : columnIndexes;
}

/** The header is the first row with the most known columns. Rows above it are a title. */
export function findHeader<Column extends string>(
  text: string,
  format: CsvFormat<Column>,
): CsvHeader<Column> {
  const searchedText = text.slice(0, SEARCHED_TEXT_LENGTH);
  const [header] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(searchedText, {
      delimiter,
      newline: '\n',
      preview: SEARCHED_ROW_COUNT,
    }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      columnIndexes: matchColumns(cells, format),
    })),
  )
    .filter(({ columnIndexes }) =>
      format.requiredColumns.every((group) => group.some((column) => columnIndexes.has(column))),
    )
    .sort((a, b) => b.columnIndexes.size - a.columnIndexes.size || a.rowIndex - b.rowIndex);
  if (!header) {
    const columnNames = format.requiredColumns.map(([column]) => column).join(', ');
    throw createFieldError(
      'CSV_HEADER_MISSING',
      'file',
      `the first ${SEARCHED_ROW_COUNT} lines have no header with the required columns: ${columnNames}`,
    );
  }
  return header;
}
