/** SQL expressions that keep a statement's text the same for any number of values. */
import { sql, type RawBuilder } from 'kysely';

/** Binds a value for a jsonb column. Unwrapped, pg would send an array as a PostgreSQL array. */
export function toJsonb<Value>(value: Value): RawBuilder<Value> {
  return sql<Value>`${JSON.stringify(value)}::jsonb`;
}

/** `column = any($1)`. Unlike `in (...)`, it is one prepared statement and accepts an empty list. */
export function isAnyOf(column: string, values: readonly unknown[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}

/** `isAnyOf` for a frequent query. Knowing the id count, PostgreSQL would plan each execution anew. */
export function isAnyId(column: string, ids: RawBuilder<readonly string[]>): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any((select ${ids}::uuid[])::uuid[])`;
}
