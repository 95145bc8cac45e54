/** Records every row of a test database, to report and undo what a request changed. */
import type { TestServer } from '../testServer.js';

// These hold request counters and socket messages, which no workspace owns.
const IGNORED_TABLES = ['rate_limits', 'socket_io_attachments'];

// Triggers record which tables a request wrote to, so that only those are read and compared.
const CREATE_WRITE_LOG = `
  create schema if not exists snapshot;
  create unlogged table if not exists snapshot.written_tables (name text);
  create or replace function snapshot.record_write() returns trigger language plpgsql as $$
    begin insert into snapshot.written_tables values (tg_table_name); return null; end
  $$`;

interface Table {
  name: string;
  columns: string;
}

function buildWriteTrigger({ name }: Table) {
  return `
    create or replace trigger record_write after insert or update or delete or truncate on ${name}
    execute function snapshot.record_write()`;
}

function listExclusiveRows(rows: string[] = [], otherRows: string[] = []) {
  return rows.filter((row) => !otherRows.includes(row));
}

export async function createDatabaseSnapshot({ dependencies: { pool } }: TestServer) {
  const { rows: tables } = await pool.query<Table>(
    `select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' and table_name <> all($1)
     group by table_name`,
    [IGNORED_TABLES],
  );
  await pool.query([CREATE_WRITE_LOG, ...tables.map(buildWriteTrigger)].join(';'));

  async function readRows(selectedTables: Table[]) {
    const selections = selectedTables.map(
      ({ name }) => `array(select r::text from ${name} r) as ${name}`,
    );
    const query = `select to_json(t) from (select ${selections}) t`;
    const { rows } = await pool.query<{ to_json: Record<string, string[]> }>(query);
    return rows[0]?.to_json ?? {};
  }

  async function consumeWrittenTables() {
    const { rows } = await pool.query('delete from snapshot.written_tables returning name');
    return tables.filter((table) => rows.some(({ name }) => name === table.name));
  }

  const savedRows = await readRows(tables);

  /** The replica role, which only a superuser may set, turns foreign key actions off. */
  async function restoreTables(changedTables: Table[]) {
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
      const writtenTables = await consumeWrittenTables();
      if (writtenTables.length === 0) return [];
      const currentRows = await readRows(writtenTables);
      const listChangedRows = ({ name }: { name: string }) => [
        ...listExclusiveRows(savedRows[name], currentRows[name]).map((row) => `- ${name} ${row}`),
        ...listExclusiveRows(currentRows[name], savedRows[name]).map((row) => `+ ${name} ${row}`),
      ];
      const changedTables = writtenTables.filter((table) => listChangedRows(table).length > 0);
      if (changedTables.length > 0) await restoreTables(changedTables);
      return changedTables.flatMap(listChangedRows);
    },
  };
}
