/** Sorts the rows of an import into new, duplicate and invalid ones. */
import { truncateText } from '../../policies/excerpts.js';
import { getNameKey } from '../../policies/names.js';
import { nameSchema } from '../../schemas/common.js';
import {
  MAX_LISTED_ERROR_COUNT,
  MAX_LISTED_ROW_COUNT,
  type ImportError,
  type ImportReport,
  type ImportRow,
} from '../../schemas/imports.js';
import { cleanCell, type CsvRow, type CsvTable } from './readCsv.js';

export type RowError = Omit<ImportError, 'line'>;

/** `input` is what the row inserts. */
export type RowResult<Input> = RowError | (Omit<ImportRow, 'line'> & { input: Input });

type ValidRow<Input> = ImportRow & { input: Input; rawCells: string[] };

interface ValidatedTable<Input> extends Omit<CsvTable<string>, 'rows'> {
  rows: ValidRow<Input>[];
}

export interface ImportPlan {
  report: ImportReport;
  insertNewRows(): Promise<unknown>;
}

interface ImportTarget<Input> {
  /** Rows and records with the same key are duplicates. */
  getKey: (row: ValidRow<Input>) => string;
  existingKeys: Set<string>;
  insertRecords: (inputs: Input[]) => Promise<unknown>;
}

const MAX_VALUE_LENGTH = 40;

function truncateValue(value: string): string {
  return truncateText(value, MAX_VALUE_LENGTH);
}

function getContentKey({ rawCells }: { rawCells: string[] }): string {
  return getNameKey(cleanCell(rawCells.join(' ')));
}

/** Checks a required name and optional texts against the limit that they share. */
export function findTextError(name: string, ...optionalTexts: string[]): RowError | undefined {
  if (!name) return { code: 'NAME_MISSING', value: '' };
  const value = [name, ...optionalTexts].find(
    (text) => text && !nameSchema.safeParse(text).success,
  );
  return value ? { code: 'TEXT_TOO_LONG', value } : undefined;
}

export function validateRows<Column extends string, Input>(
  table: CsvTable<Column>,
  parseCells: (cells: CsvRow<Column>['cells']) => RowResult<Input>,
): ValidatedTable<Input> {
  const rows: ValidRow<Input>[] = [];
  const errors = [...table.errors];
  for (const { line, cells, rawCells } of table.rows) {
    const result = parseCells(cells);
    if ('code' in result) errors.push({ line, ...result });
    else rows.push({ line, rawCells, ...result });
  }
  return { ...table, rows, errors };
}

export function planImport<Input>(
  table: ValidatedTable<Input>,
  { getKey, existingKeys, insertRecords }: ImportTarget<Input>,
): ImportPlan {
  const errors = [...table.errors];
  const newRows: ValidRow<Input>[] = [];
  const duplicateRows: ValidRow<Input>[] = [];
  const contentKeys = new Map<string, string>();

  for (const row of table.rows) {
    const key = getKey(row);
    const contentKey = getContentKey(row);
    if (!contentKeys.has(key)) {
      contentKeys.set(key, contentKey);
      (existingKeys.has(key) ? duplicateRows : newRows).push(row);
    } else if (contentKeys.get(key) === contentKey) {
      duplicateRows.push(row);
    } else {
      // The two rows may be different records, so skipping one could lose it.
      errors.push({ line: row.line, code: 'NAME_CONFLICT', value: row.name });
    }
  }

  return {
    insertNewRows: () => insertRecords(newRows.map((row) => row.input)),
    report: {
      newRowCount: newRows.length,
      duplicateRowCount: duplicateRows.length,
      errorCount: errors.length,
      newRows: newRows.slice(0, MAX_LISTED_ROW_COUNT),
      duplicateRows: duplicateRows.slice(0, MAX_LISTED_ROW_COUNT),
      errors: errors
        .sort((a, b) => a.line - b.line)
        .slice(0, MAX_LISTED_ERROR_COUNT)
        .map((error) => ({ ...error, value: truncateValue(error.value) })),
      ignoredColumns: table.ignoredColumns.map(truncateValue),
    },
  };
}
