/** The tasks in the query cache. It never replaces a task with a lower version of it. */
import { replaceEqualDeep, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Comment, Task, WorkingSetTask } from '../../api';
import { isNotFoundError } from '../../services/ApiError';
import type { ApiClient } from '../../services/apiClient';
import { getTask, getWorkingSet } from '../../services/taskService';
import type { Outbox } from '../outbox/Outbox';
import {
  SENT_COMMENTS_KEY,
  SOP_KEY,
  TASK_COMMENTS_KEY,
  TASK_DETAIL_KEY,
  TASK_EVENTS_KEY,
  TASK_UPDATES_KEY,
  WORKING_SET_KEY,
} from './queryKeys';
import type { QueryPersistence } from './QueryPersistence';
import {
  addTaskUpdate,
  isDeletedAfter,
  NO_TASK_UPDATES,
  pruneTaskUpdates,
  type TaskUpdates,
} from './taskUpdates';

export interface WorkingSet {
  /** `TaskUpdates.revision` when the first page was requested. */
  revision: number;
  items: WorkingSetTask[];
}

export function getTaskDetailKey(taskId: string): QueryKey {
  return [...TASK_DETAIL_KEY, taskId];
}

function keepHigherVersion(previousData: unknown, nextData: unknown): unknown {
  const previous = previousData as Task | null | undefined;
  const next = nextData as Task | null;
  return previous && next && previous.version > next.version
    ? previous
    : replaceEqualDeep(previous, next);
}

export class TaskCache {
  constructor(
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
    private readonly persistence: QueryPersistence,
    private readonly outbox: Outbox,
  ) {
    queryClient.setQueryDefaults(TASK_DETAIL_KEY, { structuralSharing: keepHigherVersion });
    queryClient.setQueryDefaults(WORKING_SET_KEY, { gcTime: Infinity });
    queryClient.setQueryDefaults(TASK_UPDATES_KEY, { gcTime: Infinity });
  }

  async restoreLists(): Promise<void> {
    await this.persistence.restoreQuery(WORKING_SET_KEY);
    await this.persistence.restoreQuery(TASK_UPDATES_KEY);
  }

  /** From memory or disk. Null: not on the server. Undefined: not cached. */
  async readTask(taskId: string): Promise<Task | null | undefined> {
    await this.persistence.restoreQuery(getTaskDetailKey(taskId));
    return this.queryClient.getQueryData<Task | null>(getTaskDetailKey(taskId));
  }

  /** The version of an SOP that this phone shows, to which starting a task pins that task. */
  async readSopVersion(sopId: string): Promise<number | undefined> {
    await this.persistence.restoreQuery([...SOP_KEY, sopId]);
    return this.queryClient.getQueryData<{ version: number }>([...SOP_KEY, sopId])?.version;
  }

  getUpdates(): TaskUpdates {
    return this.queryClient.getQueryData<TaskUpdates>(TASK_UPDATES_KEY) ?? NO_TASK_UPDATES;
  }

  /** Requests the task and stores the response. Resolves to the cached task. */
  async fetchTask(taskId: string): Promise<Task | null> {
    const { revision } = this.getUpdates();
    try {
      const task = await getTask(this.api, taskId);
      if (!isDeletedAfter(this.getUpdates(), taskId, revision)) await this.storeTask(task);
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      await this.storeDeletion(taskId);
    }
    return (await this.readTask(taskId)) ?? null;
  }

  /** For a task whose summary the lists already have. */
  storeDetail(task: Task): void {
    this.writeData(getTaskDetailKey(task.id), task);
  }

  async storeTask(task: Task): Promise<void> {
    const previous = await this.readTask(task.id);
    const knownVersion = Math.max(
      previous?.version ?? 0,
      this.getUpdates().entries[task.id]?.task?.version ?? 0,
    );
    if (task.version < knownVersion) return;

    this.storeDetail(task);
    this.writeData(TASK_UPDATES_KEY, addTaskUpdate(this.getUpdates(), task.id, task));
    if (previous && task.version > previous.version) {
      void this.queryClient.invalidateQueries({ queryKey: [...TASK_EVENTS_KEY, task.id] });
    }
  }

  /** The detail stays while unsent work refers to it, so that it can be copied to a new task. */
  async storeDeletion(taskId: string): Promise<void> {
    const operations = this.outbox.getTaskOperations(taskId);
    const hasUnsentWork = operations.some(({ change }) => change.type !== 'delete');
    const retainedTask = hasUnsentWork ? await this.readTask(taskId) : null;
    this.writeData(getTaskDetailKey(taskId), retainedTask ?? null);
    this.writeData(TASK_UPDATES_KEY, addTaskUpdate(this.getUpdates(), taskId, null));
  }

  async readSentComments(taskId: string): Promise<Comment[]> {
    await this.persistence.restoreQuery([...SENT_COMMENTS_KEY, taskId]);
    return this.queryClient.getQueryData<Comment[]>([...SENT_COMMENTS_KEY, taskId]) ?? [];
  }

  /** Keeps the member's own comment on screen when it lies beyond the loaded pages. */
  async storeSentComment(taskId: string, comment: Comment): Promise<void> {
    const comments = await this.readSentComments(taskId);
    this.writeData([...SENT_COMMENTS_KEY, taskId], [...comments, comment]);
  }

  refetchCommentPages(taskId: string): void {
    void this.queryClient.invalidateQueries({ queryKey: [...TASK_COMMENTS_KEY, taskId] });
  }

  readonly fetchWorkingSet = async (): Promise<WorkingSet> => {
    const { revision } = this.getUpdates();
    return { revision, items: await getWorkingSet(this.api) };
  };

  async refreshWorkingSet(): Promise<WorkingSet> {
    // A request that is already in progress may have been sent before the change to catch up on.
    await this.queryClient.cancelQueries({ queryKey: WORKING_SET_KEY });
    const workingSet = await this.queryClient.query({
      queryKey: WORKING_SET_KEY,
      queryFn: this.fetchWorkingSet,
    });
    const isStored = await this.persistence.waitForWrites();
    if (isStored) {
      this.writeData(TASK_UPDATES_KEY, pruneTaskUpdates(this.getUpdates(), workingSet.revision));
    }
    return workingSet;
  }

  private writeData(queryKey: QueryKey, data: unknown): void {
    // After sign-out the query client serves the next member.
    if (this.persistence.isOpen()) this.queryClient.setQueryData(queryKey, data);
  }
}
