import { describe, expect, it } from 'vitest';

import { uploadTestPhoto } from '../support/media.js';
import { createTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { employee } = await createTestWorkspace(server);
const mediaKey = await uploadTestPhoto(employee);
const tenPhotoKeys = await Promise.all(Array.from({ length: 10 }, () => uploadTestPhoto(employee)));

async function createTaskWithAttachment() {
  const task = await createTestTask(employee);
  await employee.api.post(`/tasks/${task.id}/start`).expect(200);
  const response = await employee.api
    .post(`/tasks/${task.id}/attachments`)
    .send({ mediaKey })
    .expect(201);
  return { taskId: task.id, attachmentId: response.body.id };
}

describe('attachments', () => {
  it('attaches 10 photos on submit', async () => {
    const task = await createTestTask(employee);
    expect(
      (await submitTestTask(employee, task.id, { photoKeys: tenPhotoKeys })).attachments,
    ).toHaveLength(10);
  });

  it('returns 422 when attached and submitted photos exceed 10', async () => {
    const { taskId } = await createTaskWithAttachment();
    const response = await employee.api
      .post(`/tasks/${taskId}/submit`)
      .send({ photoKeys: tenPhotoKeys })
      .expect(422);
    expect(response.body.error.code).toBe('LIMIT_EXCEEDED');
  });

  it('does not attach a photo twice when submit repeats its key', async () => {
    const { taskId } = await createTaskWithAttachment();
    expect(
      (await submitTestTask(employee, taskId, { photoKeys: [mediaKey] })).attachments,
    ).toMatchObject([{ mediaKey, type: 'image', source: 'camera' }]);
  });

  it('removes an attachment before submission', async () => {
    const { taskId, attachmentId } = await createTaskWithAttachment();
    const response = await employee.api
      .delete(`/tasks/${taskId}/attachments/${attachmentId}`)
      .expect(200);
    expect(response.body.attachments).toEqual([]);
  });

  it('returns 409 for a removal after submission', async () => {
    const { taskId, attachmentId } = await createTaskWithAttachment();
    await submitTestTask(employee, taskId);
    expect((await employee.api.delete(`/tasks/${taskId}/attachments/${attachmentId}`)).status).toBe(
      409,
    );
  });
});
