/** Unsent text by key, kept across restarts. */
import type { FilesAdapter } from '../device/files';
import { Observable } from '../utils/Observable';
import { createSerialQueue } from '../utils/serialQueue';
import { readJsonFile } from './jsonFiles';

export class DraftStore extends Observable {
  private drafts = new Map<string, string>();
  private hasUnsavedChanges = false;
  private readonly fileName: string;
  private readonly runSerially = createSerialQueue();

  constructor(
    private readonly files: FilesAdapter,
    directoryName: string,
  ) {
    super();
    this.fileName = `${directoryName}/drafts.json`;
  }

  async loadDrafts(): Promise<void> {
    this.drafts = new Map(await readJsonFile<[string, string][]>(this.files, this.fileName));
  }

  getDraft(key: string): string {
    return this.drafts.get(key) ?? '';
  }

  /** An empty `text` deletes the draft. Keystrokes that arrive during a write share the next one. */
  setDraft(key: string, text: string): Promise<void> {
    if (text === '') this.drafts.delete(key);
    else this.drafts.set(key, text);
    this.hasUnsavedChanges = true;
    this.notifyListeners();

    return this.runSerially(async () => {
      if (!this.hasUnsavedChanges) return;
      this.hasUnsavedChanges = false;
      await this.files.writeText(this.fileName, JSON.stringify([...this.drafts]));
    });
  }
}
