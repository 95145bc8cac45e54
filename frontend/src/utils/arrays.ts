/** Immutable array edits for editors and multiple selection. */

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
