/** Playbook pages and their order. */
import { describe, expect, it } from 'vitest';

import { MAX_PAGE_BYTES } from '../../src/schemas/playbook.js';
import { getBody } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

function postPage(member: TestMember, fields: object = {}) {
  return member.api
    .post('/playbook-pages')
    .send({ section: 'Safety', title: 'Site rules', bodyHtml: '<p>Walk.</p>', ...fields });
}

async function createPage(admin: TestMember, fields?: object) {
  return (await postPage(admin, fields).expect(201)).body;
}

describe('playbook pages', () => {
  it('sanitizes the body on create and on update', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    const page = await createPage(admin, { bodyHtml: '<p onclick="run()">Walk.</p>' });

    await admin.api
      .patch(`/playbook-pages/${page.id}`)
      .send({ bodyHtml: '<b>Stop.</b><script>run()</script>' })
      .expect(200);

    expect(page.bodyHtml).toBe('<p>Walk.</p>');
    expect((await getBody(employee, `/playbook-pages/${page.id}`)).bodyHtml).toBe('<b>Stop.</b>');
  });

  it('returns 403 when a Manager creates a page', async () => {
    const { manager } = await createTestWorkspace(server);

    await postPage(manager).expect(403);
  });

  it.each([
    [201, '500 KB', 'a'.repeat(MAX_PAGE_BYTES)],
    [422, 'one byte more than 500 KB', 'a'.repeat(MAX_PAGE_BYTES + 1)],
    [422, 'more than 500 KB of two-byte characters', 'é'.repeat(MAX_PAGE_BYTES / 2 + 1)],
  ])('returns %d for a body of %s', async (expectedStatus, _name, bodyHtml) => {
    const { admin } = await createTestWorkspace(server);

    await postPage(admin, { bodyHtml }).expect(expectedStatus);
  });

  it('returns 409 for a save over a newer version', async () => {
    const { admin } = await createTestWorkspace(server);
    const path = `/playbook-pages/${(await createPage(admin)).id}`;
    await admin.api.patch(path).send({ baseVersion: 1, title: 'First' }).expect(200);

    await admin.api.patch(path).send({ baseVersion: 1, title: 'Second' }).expect(409);

    expect(await getBody(admin, path)).toMatchObject({ title: 'First', bodyHtml: '<p>Walk.</p>' });
  });

  it('lists pages in creation order, without their bodies', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    for (const title of ['Welcome', 'Fire', 'Shifts']) await createPage(admin, { title });

    const firstPage = await getBody(employee, '/playbook-pages?limit=2');
    const secondPage = await getBody(employee, `/playbook-pages?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ title: 'Welcome' }, { title: 'Fire' }]);
    expect(secondPage.items).toMatchObject([{ title: 'Shifts' }]);
    expect(firstPage.items[0]).not.toHaveProperty('bodyHtml');
  });

  it('applies an outline that still names a deleted page', async () => {
    const { admin } = await createTestWorkspace(server);
    const [fire, welcome, deleted] = [
      await createPage(admin),
      await createPage(admin),
      await createPage(admin),
    ];
    await admin.api.delete(`/playbook-pages/${deleted.id}`).expect(204);
    const sections = [
      { name: 'Start', pageIds: [welcome.id, deleted.id] },
      { name: 'Emergencies', pageIds: [fire.id] },
    ];

    await admin.api.put('/playbook-outline').send({ sections }).expect(204);

    expect((await getBody(admin, '/playbook-pages')).items).toMatchObject([
      { id: welcome.id, section: 'Start' },
      { id: fire.id, section: 'Emergencies' },
    ]);
  });
});
