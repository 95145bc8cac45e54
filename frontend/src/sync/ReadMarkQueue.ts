/** Keeps the marks of notifications that the member has read, until the server has them. */
import type { QueryClient } from '@tanstack/react-query';

import type { Notification } from '../api';
import type { FilesAdapter } from '../device/files';
import { isRefusal } from '../services/ApiError';
import type { ApiClient } from '../services/apiClient';
import { markNotificationsRead, type ReadMark } from '../services/notificationService';
import { Observable } from '../utils/Observable';
import { createSerialQueue } from '../utils/serialQueue';
import { NOTIFICATIONS_KEY } from './cache/queryKeys';
import { readJsonFile } from './jsonFiles';

export function applyReadMarks(notification: Notification, marks: ReadMark[]): Notification {
  const isMarked = marks.some(
    ({ id = notification.id, taskId = notification.taskId, createdUntil }) =>
      id === notification.id &&
      taskId === notification.taskId &&
      Date.parse(notification.createdAt) <= Date.parse(createdUntil),
  );
  return isMarked ? { ...notification, read: true } : notification;
}

export class ReadMarkQueue extends Observable {
  private marks: ReadMark[] = [];
  private readonly fileName: string;
  private readonly runSerially = createSerialQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
    private readonly files: FilesAdapter,
    directoryName: string,
  ) {
    super();
    this.fileName = `${directoryName}/readMarks.json`;
  }

  async loadMarks(): Promise<void> {
    this.marks = (await readJsonFile<ReadMark[]>(this.files, this.fileName)) ?? [];
  }

  readonly getMarks = (): ReadMark[] => this.marks;

  async addMark(mark: ReadMark): Promise<void> {
    await Promise.all([this.saveMarks([...this.marks, mark]), this.sendMarks()]);
  }

  /** Drops a mark that the server refuses. After any other error, the next call sends them again. */
  sendMarks(): Promise<void> {
    return this.runSerially(async () => {
      const { marks } = this;
      if (marks.length === 0) return;
      for (const mark of marks) {
        await markNotificationsRead(this.api, mark).catch((error: unknown) => {
          if (!isRefusal(error)) throw error;
        });
      }
      // The marks stay until the lists are refetched, so that no row turns unread in between.
      await this.queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
      await this.saveMarks(this.marks.slice(marks.length));
    });
  }

  private saveMarks(marks: ReadMark[]): Promise<void> {
    this.marks = marks;
    this.notifyListeners();
    return marks.length === 0
      ? this.files.deleteFile(this.fileName)
      : this.files.writeText(this.fileName, JSON.stringify(marks));
  }
}
