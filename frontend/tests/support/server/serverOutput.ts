/** Reads the lines that the dev server's fake SMS, email and push senders print. */
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const MAX_POLL_COUNT = 600;

export type ListLines = (linePrefix: string) => string[] | Promise<string[]>;

/** Waits until more than `previousCount` lines start with `linePrefix`; returns the rest of the last. */
export async function waitForLine(listLines: ListLines, linePrefix: string, previousCount = 0) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const lines = await listLines(linePrefix);
    if (lines.length > previousCount) return lines.at(-1)!.slice(linePrefix.length).trim();
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The server printed no new line that starts with "${linePrefix}"`);
}

export function extractSmsCode(smsText: string) {
  return /\b\d{6}\b/.exec(smsText)![0];
}
