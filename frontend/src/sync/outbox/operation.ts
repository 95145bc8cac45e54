/**
 * The stored format of the outbox. A newer app must open every file that an older one wrote, so a
 * field of these types can be added as optional, but never renamed or removed.
 */
import type {
  ChecklistItem,
  ChecklistItemInput,
  Comment,
  CreateTaskInput,
  Media,
  SeriesScope,
  TaskSummary,
} from '../../api';

export const OUTBOX_FORMAT_VERSION = 1;

export type TaskChecklistItem = Required<ChecklistItemInput>;

export type TaskFields = Omit<CreateTaskInput, 'id' | 'performedAt' | 'checklistItems'> & {
  checklistItems?: TaskChecklistItem[];
};

export type ChecklistAnswer = Partial<
  Pick<ChecklistItem, 'checked' | 'numberValue' | 'textValue' | 'result' | 'note' | 'photoKey'>
>;

export type ChecklistCounts = Pick<
  TaskSummary,
  'checklistItemCount' | 'filledItemCount' | 'flaggedItemCount'
>;

export type TaskChange =
  | { type: 'create'; fields: TaskFields }
  | { type: 'edit'; fields: Partial<TaskFields>; scope: SeriesScope }
  | { type: 'delete'; scope: SeriesScope }
  | { type: 'start'; sopVersion?: number }
  // The item's definition is stored so that the answer stays readable after the task is deleted.
  | { type: 'answerItem'; item: TaskChecklistItem; answer: ChecklistAnswer; sopVersion?: number }
  | { type: 'addAttachment'; attachmentId: string; media: Media; stepId: string | null }
  | { type: 'removeAttachment'; attachmentId: string }
  | { type: 'submit'; note: string }
  | { type: 'reportNotDone'; reason: string }
  | { type: 'approve' | 'return'; note: string; expectedSubmittedAt?: string }
  | { type: 'delegate'; toId: string; reason: string; expectedAssigneeId: string }
  | { type: 'take'; expectedAssigneeId: string }
  | { type: 'follow' | 'unfollow'; memberId: string }
  | { type: 'comment'; comment: Pick<Comment, 'id' | 'parentId' | 'body' | 'mentionIds'> }
  | { type: 'raiseQuery'; queryId: string; text: string; photoKey: string | null }
  | { type: 'resolveQuery'; queryId: string; answer: string };

export type OutboxUpload = Media & { mimeType: string };

/** The server's refusal of an operation or of its upload. */
export interface OperationFailure {
  code: string;
}

export interface OutboxOperation {
  formatVersion: typeof OUTBOX_FORMAT_VERSION;
  /** Sent as `Idempotency-Key`. */
  id: string;
  /** Orders operations without relying on the phone's clock. */
  sequence: number;
  taskId: string;
  taskTitle: string;
  baseVersion: number;
  performedAt: string;
  change: TaskChange;
  /** The counts after this change, for list rows, which have no checklist to count. */
  checklistCounts?: ChecklistCounts;
  uploads: OutboxUpload[];
  failure: OperationFailure | null;
}

/** `sourceUri` is null when the file is already in the outbox. */
export type NewUpload = OutboxUpload & { sourceUri: string | null };

export type NewOperation = Omit<
  OutboxOperation,
  'formatVersion' | 'sequence' | 'uploads' | 'failure'
> & { uploads: NewUpload[] };
