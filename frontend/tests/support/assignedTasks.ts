/** Creates, answers and reads tasks through the API, as another member's device would. */
import type { ChecklistAnswerInput, CreateTaskInput, Task } from '../../src/api';
import type { TestMember } from './workspace';

/** Due at the end of today, so that it is listed under Today and is not overdue. */
export async function assignTask(
  creator: TestMember,
  assignee: TestMember,
  fields: Partial<CreateTaskInput> = {},
) {
  const { data } = await creator.api.post<Task>('/tasks', {
    title: 'Forklift check',
    assigneeId: assignee.id,
    dueAt: new Date(new Date().setHours(23, 59, 59, 999)).toISOString(),
    ...fields,
  });
  return data;
}

export async function fetchTask(member: TestMember, taskId: string) {
  return (await member.api.get<Task>(`/tasks/${taskId}`)).data;
}

/** `answers` are in checklist order. */
export async function completeTask(
  assignee: TestMember,
  task: Task,
  answers: ChecklistAnswerInput[] = [],
  performedAt?: string,
) {
  await assignee.api.post(`/tasks/${task.id}/start`, { performedAt });
  for (const [index, answer] of answers.entries()) {
    const itemId = task.checklistItems[index]!.id;
    await assignee.api.patch(`/tasks/${task.id}/checklist-items/${itemId}`, {
      ...answer,
      performedAt,
    });
  }
  await assignee.api.post(`/tasks/${task.id}/submit`, { performedAt });
}
