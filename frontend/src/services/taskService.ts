/** Endpoints that read tasks. */
import type { Comment, ListTasksData, Task, TaskEvent, TaskSummary, WorkingSetTask } from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export type TaskListQuery = NonNullable<ListTasksData['query']>;

export async function listTasks(api: ApiClient, params: TaskListQuery): Promise<Page<TaskSummary>> {
  return (await api.get<Page<TaskSummary>>('/tasks', { params })).data;
}

export async function getWorkingSet(api: ApiClient): Promise<WorkingSetTask[]> {
  return (await api.get<{ items: WorkingSetTask[] }>('/tasks/working-set')).data.items;
}

export async function getTask(api: ApiClient, taskId: string): Promise<Task> {
  return (await api.get<Task>(`/tasks/${taskId}`)).data;
}

export async function getTaskBatch(api: ApiClient, taskIds: string[]): Promise<Task[]> {
  const params = { ids: taskIds.join(',') };
  return (await api.get<{ items: Task[] }>('/tasks/batch', { params })).data.items;
}

export async function listComments(
  api: ApiClient,
  taskId: string,
  params: PageQuery,
): Promise<Page<Comment>> {
  return (await api.get<Page<Comment>>(`/tasks/${taskId}/comments`, { params })).data;
}

export async function listTaskEvents(
  api: ApiClient,
  taskId: string,
  params: PageQuery,
): Promise<Page<TaskEvent>> {
  return (await api.get<Page<TaskEvent>>(`/tasks/${taskId}/events`, { params })).data;
}
