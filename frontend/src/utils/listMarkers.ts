/** Finds the lines of plain text that start the top-level entries of a list. */

interface MarkerStyle {
  /** Matches the marker at the start of a trimmed line. Group 1 is an ordered marker's label. */
  pattern: RegExp;
  /** Undefined for bullets. */
  parseOrdinal?: (label: string) => number;
}

export interface EntryLine {
  lineIndex: number;
  indent: number;
  /** Null for a bullet. */
  ordinal: number | null;
  /** The line without its marker. */
  text: string;
}

const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10 };

/** A manually numbered list can repeat a number or skip one. */
const MAX_ORDINAL_INCREMENT = 2;

function parseLetter(letter: string): number {
  return letter.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0) + 1;
}

function parseRomanNumeral(numeral: string): number {
  const values = Array.from(numeral.toLowerCase(), (digit) => ROMAN_DIGITS[digit] ?? 0);
  return values.reduce(
    (sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value),
    0,
  );
}

/** One pattern per nesting level, because Word copies no indent. U+F0xx are its symbol fonts. */
const SYMBOL_BULLET_PATTERNS = [
  /^[•●·\uF0B7]/,
  /^(?:[◦○]|o(?=\t|\s\s))/,
  /^[▪■\uF0A7]\uFE0F?/,
  /^[‣⁃►➢➤→☐□☑✓✔✅\uF076\uF0A8\uF0D8\uF0FC]\uFE0F?/,
];

const MARKER_STYLES: MarkerStyle[] = [
  // "Step 1:" and "Step 1 Open", but not "step 1 again".
  {
    pattern: /^(?:[Ss]tep|STEP) ?(\d{1,3})(?: ?[:.)–—-](?!\d)|$|\s+(?=\p{Lu}))/u,
    parseOrdinal: Number,
  },
  // "1.", "1)", "1.)", "(1)", "1:", "1 - " and "1<tab>", but not "1.5 litres", "6:30" or "5 - 10".
  { pattern: /^\(?(\d{1,3})(?:(?:\.[)-]|[.):]| ?[-–—] )(?!\d)|\)|\t)/, parseOrdinal: Number },
  // The clause number of "5.1 Open", but not "2.5 litres" or "2.5 L".
  { pattern: /^(?:\d{1,2}\.)+(\d{1,2})(?:[.)]\s|\t| +(?=\p{Lu}\p{Ll}))/u, parseOrdinal: Number },
  { pattern: /^\(?([a-z])[.)]\s/, parseOrdinal: parseLetter },
  { pattern: /^\(?([A-Z])[.)]\s/, parseOrdinal: parseLetter },
  { pattern: /^\(?([ivx]{1,6})[.)]\s/i, parseOrdinal: parseRomanNumeral },
  // "- Open" and "-Open", but not "-18".
  { pattern: /^(?:[-*+–—]\s|-(?=\p{L}))/u },
  { pattern: /^\[[ xX]?\]/ },
  ...SYMBOL_BULLET_PATTERNS.map((pattern) => ({ pattern })),
];

function matchLines(lines: string[], { pattern, parseOrdinal }: MarkerStyle): EntryLine[] {
  return lines.flatMap((line, lineIndex) => {
    const content = line.trim();
    const [marker, label = ''] = pattern.exec(content) ?? [];
    if (!marker) return [];
    return {
      lineIndex,
      indent: line.length - line.trimStart().length,
      ordinal: parseOrdinal?.(label) ?? null,
      text: content.slice(marker.length).replace(/^\s*\[[ xX]\]\s/, ''),
    };
  });
}

/** A selection often starts after the first entry's indent, so that entry alone does not decide. */
function excludeNestedLines(entryLines: EntryLine[]): EntryLine[] {
  const [firstIndent = 0, ...otherIndents] = entryLines.map(({ indent }) => indent);
  const topLevelIndent = Math.max(firstIndent, Math.min(...otherIndents));
  return entryLines.filter(({ indent }) => indent <= topLevelIndent);
}

function isSuccessor(ordinal?: number | null, nextOrdinal?: number | null): boolean {
  if (typeof ordinal !== 'number' || typeof nextOrdinal !== 'number') return false;
  return nextOrdinal > ordinal && nextOrdinal <= ordinal + MAX_ORDINAL_INCREMENT;
}

/** A label that is out of sequence is text, as in a wrapped line that starts "40. Then wait". */
function excludeUnorderedLines(entryLines: EntryLine[]): EntryLine[] {
  const orderedLines: EntryLine[] = [];
  for (const [index, entryLine] of entryLines.entries()) {
    const { ordinal } = entryLine;
    const previousOrdinal = orderedLines.at(-1)?.ordinal;
    const isInSequence =
      ordinal === null ||
      ordinal === 1 ||
      ordinal === previousOrdinal ||
      isSuccessor(previousOrdinal, ordinal) ||
      isSuccessor(ordinal, entryLines[index + 1]?.ordinal);
    if (isInSequence) orderedLines.push(entryLine);
  }
  return orderedLines;
}

/** The least indented list is the top level; then an ordered one; then the one that starts first. */
function compareLists([first]: EntryLine[], [second]: EntryLine[]): number {
  if (!first || !second) return 0;
  return (
    first.indent - second.indent ||
    Number(first.ordinal === null) - Number(second.ordinal === null) ||
    first.lineIndex - second.lineIndex
  );
}

/** Returns an empty array unless `lines` hold a list of two or more entries. */
export function findEntryLines(lines: string[]): EntryLine[] {
  const [topLevelList = []] = MARKER_STYLES.map((style) =>
    excludeUnorderedLines(excludeNestedLines(matchLines(lines, style))),
  )
    .filter((entryLines) => entryLines.length >= 2)
    .sort(compareLists);
  return topLevelList;
}

export function hasMarker(line: string): boolean {
  return MARKER_STYLES.some(({ pattern }) => pattern.test(line.trim()));
}

/** Replaces a symbol bullet with "•", because phone fonts have no glyphs for Word's bullets. */
export function normalizeBullet(content: string): string {
  const pattern = SYMBOL_BULLET_PATTERNS.find((bulletPattern) => bulletPattern.test(content));
  return pattern ? content.replace(pattern, '• ') : content;
}
