/** Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON. */
import type { z } from 'zod';

import { createFieldError } from '../errors.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError(
      'VALIDATION_FAILED',
      'cursor',
      'cursor is not a nextCursor of this list',
    );
  }
}

/** `rows` is the result of a query limited to `limit + 1`; the extra row proves a next page. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, nextCursor };
}
