/** Creates tasks and moves them through their statuses, over the API. */
import { createRecord, getBody } from './requests.js';
import type { TestMember } from './workspaces.js';

/** 17:00 on the day at which the test clock starts. */
export const DUE_AT = '2027-03-01T17:00:00.000Z';

export function createTestTask(creator: TestMember, fields: object = {}) {
  return createRecord(creator, '/tasks', { title: 'Forklift check', dueAt: DUE_AT, ...fields });
}

export function getTestTask(member: TestMember, taskId: string) {
  return getBody(member, `/tasks/${taskId}`);
}

export async function submitTestTask(assignee: TestMember, taskId: string, fields: object = {}) {
  await assignee.api.post(`/tasks/${taskId}/start`).expect(200);
  return (await assignee.api.post(`/tasks/${taskId}/submit`).send(fields).expect(200)).body;
}

export function answerTestItem(
  member: TestMember,
  task: { id: string; checklistItems: { id: string }[] },
  answer: object,
  itemIndex = 0,
) {
  return member.api
    .patch(`/tasks/${task.id}/checklist-items/${task.checklistItems[itemIndex]?.id}`)
    .send(answer);
}

export async function listTestEvents(member: TestMember, taskId: string) {
  return (await getBody(member, `/tasks/${taskId}/events`)).items;
}
