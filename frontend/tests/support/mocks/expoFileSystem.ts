/**
 * expo-file-system in memory. Like the native module, it writes in steps, needs the parent directory,
 * and deletes the destination before a move. `fileSystem.remainingStepCount` simulates a crash.
 */
import { posix } from 'node:path';

export const Paths = { document: '/documents', cache: '/cache' };

export const fileSystem = {
  contents: new Map<string, string>(),
  directories: new Set<string>(),
  remainingStepCount: Infinity,
};

export function resetFileSystem() {
  fileSystem.contents.clear();
  fileSystem.directories = new Set(Object.values(Paths));
  fileSystem.remainingStepCount = Infinity;
}

function setContent(uri: string, content: string | null) {
  fileSystem.remainingStepCount -= 1;
  if (fileSystem.remainingStepCount < 0) throw new Error('Simulated crash');
  if (!fileSystem.directories.has(posix.dirname(uri))) throw new Error(`No directory for ${uri}`);
  if (content === null) fileSystem.contents.delete(uri);
  else fileSystem.contents.set(uri, content);
}

class Entry {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = posix.join(...segments);
  }

  get name() {
    return posix.basename(this.uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return fileSystem.directories.has(this.uri);
  }

  create() {
    fileSystem.directories.add(this.uri);
  }

  list() {
    const files = [...fileSystem.contents.keys()].map((uri) => new File(uri));
    const directories = [...fileSystem.directories].map((uri) => new Directory(uri));
    return [...files, ...directories].filter(({ uri }) => posix.dirname(uri) === this.uri);
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get exists() {
    return fileSystem.contents.has(this.uri);
  }

  get size() {
    return fileSystem.contents.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }

  textSync() {
    return fileSystem.contents.get(this.uri)!;
  }

  write(content: string | Uint8Array) {
    const text = Buffer.from(content).toString();
    setContent(this.uri, text.slice(0, 1));
    setContent(this.uri, text);
  }

  delete() {
    setContent(this.uri, null);
  }

  moveSync(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    if (destination.exists) destination.delete();
    setContent(destination.uri, this.textSync());
    fileSystem.contents.delete(this.uri);
  }

  move(destination: File, options: { overwrite: boolean }) {
    return Promise.resolve().then(() => this.moveSync(destination, options));
  }

  copy(destination: File) {
    return Promise.resolve().then(() => destination.write(this.textSync()));
  }
}
