/** Creates job roles and SOPs over the API. */
import type { TestMember } from './workspaces.js';

export async function createTestJobRole(admin: TestMember, fields: object = {}) {
  const input = { name: 'Driver', activities: [{ name: 'Start of shift' }], ...fields };
  return (await admin.api.post('/job-roles').send(input).expect(201)).body;
}

export async function createTestSop(editor: TestMember, fields: object = {}) {
  const input = { title: 'Van check', steps: [{ text: 'Tyres' }, { text: 'Lights' }], ...fields };
  return (await editor.api.post('/sops').send(input).expect(201)).body;
}

export function saveTestSop(
  editor: TestMember,
  sop: { id: string; version: number },
  fields: object,
) {
  return editor.api.patch(`/sops/${sop.id}`).send({ baseVersion: sop.version, ...fields });
}

export async function getBody(member: TestMember, path: string) {
  return (await member.api.get(path).expect(200)).body;
}
