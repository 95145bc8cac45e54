/** Creates a workspace in which every screen has content for the Admin. */
import type { ChecklistItemInput } from '../../src/api';
import type { MenuRouteName, RootStackParamList } from '../../src/navigation/types';
import { assignTask, completeTask } from './assignedTasks';
import { createTestSop } from './content';
import { createWorkspaceWithKpi } from './kpis';

/** A route that requires params must have an entry. */
type RouteParams = Partial<RootStackParamList> & Omit<RootStackParamList, MenuRouteName>;

const EMAIL = 'ada@example.com';
const CHECKLIST_ITEMS = (
  ['tick', 'number', 'photo', 'pass_fail', 'text', 'choice'] as const
).flatMap((kind) =>
  // Two items of each kind expose labels that are identical across rows.
  ['First', 'Second'].map((prefix): ChecklistItemInput => ({
    label: `${prefix} ${kind}`,
    kind,
    required: false,
    options: kind === 'choice' ? ['Full', 'Empty'] : undefined,
  })),
);

export async function createPopulatedWorkspace() {
  const { admin, manager, employee, colleague, approveValue } = await createWorkspaceWithKpi();
  const createRecord = async (path: string, body: object): Promise<string> =>
    (await admin.api.post(path, body)).data.id;

  await approveValue(60);
  const { id: sopId } = await createTestSop(admin);
  const assetId = await createRecord('/assets', { name: 'Van 3', type: 'vehicle' });
  const pageId = await createRecord('/playbook-pages', {
    title: 'Accidents',
    section: 'Safety',
    bodyHtml: '<p>Call the office.</p>',
  });
  const jobRoleId = await createRecord('/job-roles', {
    name: 'Driver',
    responsibilities: ['Deliver on time', 'Report damage'],
    activities: ['Start of shift', 'End of shift'].map((name, index) => ({
      name,
      sopIds: index === 0 ? [sopId] : [],
    })),
    skills: ['Reversing', 'Loading a van'].map((name) => ({ name, level: 3 })),
  });
  const templateId = await createRecord('/checklist-templates', {
    name: 'Van check',
    items: CHECKLIST_ITEMS,
  });
  await admin.api.patch(`/members/${admin.id}`, { jobRoleId });
  await createRecord('/invites', { appRole: 'employee' });
  const nextWeek = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);
  await createRecord('/absences', { coverId: manager.id, startDate: nextWeek, endDate: nextWeek });

  const { id: taskId, seriesId } = await assignTask(admin, admin, {
    sopId,
    assetId,
    recurrence: 'daily',
    checklistItems: CHECKLIST_ITEMS,
  });
  await admin.api.post(`/tasks/${taskId}/start`, {});
  for (const text of ['Which van?', 'Which bay?']) {
    await manager.api.post(`/tasks/${taskId}/comments`, { body: text });
    await manager.api.post(`/tasks/${taskId}/queries`, { text });
  }
  const submittedTask = await assignTask(admin, colleague, { title: 'Sweep bay 2' });
  await completeTask(colleague, submittedTask);

  const routeParams: RouteParams = {
    AssetDetail: { assetId },
    AssetEditor: { assetId },
    ChecklistTemplateEditor: { templateId },
    EmailLink: { action: 'sign-in', token: '0'.repeat(64) },
    EmailSent: { action: 'sign-in', email: EMAIL },
    Import: { kind: 'assets' },
    JobRoleEditor: { jobRoleId },
    MemberEditor: { memberId: employee.id },
    MemberKpis: { memberId: employee.id },
    PasswordSignIn: { email: EMAIL },
    PhoneCode: { phone: admin.phone, formattedPhone: admin.phone },
    PlaybookEditor: { pageId },
    PlaybookPage: { pageId },
    ProofExport: { subject: { assetId }, title: 'Van 3' },
    RequestEmailLink: { action: 'sign-in' },
    SeriesEditor: { seriesId: seriesId! },
    SopAcknowledgements: { sopId },
    SopEditor: { sopId },
    SopRun: { sopId, taskId },
    SopVersions: { sopId },
    SopViewer: { sopId },
    StarterPack: { packId: 'depot' },
    TaskDetail: { taskId },
    TaskHistory: { taskId },
  };
  return { admin, routeParams, submittedTaskId: submittedTask.id };
}
