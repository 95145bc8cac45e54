/** Shortens users' text where another text quotes it. */

const MAX_EXCERPT_LENGTH = 160;

/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1);
  return `${prefix.isWellFormed() ? prefix : prefix.slice(0, -1)}…`;
}

export function appendExcerpt(sentence: string, note: string | null | undefined): string {
  return note ? `${sentence}: ${truncateText(note, MAX_EXCERPT_LENGTH)}` : sentence;
}
