/** The shared real server as a test sees it: its address, and what its fake senders printed. */
import axios from 'axios';

import { extractSmsCode, waitForLine } from './serverOutput';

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
export function waitForServerLine(linePrefix: string) {
  return waitForLine(listServerLines, linePrefix);
}

/** `phone` is in E.164 format. */
export async function readSmsCode(phone: string) {
  return extractSmsCode(await waitForServerLine(`SMS to ${phone}:`));
}

export function readEmailLink(email: string) {
  return waitForServerLine(`Email to ${email}:`);
}
