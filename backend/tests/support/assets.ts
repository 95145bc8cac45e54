/** Creates assets over the API. */
import { createRecord } from './requests.js';
import type { TestMember } from './workspaces.js';

export function createTestAsset(admin: TestMember, fields: object = {}) {
  return createRecord(admin, '/assets', { name: 'Van 3', type: 'vehicle', ...fields });
}
