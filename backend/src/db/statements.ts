/** Runs several SQL statements in one round trip. */
import { sql, type Expression, type OperationNodeSource, type RawBuilder } from 'kysely';

/** An insert, update or delete: a query builder or a `sql` template. */
export type Statement = OperationNodeSource;

export type Precondition = Expression<boolean>;

/**
 * Combines `statements` and `query` as common table expressions, and returns the rows of `query`.
 * All of them read the same snapshot, so none sees the rows that another writes. Foreign keys are
 * checked after the last one. `preconditions` are evaluated first, in order; a false one is an error.
 */
export function combineStatements<Row>(
  statements: Statement[],
  query: RawBuilder<Row>,
  preconditions: Precondition[] = [],
): RawBuilder<Row> {
  const assertions = preconditions.map((condition) => sql`assert_precondition(${condition})`);
  const expressions = statements.map(
    (statement, index) => sql`${sql.raw(`statement_${index}`)} as (${statement}),`,
  );
  return sql`
    with assertions as materialized (select ${sql.join(assertions)}),
      ${sql.join(expressions, sql` `)} result as (${query})
    select * from result where exists (select from assertions)`;
}
