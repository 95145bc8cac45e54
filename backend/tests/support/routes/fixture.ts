/** Creates a workspace with one record of every kind that a request can refer to. */
import { createTestAsset } from '../assets.js';
import { createTestJobRole, createTestSop } from '../content.js';
import { submitKpiValue } from '../kpis.js';
import { uploadTestPhoto } from '../media.js';
import { createRecord, getBody } from '../requests.js';
import { answerTestItem, createTestTask, submitTestTask } from '../tasks.js';
import type { TestServer } from '../testServer.js';
import { createTestMember, createTestWorkspace, type TestMember } from '../workspaces.js';
import type { Credentials } from './credentials.js';

/** Part of every record's text, so that a search for it matches the records of every fixture. */
export const COMMON_TEXT = 'Forklift';

interface FixtureOptions {
  credentials: Credentials;
  /** Part of the text of every record. */
  label: string;
  /** Makes every task private, and replaces `label` in everything that belongs to a task. */
  privateLabel?: string;
}

async function createContent(admin: TestMember, text: string) {
  const jobRole = await createTestJobRole(admin, { name: text, activities: [{ name: text }] });
  const activityId = jobRole.activities[0].id;
  await admin.api.patch('/workspace').send({ name: text }).expect(200);
  await admin.api
    .patch(`/members/${admin.id}`)
    .send({ displayName: text, jobRoleId: jobRole.id })
    .expect(200);
  return {
    jobRole,
    sop: await createTestSop(admin, { title: text, activityId, steps: [{ text }] }),
    asset: await createTestAsset(admin, { name: text, location: text }),
    invite: await createRecord(admin, '/invites', { displayName: text }),
    unusedPhotoKey: await uploadTestPhoto(admin),
    kpi: await createRecord(admin, '/kpis', {
      jobRoleId: jobRole.id,
      name: text,
      target: 50,
      period: 'daily',
    }),
    template: await createRecord(admin, '/checklist-templates', {
      name: text,
      items: [{ label: text, kind: 'tick' }],
    }),
    page: await createRecord(admin, '/playbook-pages', {
      section: text,
      title: text,
      bodyHtml: text,
    }),
  };
}

async function createTasks(admin: TestMember, follower: TestMember, text: string, fields: object) {
  const kpiTaskId = await submitKpiValue(admin, 40);
  await admin.api.post(`/tasks/${kpiTaskId}/approve`).expect(200);

  const createTask = (extraFields: object = {}) =>
    createTestTask(admin, { title: text, description: text, ...fields, ...extraFields });
  const task = await createTask({
    followerIds: [follower.id],
    checklistItems: ['pass_fail', 'number', 'text'].map((kind) => ({ label: text, kind })),
  });
  await answerTestItem(admin, task, { result: 'fail', note: text }).expect(200);
  return {
    kpiTaskId,
    task,
    recurringTask: await createTask({ recurrence: 'daily', sopId: null }),
    submittedTask: await submitTestTask(admin, (await createTask()).id, { note: text }),
    comment: await createRecord(follower, `/tasks/${task.id}/comments`, { body: text }),
    query: await createRecord(follower, `/tasks/${task.id}/queries`, { text }),
    notification: (await getBody(admin, '/notifications')).items[0],
  };
}

/** `admin` is the creator and assignee of every task, and `colleague` follows `task`. */
export async function createFixture(
  server: TestServer,
  { credentials, label, privateLabel }: FixtureOptions,
) {
  const workspace = await createTestWorkspace(server);
  const { workspaceId, admin, manager, colleague } = workspace;
  const content = await createContent(admin, `${COMMON_TEXT} ${label}`);
  const tasks = await createTasks(admin, colleague, `${COMMON_TEXT} ${privateLabel ?? label}`, {
    isPrivate: privateLabel !== undefined,
    assetId: content.asset.id,
    sopId: content.sop.id,
  });
  const attachment = await createRecord(admin, `/tasks/${tasks.task.id}/attachments`, {
    mediaKey: await uploadTestPhoto(admin),
    stepId: content.sop.steps[0].id,
  });
  const absence = await createRecord(admin, '/absences', {
    memberId: colleague.id,
    coverId: manager.id,
    startDate: '2027-06-01',
    endDate: '2027-06-07',
  });
  // A second Admin lets `admin` leave the workspace.
  await createTestMember(server, workspaceId, { appRole: 'admin' });
  return { ...workspace, ...content, ...tasks, attachment, absence, credentials };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
