/** Creates a task on an asset, and reads proof reports over the API. */
import type { ProofRow } from '../../src/schemas/proof.js';
import { createTestAsset } from './assets.js';
import { createTestTask } from './tasks.js';
import type { TestServer } from './testServer.js';
import { createTestWorkspace, type TestMember } from './workspaces.js';

export const MARCH_RANGE = { from: '2027-03-01', to: '2027-03-31' };

export async function createTestAssetTask(
  server: TestServer,
  fields: object = {},
  timeZone = 'UTC',
) {
  const workspace = await createTestWorkspace(server, timeZone);
  const asset = await createTestAsset(workspace.admin, { name: 'Van 3' });
  const task = await createTestTask(workspace.manager, {
    assigneeId: workspace.employee.id,
    assetId: asset.id,
    ...fields,
  });
  return { ...workspace, task, assetId: asset.id };
}

export async function listTestProofRows(member: TestMember, query: object): Promise<ProofRow[]> {
  return (
    await member.api
      .get('/proof-report')
      .query({ ...MARCH_RANGE, ...query })
      .expect(200)
  ).body.rows;
}
