/** Compiles a frequent query once. Building its SQL for each request costs more than running it. */
import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';

import type { Database } from './database.js';

/** Returns a parameter whose value `getValue` reads from the input of each execution. */
export type Bind<Input> = <Value>(getValue: (input: Input) => Value) => RawBuilder<Value>;

class Placeholder<Input> {
  constructor(readonly getValue: (input: Input) => unknown) {}
}

export function compileOnce<Input, Row>(
  buildQuery: (db: Database, bind: Bind<Input>) => Compilable<Row>,
): (db: Database, input: Input) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, input) => {
    query ??= buildQuery(db, (getValue) => sql`${new Placeholder(getValue)}`).compile();
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? parameter.getValue(input) : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
