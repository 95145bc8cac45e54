/** Keeps the session on the phone: tokens in secure storage, the latest `/me` response in a file. */
import type { Me } from '../../api';
import type { DeviceAdapters } from '../../device/DeviceAdapters';
import { getMemberDirectories } from '../directories';
import { readJsonFile } from '../jsonFiles';

export const SESSION_TOKEN_KEY = 'session.token';
const UNREVOKED_TOKENS_KEY = 'session.unrevokedTokens';
const SESSION_DIRECTORY = 'session';

// Named after the token, so that one member's identity is never paired with another's token.
async function getMeFileName(device: DeviceAdapters, token: string): Promise<string> {
  return `${SESSION_DIRECTORY}/${await device.createDigest(token)}.json`;
}

export async function loadSession(
  device: DeviceAdapters,
): Promise<{ token: string; me: Me | null } | null> {
  const token = await device.secureStorage.getItem(SESSION_TOKEN_KEY);
  if (token === null) return null;
  return { token, me: await readJsonFile<Me>(device.files, await getMeFileName(device, token)) };
}

export async function saveSession(device: DeviceAdapters, token: string, me: Me): Promise<void> {
  await device.files.writeText(await getMeFileName(device, token), JSON.stringify(me));
  await device.secureStorage.setItem(SESSION_TOKEN_KEY, token);
}

export function deleteSessionToken(device: DeviceAdapters): Promise<void> {
  return device.secureStorage.removeItem(SESSION_TOKEN_KEY);
}

/**
 * Erases the cache of each member that a session file names, and then those files. Repeating it
 * completes a sign-out that a crash interrupted.
 */
export async function deleteSessionFiles({ files }: DeviceAdapters): Promise<void> {
  for (const fileName of await files.listFiles(SESSION_DIRECTORY)) {
    const member = (await readJsonFile<Me>(files, fileName))?.member;
    if (member) await files.deleteDirectory(getMemberDirectories(member.id).cache);
  }
  await files.deleteDirectory(SESSION_DIRECTORY);
}

/** Tokens of sessions that were signed out on this phone and that the server may still accept. */
export async function loadUnrevokedTokens(device: DeviceAdapters): Promise<string[]> {
  const text = await device.secureStorage.getItem(UNREVOKED_TOKENS_KEY);
  return text?.split(' ') ?? [];
}

export function saveUnrevokedTokens(device: DeviceAdapters, tokens: string[]): Promise<void> {
  return tokens.length === 0
    ? device.secureStorage.removeItem(UNREVOKED_TOKENS_KEY)
    : device.secureStorage.setItem(UNREVOKED_TOKENS_KEY, tokens.join(' '));
}
