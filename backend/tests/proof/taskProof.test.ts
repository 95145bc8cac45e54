/** The proof of one task. */
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createTestImage, uploadTestFile, uploadTestPhoto } from '../support/media.js';
import { getBody } from '../support/requests.js';
import { answerTestItem, createTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

function getProof(member: TestMember, taskId: string) {
  return getBody(member, `/tasks/${taskId}/proof`);
}

it('names who answered and approved, with times in the workspace zone', async () => {
  const { manager, employee } = await createTestWorkspace(server, 'Asia/Kolkata');
  const task = await createTestTask(manager, {
    assigneeId: employee.id,
    checklistItems: [{ label: 'Horn', kind: 'tick' }],
  });
  server.clock.setTime('2027-03-01T14:00:00Z');
  await answerTestItem(employee, task, {
    checked: true,
    performedAt: '2027-03-01T09:05:00Z',
  }).expect(200);
  await submitTestTask(employee, task.id);
  await manager.api.post(`/tasks/${task.id}/approve`).send({ note: 'Thanks' }).expect(200);

  expect(await getProof(employee, task.id)).toMatchObject({
    items: [
      {
        isCorrected: false,
        lastAnswer: {
          actorName: 'Test Employee',
          performedAt: '2027-03-01 14:35',
          receivedAt: '2027-03-01 19:30',
        },
      },
    ],
    events: [
      { type: 'created' },
      { type: 'submitted' },
      { type: 'approved', actorName: 'Test Manager', note: 'Thanks' },
    ],
  });
});

it('marks a failed check that was changed to a pass', async () => {
  const { employee } = await createTestWorkspace(server);
  const task = await createTestTask(employee, {
    checklistItems: [{ label: 'Brakes', kind: 'pass_fail' }],
  });
  await answerTestItem(employee, task, { result: 'fail' }).expect(200);
  await answerTestItem(employee, task, { result: 'pass' }).expect(200);

  expect((await getProof(employee, task.id)).items).toMatchObject([
    { result: 'pass', isCorrected: true },
  ]);
});

it('embeds each photo at print size with its source', async () => {
  const { employee } = await createTestWorkspace(server);
  const task = await createTestTask(employee, {
    checklistItems: [{ label: 'Forks', kind: 'photo' }],
  });
  await answerTestItem(employee, task, { photoKey: await uploadTestPhoto(employee) }).expect(200);
  const content = await createTestImage(1600, 1200).jpeg().toBuffer();
  const upload = await uploadTestFile(employee, content, { source: 'library' }).expect(201);
  await submitTestTask(employee, task.id, { photoKeys: [upload.body.mediaKey] });

  const { photos } = await getProof(employee, task.id);

  expect(photos).toMatchObject([
    { caption: 'Forks', source: 'camera' },
    { caption: 'Submission', source: 'library' },
  ]);
  const image = sharp(
    Buffer.from(photos[1].dataUri.replace('data:image/jpeg;base64,', ''), 'base64'),
  );
  expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 900 });
});

it('names the SOP version that the task started with', async () => {
  const { admin } = await createTestWorkspace(server);
  const steps = [{ text: 'Walk around the truck' }];
  const { body: sop } = await admin.api
    .post('/sops')
    .send({ title: 'Pre-use check', steps })
    .expect(201);
  const task = await createTestTask(admin, { sopId: sop.id });
  await submitTestTask(admin, task.id);
  await admin.api
    .patch(`/sops/${sop.id}`)
    .send({ title: 'Renamed check', steps, baseVersion: 1 })
    .expect(200);

  expect((await getProof(admin, task.id)).summary).toMatchObject({
    sopTitle: 'Pre-use check',
    sopVersion: 1,
  });
});

it('returns 404 for a private task that the caller may not see', async () => {
  const { employee, colleague } = await createTestWorkspace(server);
  const task = await createTestTask(employee, { isPrivate: true });

  expect((await colleague.api.get(`/tasks/${task.id}/proof`)).status).toBe(404);
});
