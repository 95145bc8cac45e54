/** Filters lists on the phone, ignoring case and accents. */

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the items whose text contains every word of `searchText`. */
export function filterBySearchText<Item>(
  items: readonly Item[],
  searchText: string,
  getItemText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const itemText = normalizeSearchText(getItemText(item));
    return words.every((word) => itemText.includes(word));
  });
}
