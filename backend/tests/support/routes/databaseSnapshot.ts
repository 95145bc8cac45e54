/** Records every row of a test database, to report and undo what a request changed. */
import type { TestServer } from '../testServer.js';

// These hold request counters and socket messages, which no workspace owns.
const IGNORED_TABLES = ['rate_limits', 'socket_io_attachments'];

function listExclusiveRows(rows: string[] = [], otherRows: string[] = []) {
  return rows.filter((row) => !otherRows.includes(row));
}

export async function createDatabaseSnapshot({ dependencies: { pool } }: TestServer) {
  const { rows: tables } = await pool.query<{ name: string; columns: string }>(
    `select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' and table_name <> all($1)
     group by table_name`,
    [IGNORED_TABLES],
  );
  const selections = tables.map(({ name }) => `array(select r::text from ${name} r) as ${name}`);

  async function readRows() {
    const query = { name: 'snapshot', text: `select to_json(t) from (select ${selections}) t` };
    const { rows } = await pool.query<{ to_json: Record<string, string[]> }>(query);
    return rows[0]?.to_json ?? {};
  }

  const savedRows = await readRows();

  /** The replica role, which only a superuser may set, turns foreign key actions off. */
  async function restoreTables(changedTables: typeof tables) {
    const client = await pool.connect();
    await client.query(
      'begin; set local session_replication_role = replica; set local synchronous_commit = off',
    );
    for (const { name, columns } of changedTables) {
      await client.query(`delete from ${name}`);
      await client.query(
        `insert into ${name} (${columns}) overriding system value
         select ${columns} from unnest($1::${name}[])`,
        [savedRows[name]],
      );
    }
    await client.query('commit');
    client.release();
  }

  return {
    rows: Object.values(savedRows).flat(),
    /** Returns the rows that had been inserted, updated or deleted since the snapshot. */
    revertChanges: async () => {
      const currentRows = await readRows();
      const listChangedRows = ({ name }: { name: string }) => [
        ...listExclusiveRows(savedRows[name], currentRows[name]).map((row) => `- ${name} ${row}`),
        ...listExclusiveRows(currentRows[name], savedRows[name]).map((row) => `+ ${name} ${row}`),
      ];
      const changedTables = tables.filter((table) => listChangedRows(table).length > 0);
      if (changedTables.length > 0) await restoreTables(changedTables);
      return changedTables.flatMap(listChangedRows);
    },
  };
}
