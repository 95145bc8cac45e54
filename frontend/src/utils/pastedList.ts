/** Splits a numbered or bulleted list, as people paste one, into its entries. */

// "1.", "1)", "(1)", "1 - ", "Step 1:" and a spreadsheet's "1<tab>", but not "1.5 litres".
const NUMBER_MARKER =
  /^(?:\(?\d{1,3}[.)](?!\d)|\d{1,3}(?:\t| [-–] (?!\d))|step \d{1,3}\b ?[:.)–-]?)\s*/i;
// U+F0B7 is the bullet that Word copies.
const BULLET_MARKER = /^(?:[-*+–—]\s|[•◦▪●·‣☐\uF0B7])\s*/;

interface ParsedList {
  /** The text before the first entry. */
  introduction: string;
  entries: string[];
}

function measureIndent(line: string): number {
  return line.length - line.trimStart().length;
}

function findMarker(line: string): RegExp | undefined {
  return [NUMBER_MARKER, BULLET_MARKER].find((marker) => marker.test(line.trimStart()));
}

/** A selection often starts after the first entry's indent, so that entry alone does not decide. */
function getTopLevelIndent(entryLines: string[]): number {
  const [firstIndent = 0, ...otherIndents] = entryLines.map(measureIndent);
  return Math.max(firstIndent, Math.min(...otherIndents));
}

/** A wrapped line, or an entry of a nested list, stays with the entry above it. */
function parseList(text: string): ParsedList {
  const lines = text.split(/\r\n|[\n\r\u2028]/);
  const marker = lines.map(findMarker).find(Boolean);
  const topLevelIndent = getTopLevelIndent(lines.filter((line) => findMarker(line) === marker));
  const blocks: string[][] = [[]];
  for (const line of lines) {
    const content = line.trimStart();
    if (marker?.test(content) && measureIndent(line) <= topLevelIndent) {
      blocks.push([content.replace(marker, '')]);
    } else {
      blocks.at(-1)?.push(content);
    }
  }
  const [introduction = '', ...entries] = blocks.map((block) => block.join('\n').trim());
  return { introduction, entries: entries.filter(Boolean) };
}

function countMarkers(text: string): number {
  return text.split(/[\n\r\u2028]/).filter(findMarker).length;
}

/**
 * Returns one text per entry when an edit added a list, else null. Typing adds one marker at a
 * time, so a list that is typed inside a step stays in that step.
 */
export function splitPastedList(previousText: string, text: string): string[] | null {
  if (countMarkers(text) < countMarkers(previousText) + 2) return null;
  const { introduction, entries } = parseList(text);
  return entries.length < 2 ? null : [introduction, ...entries].filter(Boolean);
}
