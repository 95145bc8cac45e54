import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const members = await createTestWorkspace(server);

const editArbitrary = fc.record({
  author: fc.constantFrom('admin', 'manager'),
  field: fc.constantFrom('title', 'description'),
  value: fc.constantFrom('Alpha', 'Bravo', 'Charlie'),
  versionLag: fc.nat(4),
});

it('merges any sequence of stale edits like a last-writer-wins register per field', async () => {
  const property = fc.asyncProperty(fc.array(editArbitrary, { maxLength: 10 }), async (edits) => {
    const task = await createTestTask(members.manager, { title: 'Alpha', description: 'Alpha' });
    const initialWrite = { value: 'Alpha', author: 'manager', version: 1 };
    const latestWrites = { title: initialWrite, description: initialWrite };
    let version = 1;

    for (const { author, field, value, versionLag } of edits) {
      const baseVersion = Math.max(1, version - versionLag);
      const latestWrite = latestWrites[field];
      const isChange = value !== latestWrite.value;
      const isOverwrite =
        isChange && latestWrite.author !== author && latestWrite.version > baseVersion;
      if (isChange) latestWrites[field] = { value, author, version: ++version };

      const response = await members[author].api
        .patch(`/tasks/${task.id}`)
        .send({ baseVersion, [field]: value });
      expect(response.body).toMatchObject({
        title: latestWrites.title.value,
        description: latestWrites.description.value,
        version,
        overwrittenFields: isOverwrite ? [field] : [],
      });
    }
  });
  await fc.assert(property, { seed: 20_270_301, numRuns: 25 });
});
