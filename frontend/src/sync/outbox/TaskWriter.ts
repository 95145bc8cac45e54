/** Turns changes into outbox operations, and retries or discards failed ones. */
import type { Task, TaskSummary } from '../../api';
import type { ConnectionMonitor } from '../../services/ConnectionMonitor';
import { countChecklistItems } from '../../utils/checklistRules';
import { createSerialQueue } from '../../utils/serialQueue';
import type { TaskCache } from '../cache/TaskCache';
import { applyToChecklist } from '../overlay/detailOverlay';
import type { Author } from '../overlay/summaryOverlay';
import { overlayTask } from '../overlay/taskOverlay';
import type { NewOperation, NewUpload, OutboxOperation, TaskChange } from './operation';
import type { Outbox } from './Outbox';

/** The task as the member saw it when they made the change. */
export type TaskReference = Pick<TaskSummary, 'id' | 'title' | 'version'>;

export class TaskWriter {
  /** Keeps call order: a number saved when its field is left precedes the Submit that left it. */
  private readonly runSerially = createSerialQueue();

  constructor(
    readonly outbox: Outbox,
    private readonly taskCache: TaskCache,
    private readonly connection: ConnectionMonitor,
    readonly generateUuid: () => string,
  ) {}

  /** The cached task with its pending operations applied. */
  async readTask(taskId: string, author: Author): Promise<Task | null> {
    const task = (await this.taskCache.readTask(taskId)) ?? null;
    return overlayTask(task, this.outbox.getTaskOperations(taskId), author);
  }

  enqueueChange(
    author: Author,
    reference: TaskReference,
    change: TaskChange,
    uploads: NewUpload[] = [],
    id = this.generateUuid(),
  ): Promise<void> {
    return this.runSerially(async () => {
      const task = await this.readTask(reference.id, author);
      await this.addOperation(reference, task, { id, change, uploads });
    });
  }

  /** For a change that is derived from the task's detail, which must be cached. */
  enqueueDetailChange(
    author: Author,
    taskId: string,
    createChange: (task: Task) => TaskChange,
    uploads: NewUpload[] = [],
  ): Promise<void> {
    return this.runSerially(async () => {
      const task = await this.readTask(taskId, author);
      if (task === null) throw new Error(`Task ${taskId} is not in the cache`);
      const change = createChange(task);
      await this.addOperation(task, task, { id: this.generateUuid(), change, uploads });
    });
  }

  async retryTask(taskId: string): Promise<void> {
    for (const operation of this.outbox.getTaskOperations(taskId)) {
      if (operation.failure) await this.outbox.setFailure(operation, null);
    }
  }

  async discardOperations(taskId: string, operations: readonly OutboxOperation[]): Promise<void> {
    await this.outbox.removeOperations(
      taskId,
      operations.map(({ id }) => id),
    );
    const isDeleted = this.taskCache.getUpdates().entries[taskId]?.task === null;
    if (isDeleted) await this.taskCache.storeDeletion(taskId);
  }

  /** Online, the server pins the current version, which can be newer than the cached one. */
  private async addSopVersion(task: Task | null, change: TaskChange): Promise<TaskChange> {
    const isStart = change.type === 'start' || change.type === 'answerItem';
    if (!isStart || !task?.sopId || task.startedAt || this.connection.isOnline()) return change;
    return { sopVersion: await this.taskCache.readSopVersion(task.sopId), ...change };
  }

  private async addOperation(
    reference: TaskReference,
    task: Task | null,
    { id, change, uploads }: Pick<NewOperation, 'id' | 'change' | 'uploads'>,
  ): Promise<void> {
    const previousItems = task?.checklistItems ?? [];
    const items = applyToChecklist(previousItems, change);
    return this.outbox.addOperation({
      id,
      taskId: reference.id,
      taskTitle: reference.title,
      baseVersion: reference.version,
      performedAt: new Date().toISOString(),
      // The round trip drops undefined properties, so memory and disk hold the same change.
      change: JSON.parse(JSON.stringify(await this.addSopVersion(task, change))) as TaskChange,
      checklistCounts: items === previousItems ? undefined : countChecklistItems(items),
      uploads,
    });
  }
}
