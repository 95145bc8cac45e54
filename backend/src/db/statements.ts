/** Runs several SQL statements in one round trip. */
import { sql, type Expression, type OperationNodeSource, type RawBuilder } from 'kysely';

import type { Database } from './database.js';

/** An insert, update or delete: a query builder or a `sql` template. */
export type Statement = OperationNodeSource;

export type Precondition = Expression<boolean>;

/**
 * Runs `statements` and `query` as common table expressions, and returns the rows of `query` as JSON.
 * All of them read the same snapshot, so none sees the rows that another writes. Foreign keys are
 * checked after the last one. `preconditions` are evaluated first, in order; a false one is an error.
 */
export async function executeStatements<Row>(
  db: Database,
  statements: Statement[],
  query: RawBuilder<Row>,
  preconditions: Precondition[] = [],
): Promise<Row[]> {
  const assertions = preconditions.map((condition) => sql`assert_precondition(${condition})`);
  const expressions = [
    sql`assertions as materialized (select ${sql.join(assertions)})`,
    ...statements.map((statement, index) => sql`statement_${sql.lit(index)} as (${statement})`),
    sql`result as (${query})`,
  ];
  const { rows } = await sql<{ resultRows: Row[] | null }>`
    with ${sql.join(expressions)}
    select (select json_agg(result) from result) as result_rows from assertions`.execute(db);
  return rows[0]?.resultRows ?? [];
}
