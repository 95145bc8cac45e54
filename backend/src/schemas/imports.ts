/** Schemas of CSV imports. */
import { z } from 'zod';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_LISTED_ROW_COUNT = 100;
export const MAX_LISTED_ERROR_COUNT = 1000;

const importKindSchema = z.enum(['assets', 'invites']).meta({ id: 'ImportKind' });

export const importParamsSchema = z.object({ kind: importKindSchema });

const lineSchema = z
  .int()
  .meta({ description: 'Counted from 1. A line break inside a quoted cell does not count.' });

const importErrorSchema = z
  .object({
    line: lineSchema,
    code: z.enum([
      'AMBIGUOUS_MANAGER',
      'DUPLICATE_COLUMN',
      'INVALID_QUOTES',
      'NAME_CONFLICT',
      'NAME_MISSING',
      'TEXT_TOO_LONG',
      'TOO_MANY_CELLS',
      'TYPE_MISSING',
      'UNKNOWN_APP_ROLE',
      'UNKNOWN_JOB_ROLE',
      'UNKNOWN_MANAGER',
      'UNKNOWN_TYPE',
    ]),
    value: z.string().meta({ description: 'The start of the cell that caused the error.' }),
  })
  .meta({ id: 'ImportError' });

const importRowSchema = z
  .object({
    line: lineSchema,
    name: z.string(),
    details: z.array(z.string()).meta({ description: 'The other values, as they were read.' }),
  })
  .meta({ id: 'ImportRow' });

export const importReportSchema = z
  .object({
    newRowCount: z.int(),
    duplicateRowCount: z.int(),
    errorCount: z.int(),
    newRows: z.array(importRowSchema).max(MAX_LISTED_ROW_COUNT),
    duplicateRows: z.array(importRowSchema).max(MAX_LISTED_ROW_COUNT),
    errors: z.array(importErrorSchema).max(MAX_LISTED_ERROR_COUNT),
    ignoredColumns: z.array(z.string()),
  })
  .meta({ id: 'ImportReport' });

export type ImportKind = z.output<typeof importKindSchema>;
export type ImportError = z.output<typeof importErrorSchema>;
export type ImportRow = z.output<typeof importRowSchema>;
export type ImportReport = z.output<typeof importReportSchema>;
