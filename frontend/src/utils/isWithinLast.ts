/** Checks the age of a timestamp that was taken from the phone's clock. */

/** False for a `timestampMs` in the future, so that setting the clock back keeps nothing fresh. */
export function isWithinLast(timestampMs: number | undefined, durationMs: number): boolean {
  if (timestampMs === undefined) return false;
  const ageMs = Date.now() - timestampMs;
  return ageMs >= 0 && ageMs < durationMs;
}
