/** The shared real server as a test sees it: its address, and what its fake senders printed. */
import { setTimeout as delay } from 'node:timers/promises';

import axios from 'axios';

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 300;

async function fetchServerState(linePrefix: string) {
  const { data } = await axios.get<{ apiUrl: string; lines: string[] } | { error: string }>(
    encodeURIComponent(linePrefix),
    { baseURL: process.env.TEST_CONTROL_URL, headers: { Connection: 'close' } },
  );
  if ('error' in data) throw new Error(data.error);
  return data;
}

export async function getApiUrl() {
  return (await fetchServerState('Stepwell')).apiUrl;
}

/** The lines printed so far that start with `linePrefix`, for example `Push to <memberId>:`. */
export async function listServerLines(linePrefix: string) {
  return (await fetchServerState(linePrefix)).lines;
}

/** Waits for a line that starts with `linePrefix`, and returns the rest of the latest one. */
export async function waitForServerLine(linePrefix: string) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const line = (await listServerLines(linePrefix)).at(-1);
    if (line !== undefined) return line.slice(linePrefix.length).trim();
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The server printed no line that starts with "${linePrefix}"`);
}

/** `phone` is in E.164 format. */
export async function readSmsCode(phone: string) {
  return /\b\d{6}\b/.exec(await waitForServerLine(`SMS to ${phone}:`))![0];
}

export function readEmailLink(email: string) {
  return waitForServerLine(`Email to ${email}:`);
}
