/** SOPs and their versions. */
import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { uploadTestAudio } from '../support/audio.js';
import { createTestJobRole, createTestSop, saveTestSop } from '../support/content.js';
import { uploadTestPhoto } from '../support/media.js';
import { getBody } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

function createSteps(length: number) {
  return Array.from({ length }, (_value, index) => ({ text: `Action ${index}` }));
}

describe('creating an SOP', () => {
  it("returns each step with its media's type", async () => {
    const { manager, employee } = await createTestWorkspace(server);
    const steps = [
      { text: 'Look', mediaKey: await uploadTestPhoto(manager) },
      { text: 'Listen', mediaKey: await uploadTestAudio(manager) },
      { text: 'Sign' },
    ];
    const { id } = await createTestSop(manager, { steps });

    expect((await getBody(employee, `/sops/${id}`)).steps).toMatchObject([
      { ...steps[0], order: 0, mediaType: 'image' },
      { ...steps[1], order: 1, mediaType: 'audio', mediaDurationMs: 2000 },
      { ...steps[2], order: 2, mediaType: null },
    ]);
  });

  it('keeps 200 steps in order', async () => {
    const { manager } = await createTestWorkspace(server);
    const steps = createSteps(200);

    expect(await createTestSop(manager, { steps })).toMatchObject({ stepCount: 200, steps });
  });

  const duplicateStep = { id: randomUUID(), text: 'Tyres' };

  it.each([
    ['no steps', []],
    ['201 steps', createSteps(201)],
    ['a blank step', [{ text: ' ' }]],
    ['duplicate step ids', [duplicateStep, duplicateStep]],
    ['media that was not uploaded', [{ text: 'Tyres', mediaKey: randomUUID() }]],
  ])('returns 422 and stores nothing for %s', async (_name, steps) => {
    const { manager } = await createTestWorkspace(server);

    await manager.api.post('/sops').send({ title: 'Van check', steps }).expect(422);

    expect((await getBody(manager, '/sops')).items).toEqual([]);
  });

  it('returns 403 for an Employee', async () => {
    const { employee } = await createTestWorkspace(server);

    await employee.api
      .post('/sops')
      .send({ title: 'Van check', steps: createSteps(1) })
      .expect(403);
  });
});

describe('listing SOPs', () => {
  it('pages by title without skipping an equal title', async () => {
    const { manager } = await createTestWorkspace(server);
    for (const title of ['Spill', 'brakes', 'Spill']) await createTestSop(manager, { title });

    const firstPage = await getBody(manager, '/sops?limit=2');
    const secondPage = await getBody(manager, `/sops?limit=2&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ title: 'brakes' }, { title: 'Spill' }]);
    expect(secondPage).toMatchObject({ items: [{ title: 'Spill' }], nextCursor: null });
  });
});

describe('saving an SOP', () => {
  it('adds a version and leaves the previous one unchanged', async () => {
    const { admin, manager, employee } = await createTestWorkspace(server);
    const sop = await createTestSop(manager);
    const steps = [{ id: sop.steps[1].id, text: 'All lights' }];

    const { body } = await saveTestSop(admin, sop, { title: 'Lamp check', steps }).expect(200);

    expect(body).toMatchObject({ version: 2, steps });
    expect(await getBody(employee, `/sops/${sop.id}/versions/1`)).toMatchObject({
      title: 'Van check',
      steps: sop.steps,
    });
    expect((await getBody(employee, `/sops/${sop.id}/versions`)).items).toMatchObject([
      { version: 2, createdBy: admin.id },
      { version: 1, createdBy: manager.id },
    ]);
  });

  it('accepts one of two concurrent saves of the same version', async () => {
    const { admin, manager } = await createTestWorkspace(server);
    const sop = await createTestSop(manager);

    const responses = await Promise.all([
      saveTestSop(admin, sop, { title: 'First' }),
      saveTestSop(manager, sop, { title: 'Second' }),
    ]);

    const [accepted, refused] = responses.sort((a, b) => a.status - b.status);
    expect(refused).toMatchObject({ status: 409, body: { error: { code: 'VERSION_CONFLICT' } } });
    expect(await getBody(admin, `/sops/${sop.id}`)).toMatchObject({
      version: 2,
      title: accepted.body.title,
    });
  });

  it('changes or clears the activity without adding a version', async () => {
    const { admin } = await createTestWorkspace(server);
    const { id, activities } = await createTestJobRole(admin, {
      activities: [{ name: 'Route' }, { name: 'Cleaning' }],
    });
    const sop = await createTestSop(admin, { activityId: activities[0].id });

    await saveTestSop(admin, sop, { steps: sop.steps, activityId: activities[1].id }).expect(200);
    expect((await getBody(admin, `/job-roles/${id}`)).activities).toMatchObject([
      { sopIds: [] },
      { sopIds: [sop.id] },
    ]);

    const { body } = await saveTestSop(admin, sop, { activityId: null }).expect(200);
    expect(body).toMatchObject({ version: 1, activityId: null });
  });
});
