/** Filters lists and locates matches on the phone, ignoring case and accents. */

// The server's word separators, and the characters that count as one word each.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-\u00bf\u060c\u061b\u061f\u2000-\u206f\u3000-\u303f]/;
const WORD_BOUNDARY_PATTERN = new RegExp(`(${SEPARATOR_PATTERN.source}+|[\\u3040-\\u9fff])`);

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

/** Splits `text` into segments. A match is a word that starts with a word of `searchText`. */
export function splitByMatches(
  text: string,
  searchText: string,
): { text: string; isMatch: boolean }[] {
  const prefixes = searchText
    .split(WORD_BOUNDARY_PATTERN)
    .filter((token) => !SEPARATOR_PATTERN.test(token))
    .map(normalizeSearchText)
    .filter(Boolean);
  return text.split(WORD_BOUNDARY_PATTERN).map((token) => {
    const normalizedToken = normalizeSearchText(token);
    return { text: token, isMatch: prefixes.some((prefix) => normalizedToken.startsWith(prefix)) };
  });
}
