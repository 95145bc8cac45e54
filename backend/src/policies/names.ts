/** Compares names as people type them. */

/** Equal for names that differ only in case, spacing, a final period, or the form of ' and -. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\p{Dash}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/\.$/, '');
}

export function indexByName<Item extends { name: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [getNameKey(item.name), item]));
}

/** The name keys that occur with more than one value of `getValue`. */
export function findAmbiguousNames<Item extends { name: string }>(
  items: Item[],
  getValue: (item: Item) => string,
): Set<string> {
  const valuesByName = new Map<string, string>();
  const ambiguousNames = new Set<string>();
  for (const item of items) {
    const nameKey = getNameKey(item.name);
    const value = getValue(item);
    if ((valuesByName.get(nameKey) ?? value) !== value) ambiguousNames.add(nameKey);
    valuesByName.set(nameKey, value);
  }
  return ambiguousNames;
}
