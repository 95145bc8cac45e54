/** Reads JSON files that this app wrote. */
import type { FilesAdapter } from '../device/files';

/** Resolves to null when the file is missing or is not valid JSON. */
export async function readJsonFile<Content>(
  files: FilesAdapter,
  name: string,
): Promise<Content | null> {
  const text = await files.readText(name);
  try {
    return text === null ? null : (JSON.parse(text) as Content);
  } catch {
    return null;
  }
}
