/** Names each parameterized statement, so that a connection parses and plans it once. */

// PostgreSQL keeps a prepared statement until the connection closes, so their number is bounded.
const MAX_STATEMENT_COUNT = 1000;
// A statement with more parameters is a multi-row insert, whose text varies with the row count.
const MAX_PARAMETER_COUNT = 64;

const statementNames = new Map<string, string>();

export function getStatementName(text: string, parameterCount: number): string | undefined {
  const isPreparable = parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT;
  if (isPreparable && !statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}
