/** Creates job roles and SOPs over the API. */
import { createRecord } from './requests.js';
import type { TestMember } from './workspaces.js';

export function createTestJobRole(admin: TestMember, fields: object = {}) {
  const input = { name: 'Driver', activities: [{ name: 'Start of shift' }], ...fields };
  return createRecord(admin, '/job-roles', input);
}

export function createTestSop(editor: TestMember, fields: object = {}) {
  const input = { title: 'Van check', steps: [{ text: 'Tyres' }, { text: 'Lights' }], ...fields };
  return createRecord(editor, '/sops', input);
}

export function saveTestSop(
  editor: TestMember,
  sop: { id: string; version: number },
  fields: object,
) {
  return editor.api.patch(`/sops/${sop.id}`).send({ baseVersion: sop.version, ...fields });
}
