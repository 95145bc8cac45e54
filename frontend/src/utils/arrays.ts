/** Immutable array edits. */

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

export function removeItemAt<Item>(items: readonly Item[], removedIndex: number): Item[] {
  return items.filter((_item, index) => index !== removedIndex);
}

/** Removes `item` when it is present, else appends it. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((candidate) => candidate !== item) : [...items, item];
}

export function patchById<Entry extends { id: string }>(
  entries: Entry[],
  id: string,
  patch: Partial<NoInfer<Entry>>,
): Entry[] {
  return entries.map((entry) => (entry.id === id ? { ...entry, ...patch } : entry));
}
