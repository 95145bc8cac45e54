/** The values of a valid request that its schema does not give. Extend these for a new route. */
import { createTestImage } from '../media.js';
import type { Fixture } from './fixture.js';

export interface RequestValues {
  [fieldPath: string]: unknown;
  token?: string;
  /** How many times each array repeats its item. */
  arrayLength?: number;
}

const photo = new Blob([new Uint8Array(await createTestImage().jpeg().toBuffer())]);
const assetCsv = new Blob(['Name,Type\nVan 9,vehicle']);

/** Keyed by field name. A field named `id` takes the name of its array or of the route's resource. */
export function getValuesByName(fixture: Fixture): Record<string, unknown> {
  const { admin, manager, colleague, task, jobRole, sop, asset, unusedPhotoKey, credentials } =
    fixture;
  return {
    absences: fixture.absence.id,
    activities: jobRole.activities[0].id,
    activityId: jobRole.activities[0].id,
    assetId: asset.id,
    assets: asset.id,
    assigneeId: colleague.id,
    attachmentId: fixture.attachment.id,
    'checklist-templates': fixture.template.id,
    checklistItems: task.checklistItems[0].id,
    code: fixture.invite.code,
    contactEmail: credentials.email,
    contactPhone: credentials.phone,
    coverId: manager.id,
    email: credentials.email,
    expectedAssigneeId: admin.id,
    file: photo,
    followerIds: colleague.id,
    ids: task.id,
    itemId: task.checklistItems[0].id,
    'job-roles': jobRole.id,
    jobRoleId: jobRole.id,
    key: unusedPhotoKey,
    kpis: fixture.kpi.id,
    managerId: manager.id,
    mediaKey: unusedPhotoKey,
    memberId: colleague.id,
    members: colleague.id,
    mentionIds: colleague.id,
    notifications: fixture.notification.id,
    pageIds: fixture.page.id,
    parentId: fixture.comment.id,
    password: credentials.password,
    phone: credentials.phone,
    photoKey: unusedPhotoKey,
    photoKeys: unusedPhotoKey,
    'playbook-pages': fixture.page.id,
    queryId: fixture.query.id,
    seriesId: fixture.recurringTask.seriesId,
    sopId: sop.id,
    sopIds: sop.id,
    sops: sop.id,
    stepId: sop.steps[0].id,
    steps: sop.steps[0].id,
    successorId: manager.id,
    'task-series': fixture.recurringTask.seriesId,
    taskId: task.id,
    tasks: task.id,
    toId: colleague.id,
    token: credentials.signInLinkToken,
  };
}

/** Keyed by operationId. A key with a field path applies only when the request sets that field. */
export function getValuesByOperation(fixture: Fixture): Record<string, RequestValues> {
  const { code, emailAccountToken, googleAccountToken, confirmationLinkToken } =
    fixture.credentials;
  const [, numberItem, textItem] = fixture.task.checklistItems;
  return {
    addEmail: { token: googleAccountToken, 'body.token': confirmationLinkToken },
    addPhone: { token: emailAccountToken, 'body.code': code },
    answerChecklistItem: { 'body.note': 'Worn' },
    'answerChecklistItem body.numberValue': { 'params.itemId': numberItem.id },
    'answerChecklistItem body.textValue': { 'params.itemId': textItem.id },
    approveTask: { 'params.id': fixture.submittedTask.id },
    commitImport: { 'body.file': assetCsv },
    correctKpiValue: { 'params.id': fixture.kpiTaskId },
    createWorkspace: { token: emailAccountToken },
    getKpiValue: { 'params.id': fixture.kpiTaskId },
    getProofReport: { 'query.assetId': fixture.asset.id },
    'getProofReport query.seriesId': { 'query.assetId': undefined },
    getProofReportCsv: { 'query.assetId': fixture.asset.id },
    'getProofReportCsv query.seriesId': { 'query.assetId': undefined },
    joinWorkspace: { token: emailAccountToken },
    previewImport: { 'body.file': assetCsv },
    returnTask: { 'params.id': fixture.submittedTask.id },
    setPassword: { token: emailAccountToken },
    signInWithPhoneCode: { 'body.code': code },
    takeTask: { token: fixture.employee.token, 'params.id': fixture.recurringTask.id },
  };
}
