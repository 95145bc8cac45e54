/** Lookup of records by id. */

const indexesByList = new WeakMap<object, ReadonlyMap<string, unknown>>();

/** Built once per array, however many components ask for it. */
export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): ReadonlyMap<string, Item> {
  const index = indexesByList.get(items) ?? new Map(items.map((item) => [item.id, item]));
  indexesByList.set(items, index);
  return index as ReadonlyMap<string, Item>;
}
