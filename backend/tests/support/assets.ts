/** Creates assets over the API. */
import type { TestMember } from './workspaces.js';

export async function createTestAsset(admin: TestMember, fields: object = {}) {
  const response = await admin.api
    .post('/assets')
    .send({ name: 'Van 3', type: 'vehicle', ...fields })
    .expect(201);
  return response.body;
}
