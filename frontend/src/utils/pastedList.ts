/** Splits a numbered or bulleted list, as people paste one, into its entries. */
import { findEntryLines, hasMarker, normalizeBullet, type EntryLine } from './listMarkers';

// U+000B is Word's manual line break.
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\u2028\u2029]/;

/** A shorter line was ended by its author, not by the page width. */
const MIN_WRAPPED_LINE_LENGTH = 40;

function removeMarkdown(line: string): string {
  return line.replace(/^#{1,6} (?!\p{Ll})|^[-*_]{3,}$/u, '').replace(/\*\*([^*]+)\*\*/g, '$1');
}

function isWrappedLine(previousLine: string, line: string): boolean {
  return (
    previousLine.length >= MIN_WRAPPED_LINE_LENGTH &&
    !/[.:!?]$/.test(previousLine) &&
    /^[\p{Ll}\d]/u.test(line) &&
    !hasMarker(line)
  );
}

function joinLines(lines: string[]): string {
  return lines
    .map((line) => normalizeBullet(line.trim()).replace(/\s+/g, ' '))
    .map((line, index, contents) =>
      isWrappedLine(contents[index - 1] ?? '', line) ? ` ${line}` : `\n${line}`,
    )
    .join('')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Returns the index of the heading above `entryLine`, or of `entryLine` if it has no heading. */
function findStartIndex(lines: string[], entryLine: EntryLine, previousIndex: number): number {
  const { lineIndex, ordinal } = entryLine;
  const headingIndex = lines[lineIndex - 1]?.trim() ? lineIndex - 1 : lineIndex - 2;
  const heading = lines[headingIndex]?.trimEnd() ?? '';
  if (headingIndex <= previousIndex || !/^\S/.test(heading) || hasMarker(heading)) return lineIndex;

  const canStartList = (ordinal ?? 1) === 1 && !lines[headingIndex - 1]?.trim();
  const isHeading = heading.endsWith(':') || (canStartList && !/[.!?]$/.test(heading));
  return isHeading ? headingIndex : lineIndex;
}

/** A list that is pasted right after existing text gets its own line. */
function splitLines(previousText: string, text: string): string[] {
  const appendedText = text.startsWith(previousText) ? text.slice(previousText.length) : '';
  const separatedText = hasMarker(appendedText) ? `${previousText}\n${appendedText}` : text;
  return separatedText.split(LINE_BREAK_PATTERN).map(removeMarkdown);
}

/**
 * Returns one text per entry when an edit added a list, else null. Typing changes one line at a
 * time, so a list that is typed inside a field stays in that field. Wrapped lines and nested
 * entries stay with the entry above them, and a heading with the entry below it.
 */
export function splitPastedList(previousText: string, text: string): string[] | null {
  const lines = splitLines(previousText, text);
  const entryLines = findEntryLines(lines);
  const previousContent = splitLines('', previousText).join('\n');
  const addedLines = entryLines.filter(
    ({ lineIndex }) => !previousContent.includes(lines[lineIndex] ?? ''),
  );
  if (addedLines.length < 2) return null;

  // The leading text is an entry if it was typed, or if the selection missed the first marker.
  const isLeadingTextEntry = previousText.trim() !== '' || entryLines[0]?.ordinal === 2;
  const startIndexes = entryLines.map((entryLine, index) => {
    const previousLine = entryLines[index - 1];
    if (previousLine) return findStartIndex(lines, entryLine, previousLine.lineIndex);
    return isLeadingTextEntry ? entryLine.lineIndex : 0;
  });
  for (const entryLine of entryLines) lines[entryLine.lineIndex] = entryLine.text;
  const entries = [0, ...startIndexes]
    .map((startIndex, index) => joinLines(lines.slice(startIndex, startIndexes[index])))
    .filter(Boolean);
  return entries.length < 2 ? null : entries;
}
