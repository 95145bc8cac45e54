/** What a submission consists of, and which ones need a reviewer's individual attention. */

import type { Task, TaskAttachment, TaskSummary } from '../api';

export const MAX_SUBMISSION_PHOTO_COUNT = 10;

/** The attachments that are not captures of an SOP step. */
export function getSubmissionPhotos(task: Task): TaskAttachment[] {
  return task.attachments.filter((attachment) => attachment.stepId === null);
}

export function isSubmittedLate({ submittedAt, dueAt }: TaskSummary): boolean {
  return submittedAt !== null && Date.parse(submittedAt) > Date.parse(dueAt);
}

/** A failure, a flagged reading and Not done must be opened to be approved. */
export function canBulkApprove(task: TaskSummary): boolean {
  return task.flaggedItemCount === 0 && !task.isNotDone;
}
