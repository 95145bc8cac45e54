/**
 * A member's task writes that the server has not confirmed. Each operation is one file, written
 * before listeners see it, so the cost of adding one does not depend on how many are queued.
 */
import type { FilesAdapter, LocalFile } from '../../device/files';
import { Observable } from '../../utils/Observable';
import { createSerialQueue } from '../../utils/serialQueue';
import type { MemberDirectories } from '../directories';
import { readJsonFile } from '../jsonFiles';
import { getMediaFileName, type MediaReference } from '../mediaFiles';
import { findCorrection } from './corrections';
import {
  OUTBOX_FORMAT_VERSION,
  type NewOperation,
  type OperationFailure,
  type OutboxOperation,
} from './operation';

export type OperationsByTaskId = ReadonlyMap<string, readonly OutboxOperation[]>;

const NO_OPERATIONS: readonly OutboxOperation[] = [];

/** A merged operation has the sequence of the failed one that it replaces, and sorts after it. */
function compareOperations(a: OutboxOperation, b: OutboxOperation): number {
  return a.sequence - b.sequence || Number(a.failure === null) - Number(b.failure === null);
}

export class Outbox extends Observable {
  private readonly operationsByTaskId = new Map<string, readonly OutboxOperation[]>();
  private readonly operationsByMediaKey = new Map<string, OutboxOperation>();
  private snapshot: OperationsByTaskId | null = null;
  private lastSequence = 0;
  private readonly runSerially = createSerialQueue();

  constructor(
    private readonly files: FilesAdapter,
    private readonly directories: MemberDirectories,
  ) {
    super();
  }

  /** A file that this version cannot read is left on disk, and so are all uploads. */
  async loadOperations(): Promise<void> {
    const fileNames = await this.files.listFiles(this.directories.outbox);
    const contents = await Promise.all(
      fileNames.map((name) => readJsonFile<OutboxOperation>(this.files, name)),
    );
    const operations = contents.filter(
      (content): content is OutboxOperation => content?.formatVersion === OUTBOX_FORMAT_VERSION,
    );
    for (const operation of operations.sort(compareOperations)) this.appendOperation(operation);
    // Completes a merge that a crash interrupted.
    for (const taskId of this.getSnapshot().keys()) await this.commitTask(taskId);
    if (operations.length === contents.length) await this.deleteUnusedUploads();
  }

  readonly getSnapshot = (): OperationsByTaskId =>
    (this.snapshot ??= new Map(this.operationsByTaskId));

  /** In the order of entry. The array is the same object until that task's operations change. */
  getTaskOperations(taskId: string): readonly OutboxOperation[] {
    return this.operationsByTaskId.get(taskId) ?? NO_OPERATIONS;
  }

  hasOperations(): boolean {
    return this.operationsByTaskId.size > 0;
  }

  findUploadOperation(mediaKey: string): OutboxOperation | undefined {
    return this.operationsByMediaKey.get(mediaKey);
  }

  /** The file of a queued upload, or null when the outbox does not have it. */
  findUploadFile(mediaKey: string): LocalFile | null {
    const uploads = this.findUploadOperation(mediaKey)?.uploads;
    const upload = uploads?.find((candidate) => candidate.mediaKey === mediaKey);
    if (!upload || !this.files.hasFile(this.getUploadName(upload))) return null;
    return { uri: this.files.resolveUri(this.getUploadName(upload)), mimeType: upload.mimeType };
  }

  /** Resolves when the operation and its media are on disk. An `id` that is queued adds nothing. */
  addOperation({ uploads, ...fields }: NewOperation): Promise<void> {
    return this.runSerially(async () => {
      if (this.files.hasFile(this.getFileName(fields))) return;
      for (const upload of uploads) {
        if (upload.sourceUri)
          await this.files.copyFile(upload.sourceUri, this.getUploadName(upload));
      }
      const operation: OutboxOperation = {
        formatVersion: OUTBOX_FORMAT_VERSION,
        sequence: this.lastSequence + 1,
        ...fields,
        uploads: uploads.map(({ sourceUri, ...upload }) => upload),
        failure: null,
      };
      await this.writeOperation(operation);
      this.appendOperation(operation);
      await this.commitTask(operation.taskId);
    });
  }

  /** A null `failure` queues the operation again. */
  setFailure({ id, taskId }: OutboxOperation, failure: OperationFailure | null): Promise<void> {
    return this.runSerially(async () => {
      const operation = this.getTaskOperations(taskId).find((other) => other.id === id);
      if (operation) await this.replaceOperation(operation, { ...operation, failure });
      await this.commitTask(taskId);
    });
  }

  removeOperations(taskId: string, operationIds: readonly string[]): Promise<void> {
    return this.runSerially(async () => {
      // Newest first: after a crash, no operation remains without the earlier one that held it.
      for (const operation of [...this.getTaskOperations(taskId)].reverse()) {
        if (operationIds.includes(operation.id)) await this.replaceOperation(operation, null);
      }
      await this.commitTask(taskId);
    });
  }

  /** Merges each failed operation of the task with its correction, then notifies listeners. */
  private async commitTask(taskId: string): Promise<void> {
    let correction = findCorrection(this.getTaskOperations(taskId));
    while (correction) {
      await this.replaceOperation(correction.laterOperation, correction.mergedOperation);
      await this.replaceOperation(correction.failedOperation, null);
      correction = findCorrection(this.getTaskOperations(taskId));
    }
    this.snapshot = null;
    this.notifyListeners();
  }

  private appendOperation(operation: OutboxOperation): void {
    const { taskId, sequence, uploads } = operation;
    this.lastSequence = sequence;
    this.operationsByTaskId.set(taskId, this.getTaskOperations(taskId).concat(operation));
    for (const { mediaKey } of uploads) this.operationsByMediaKey.set(mediaKey, operation);
  }

  /** `next` has the id of `previous`; null deletes it. */
  private async replaceOperation(
    previous: OutboxOperation,
    next: OutboxOperation | null,
  ): Promise<void> {
    await (next ? this.writeOperation(next) : this.files.deleteFile(this.getFileName(previous)));

    const operations = this.getTaskOperations(previous.taskId)
      .filter((operation) => operation !== previous)
      .concat(next ?? [])
      .sort(compareOperations);
    if (operations.length === 0) this.operationsByTaskId.delete(previous.taskId);
    else this.operationsByTaskId.set(previous.taskId, operations);

    next?.uploads.forEach(({ mediaKey }) => this.operationsByMediaKey.set(mediaKey, next));
    for (const upload of previous.uploads) {
      if (this.operationsByMediaKey.get(upload.mediaKey) !== previous) continue;
      this.operationsByMediaKey.delete(upload.mediaKey);
      await this.files.deleteFile(this.getUploadName(upload));
    }
  }

  /** A crash between copying a file and writing its operation leaves the file unused. */
  private async deleteUnusedUploads(): Promise<void> {
    const uploads = [...this.operationsByMediaKey.values()].flatMap((entry) => entry.uploads);
    const usedNames = new Set(uploads.map((upload) => this.getUploadName(upload)));
    for (const name of await this.files.listFiles(this.directories.uploads)) {
      if (!usedNames.has(name)) await this.files.deleteFile(name);
    }
  }

  private writeOperation(operation: OutboxOperation): Promise<void> {
    return this.files.writeText(this.getFileName(operation), JSON.stringify(operation));
  }

  private getFileName(operation: Pick<OutboxOperation, 'id'>): string {
    return `${this.directories.outbox}/${operation.id}.json`;
  }

  private getUploadName(upload: MediaReference): string {
    return getMediaFileName(this.directories.uploads, upload);
  }
}
