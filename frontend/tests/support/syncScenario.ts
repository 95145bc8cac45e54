/** A checklist task, the work done on it, and the server's record of that work. */
import type { Task, TaskEvent } from '../../src/api';
import { assignTask } from './assignedTasks';
import { startHeadlessApp, waitUntil, type HeadlessApp } from './HeadlessApp';
import { createTestWorkspace, type TestMember } from './workspace';

export const CHECKLIST_ITEMS = [
  { label: 'Horn works', kind: 'tick' },
  { label: 'Tyre pressure', kind: 'number', required: true, min: 0, max: 100, unit: 'psi' },
  { label: 'Forks', kind: 'photo' },
] as const;

export function assignChecklistTask(creator: TestMember, assignee: TestMember, fields = {}) {
  return assignTask(creator, assignee, { checklistItems: [...CHECKLIST_ITEMS], ...fields });
}

/** Oldest first. */
export async function fetchEvents(member: TestMember, taskId: string) {
  const { data } = await member.api.get<{ items: TaskEvent[] }>(
    `/tasks/${taskId}/events?limit=200`,
  );
  return data.items.reverse();
}

/** An employee's app with one prefetched task from their manager. */
export async function setUpAssignedTask(fields = {}) {
  const workspace = await createTestWorkspace();
  const task = await assignChecklistTask(workspace.manager, workspace.employee, fields);
  return { ...workspace, task, app: await startHeadlessApp(workspace.employee) };
}

export function enterNumber(app: HeadlessApp, task: Task, numberValue: number) {
  return app.actions.answerItem(task.id, task.checklistItems[1]!.id, { numberValue });
}

export function takeItemPhoto(app: HeadlessApp, task: Task) {
  const photo = app.device.photos.createPhoto();
  return app.actions.answerItem(task.id, task.checklistItems[2]!.id, { photo });
}

export async function submitWithNumber(app: HeadlessApp, task: Task, numberValue: number) {
  await enterNumber(app, task, numberValue);
  await app.actions.submitTask(task, 'All done');
}

export function waitUntilSent(app: HeadlessApp) {
  return waitUntil(() => expect(app.listOperations()).toEqual([]));
}

export function listFailureCodes(app: HeadlessApp) {
  return app.listOperations().map(({ failure }) => failure?.code ?? null);
}
