/** Attaches uploaded media to a task: photos of the submission, and captures of SOP steps. */
import { randomUUID } from 'node:crypto';

import { ApiError } from '../../errors.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import {
  MAX_SUBMISSION_PHOTO_COUNT,
  type AttachmentInput,
  type TaskAttachment,
} from '../../schemas/attachments.js';
import type { Task } from '../../schemas/tasks.js';
import type { TaskVersions } from '../../schemas/taskWrites.js';
import type { MemberContext } from '../context.js';
import { generateResourceId } from '../idempotency.js';
import { getReferencedMedia } from '../media/readMedia.js';
import { assertStepExists } from '../sops/capturedSteps.js';
import { findTask } from './getTask.js';
import { applyTaskChange, findRepeatedResult, writeTask, type TaskWrite } from './writeTask.js';

type AttachmentKey = Pick<TaskAttachment, 'id' | 'mediaKey' | 'stepId'>;

// A photo and a voice note for each of 200 steps.
const MAX_CAPTURE_COUNT = 400;

function assertCanChangeAttachments({ caller, task }: TaskWrite): void {
  assertTaskPermission(caller, task, 'canPerform');
  assertStatusAllows(task, 'changeAttachments');
}

function listAttachments({ db, task }: TaskWrite): Promise<AttachmentKey[]> {
  return db
    .selectFrom('taskAttachments')
    .select(['id', 'mediaKey', 'stepId'])
    .where('workspaceId', '=', task.workspaceId)
    .where('taskId', '=', task.id)
    .execute();
}

function assertWithinLimits(attachments: AttachmentKey[]): void {
  const photoCount = attachments.filter(({ stepId }) => stepId === null).length;
  if (photoCount > MAX_SUBMISSION_PHOTO_COUNT) {
    throw new ApiError(
      'LIMIT_EXCEEDED',
      `a submission has at most ${MAX_SUBMISSION_PHOTO_COUNT} photos`,
    );
  }
  if (attachments.length - photoCount > MAX_CAPTURE_COUNT) {
    throw new ApiError('LIMIT_EXCEEDED', `a task has at most ${MAX_CAPTURE_COUNT} step captures`);
  }
}

async function insertAttachment(write: TaskWrite, key: AttachmentKey): Promise<TaskAttachment> {
  const { db, caller, task, performedAt } = write;
  const media = await getReferencedMedia(write, key.mediaKey, key.stepId ? undefined : 'image');
  const attachment = { ...key, createdBy: caller.id, createdAt: performedAt };
  await db
    .insertInto('taskAttachments')
    .values({ ...attachment, workspaceId: task.workspaceId, taskId: task.id })
    .execute();
  return { ...attachment, ...media };
}

export async function attachSubmissionPhotos(write: TaskWrite, photoKeys: string[]): Promise<void> {
  if (photoKeys.length === 0) return;
  const attachments = await listAttachments(write);
  const newAttachments = photoKeys
    .filter((photoKey) => !attachments.some(({ mediaKey }) => mediaKey === photoKey))
    .map((mediaKey) => ({ id: randomUUID(), mediaKey, stepId: null }));
  assertWithinLimits([...attachments, ...newAttachments]);
  for (const attachment of newAttachments) await insertAttachment(write, attachment);
}

export async function addAttachment(
  context: MemberContext,
  taskId: string,
  input: AttachmentInput,
): Promise<(TaskAttachment & TaskVersions) | undefined> {
  const { id = generateResourceId(context), mediaKey, stepId } = input;
  const result = await writeTask(context, taskId, input, async (write) => {
    assertCanChangeAttachments(write);
    assertWithinLimits([...(await listAttachments(write)), { id, mediaKey, stepId }]);
    if (stepId) await assertStepExists(write, stepId);

    const attachment = await insertAttachment(write, { id, mediaKey, stepId });
    const changes = [{ field: 'mediaKey', oldValue: null, newValue: mediaKey }];
    const versions = await applyTaskChange(
      write,
      {},
      { type: 'attachment_added', subjectId: id, changes },
    );
    return { ...attachment, ...versions };
  });
  return (
    result ??
    findRepeatedResult(context, taskId, (task) =>
      task.attachments.find((attachment) => attachment.id === id),
    )
  );
}

/** Removing an attachment that is already gone succeeds and changes nothing. */
export async function removeAttachment(
  context: MemberContext,
  taskId: string,
  attachmentId: string,
): Promise<Task | undefined> {
  await writeTask(context, taskId, {}, async (write) => {
    assertCanChangeAttachments(write);
    const attachment = await write.db
      .deleteFrom('taskAttachments')
      .where((eb) => eb.and({ workspaceId: write.task.workspaceId, taskId, id: attachmentId }))
      .returning('mediaKey')
      .executeTakeFirst();
    if (!attachment) return;

    const changes = [{ field: 'mediaKey', oldValue: attachment.mediaKey, newValue: null }];
    await applyTaskChange(
      write,
      {},
      { type: 'attachment_removed', subjectId: attachmentId, changes },
    );
  });
  return findTask(context, taskId);
}
