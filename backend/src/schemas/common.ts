/** Limits and the field schemas that every domain shares. */
import { z } from 'zod';

import { ERROR_STATUSES, type ErrorCode } from '../errors.js';

export const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const MAX_DECIMAL = 1e12;
const MIN_YEAR = 2000;
const MAX_YEAR = 2199;

/** The year is taken in UTC, so that an accepted instant is also accepted back in a cursor. */
function hasSupportedYear(isoText: string): boolean {
  const year = new Date(isoText).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

const YEAR_MESSAGE = `year must be in the range ${MIN_YEAR}..${MAX_YEAR}`;

/** Trimmed text that PostgreSQL can store. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && text.isWellFormed(),
      'must not contain NUL or a lone surrogate',
    );
}

/** Lower-cased, so that it equals the same id read from PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const nameSchema = createTextSchema(1, 120);
export const longTextSchema = createTextSchema(0, 10_000);
export const requiredLongTextSchema = createTextSchema(1, 10_000);
export const decimalSchema = z.number().min(-MAX_DECIMAL).max(MAX_DECIMAL);

/** A calendar date, YYYY-MM-DD. */
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE);

/** An instant in a request: ISO 8601 with an offset. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_MESSAGE)
  .transform((text) => new Date(text));

/** An instant in a response. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

export function hasUniqueValues(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

/** A list of ids from which duplicates are dropped. */
export function createIdListSchema(maxLength: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxLength)
    .overwrite((ids) => [...new Set(ids)]);
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export const nameCursorSchema = z.tuple([nameSchema, idSchema]);
export const timestampCursorSchema = z.tuple([timestampInputSchema, idSchema]);

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });
