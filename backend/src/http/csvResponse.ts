/** Answers a request with a CSV file that opens intact in a spreadsheet. */
import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';

export const CSV_CONTENT_TYPE = 'text/csv';

/**
 * The first of `rows` is the header. Text that a spreadsheet would evaluate as a formula is
 * escaped, and that includes the string "-5", so pass numbers as numbers.
 */
export function sendCsv(
  response: Response,
  fileName: string,
  rows: (string | number | null)[][],
): void {
  const text = stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
  });
  response.attachment(fileName).type(CSV_CONTENT_TYPE).send(text);
}
