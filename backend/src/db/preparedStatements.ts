/** Names each parameterized statement, so that a connection parses and plans it once. */
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// PostgreSQL keeps a prepared statement until the connection closes, so their number is bounded.
const MAX_STATEMENT_COUNT = 1000;
// A statement with more parameters is a multi-row insert, whose text varies with the row count.
const MAX_PARAMETER_COUNT = 64;

const statementNames = new Map<string, string>();

function getStatementName(text: string, parameterCount: number): string | undefined {
  const isPreparable = parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT;
  if (isPreparable && !statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[] = []): unknown =>
        client.query({ name: getStatementName(text, values.length), text, values });
      // The assertion drops the cursor overload of `query`, which only `stream()` calls.
      return { query, release: client.release.bind(client) } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
