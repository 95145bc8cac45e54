/** Formats the length of a voice note, or a position in it. */

/** "1:05" */
export function formatAudioTime(milliseconds: number): string {
  const seconds = Math.round(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
