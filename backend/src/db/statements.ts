/** Runs several SQL statements in one round trip. */
import { sql, type OperationNodeSource, type RawBuilder } from 'kysely';

/** An insert, update or delete: a query builder or a `sql` template. */
export type Statement = OperationNodeSource;

/**
 * Adds `statements` to `query` as common table expressions. All of them read the same snapshot, so
 * none sees the rows that another writes. Foreign keys are checked after the last one.
 */
export function prependStatements<Row>(
  statements: Statement[],
  query: RawBuilder<Row>,
): RawBuilder<Row> {
  if (statements.length === 0) return query;
  const expressions = statements.map(
    (statement, index) => sql`${sql.raw(`statement_${index}`)} as (${statement})`,
  );
  return sql`with ${sql.join(expressions)} ${query}`;
}
