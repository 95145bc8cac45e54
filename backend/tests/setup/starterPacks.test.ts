import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { STARTER_PACKS } from '../../src/services/starterPacks/packs/index.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });

const TABLES = ['jobRoles', 'sops', 'checklistTemplates', 'kpis', 'playbookPages'] as const;
const DEPOT_COUNTS = [3, 6, 4, 6, 1];

function countRecords({ workspaceId }: TestMember) {
  return Promise.all(
    TABLES.map(
      async (table) =>
        (
          await server.db
            .selectFrom(table)
            .select('id')
            .where('workspaceId', '=', workspaceId)
            .execute()
        ).length,
    ),
  );
}

function addPack(admin: TestMember, packId = 'depot') {
  return admin.api.post(`/starter-packs/${packId}/add`);
}

describe('starter packs', () => {
  it.each(Object.entries(STARTER_PACKS))(
    'adds all of %s, with each SOP linked to an activity',
    async (packId, pack) => {
      const { admin } = await createTestWorkspace(server);
      await addPack(admin, packId).expect(204);
      expect(await countRecords(admin)).toEqual([
        pack.jobRoles.length,
        pack.sops.length,
        pack.checklistTemplates.length,
        pack.jobRoles.flatMap((jobRole) => jobRole.kpis).length,
        1,
      ]);
      expect((await admin.api.get('/sops')).body.items).toMatchObject(
        pack.sops.map(() => ({ activityId: expect.any(String) })),
      );
    },
  );

  it('marks only the added pack, in its own workspace', async () => {
    const { admin } = await createTestWorkspace(server);
    await addPack(admin, 'cafe');
    expect((await admin.api.get('/starter-packs')).body.items).toMatchObject([
      { id: 'depot', isAdded: false },
      { id: 'cafe', isAdded: true },
      { id: 'shop', isAdded: false },
      { id: 'cleaning', isAdded: false },
    ]);
  });

  it('adds a pack once for concurrent requests', async () => {
    const { admin } = await createTestWorkspace(server);
    await Promise.all([1, 2, 3].map(() => addPack(admin).expect(204)));
    expect(await countRecords(admin)).toEqual(DEPOT_COUNTS);
  });

  it('adds nothing after a record of the pack was renamed', async () => {
    const { admin } = await createTestWorkspace(server);
    await addPack(admin);
    const [jobRole] = (await admin.api.get('/job-roles')).body.items;
    await admin.api.patch(`/job-roles/${jobRole.id}`).send({ name: 'Courier' }).expect(200);
    await addPack(admin).expect(204);
    expect(await countRecords(admin)).toEqual(DEPOT_COUNTS);
  });

  it('extends an existing job role of the same name', async () => {
    const { admin } = await createTestWorkspace(server);
    const fields = { name: 'delivery DRIVER', responsibilities: ['Be on time'] };
    await admin.api
      .post('/job-roles')
      .send({ ...fields, activities: [{ name: 'Loading' }] })
      .expect(201);
    await addPack(admin).expect(204);
    expect(await countRecords(admin)).toEqual(DEPOT_COUNTS);
    expect((await admin.api.get('/job-roles')).body.items[0]).toMatchObject({
      ...fields,
      activities: [{ name: 'Loading' }, { name: 'Before the route' }, { name: 'On the route' }],
    });
  });

  it('adds nothing when the last insert fails', async () => {
    const { admin } = await createTestWorkspace(server);
    await sql`alter table playbook_pages add constraint refuse_insert check (false) not valid`.execute(
      server.db,
    );
    onTestFinished(async () => {
      await sql`alter table playbook_pages drop constraint refuse_insert`.execute(server.db);
    });
    await addPack(admin).expect(500);
    expect(await countRecords(admin)).toEqual([0, 0, 0, 0, 0]);
    expect((await admin.api.get('/starter-packs')).body.items[0].isAdded).toBe(false);
  });
});
