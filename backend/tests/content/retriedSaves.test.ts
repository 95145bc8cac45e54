/** A save of an SOP or a playbook page that is repeated because its response was lost. */
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { admin } = await createTestWorkspace(server);

describe.each([
  ['/sops', { steps: [{ text: 'Tyres' }] }],
  ['/playbook-pages', { section: 'Safety', bodyHtml: '<p>Walk.</p>' }],
])('%s', (path, fields) => {
  /** Saves version 2 with editId `own`. The returned function sends baseVersion 1. */
  async function createEditedDocument() {
    const { body } = await admin.api
      .post(path)
      .send({ title: 'First', ...fields })
      .expect(201);
    const saveEdit = (input: object) =>
      admin.api.patch(`${path}/${body.id}`).send({ baseVersion: 1, ...input });
    await saveEdit({ editId: 'own', title: 'Second' }).expect(200);
    return saveEdit;
  }

  it('accepts an outdated baseVersion from the editId that saved the current version', async () => {
    const saveEdit = await createEditedDocument();

    const { body } = await saveEdit({ editId: 'own', title: 'Third' }).expect(200);

    expect(body).toMatchObject({ version: 3, title: 'Third', editId: 'own' });
  });

  it('returns 409 for an outdated baseVersion from another editId', async () => {
    const saveEdit = await createEditedDocument();

    await saveEdit({ editId: 'other', title: 'Third' }).expect(409);
  });

  it.each(['other', undefined])(
    'returns 409 for a retry after a save with editId %s',
    async (editId) => {
      const saveEdit = await createEditedDocument();
      await saveEdit({ editId, baseVersion: 2, title: 'Third' }).expect(200);

      await saveEdit({ editId: 'own', title: 'Second' }).expect(409);
    },
  );
});
