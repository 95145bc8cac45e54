/** Keeps the session on the phone: tokens in secure storage, the latest `/me` answer in a file. */
import type { Me } from '../../api';
import type { DeviceAdapters } from '../../device/DeviceAdapters';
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

export async function deleteSession(device: DeviceAdapters): Promise<void> {
  await device.secureStorage.removeItem(SESSION_TOKEN_KEY);
  await device.files.deleteDirectory(SESSION_DIRECTORY);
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
