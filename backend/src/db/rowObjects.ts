/** Builds row objects with camelCase keys, converting each column name once per result. */
import type pg from 'pg';

const keysByColumnName = new Map<string, string>();

function getKey({ name }: pg.FieldDef): string {
  let key = keysByColumnName.get(name);
  if (key === undefined) {
    key = name.replaceAll(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
    keysByColumnName.set(name, key);
  }
  return key;
}

/** The result of several statements, such as a migration, has no `fields` or `rows`. */
export function createRowObjects({
  fields = [],
  rows = [],
}: Partial<pg.QueryArrayResult<unknown[]>>): object[] {
  const keys = fields.map(getKey);
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}
