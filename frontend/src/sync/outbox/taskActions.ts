/** Every task write that a screen can make. Each resolves once its operation is on disk. */
import type { ChecklistItemInput, Comment, Media, SeriesScope, Task, TaskSummary } from '../../api';
import type { RecordedAudio } from '../../device/audio';
import type { PickedPhoto } from '../../device/photos';
import { getItemDefinition } from '../../utils/checklistRules';
import type { Author } from '../overlay/summaryOverlay';
import type {
  ChecklistAnswer,
  NewUpload,
  TaskChange,
  TaskChecklistItem,
  TaskFields,
} from './operation';
import type { TaskReference, TaskWriter } from './TaskWriter';

export type TaskInput = Omit<TaskFields, 'checklistItems'> & {
  checklistItems?: ChecklistItemInput[];
};

/** `photo: null` removes the photo. */
export type AnswerInput = Omit<ChecklistAnswer, 'photoKey'> & { photo?: PickedPhoto | null };

type CommentInput = Pick<Comment, 'body'> & Partial<Pick<Comment, 'parentId' | 'mentionIds'>>;

/** False when the operation was not stored; `onError` has then been called. */
type SaveResult = Promise<boolean>;

/** An action that takes the task, and not its id, must receive it as the member saw it. */
export interface TaskActions {
  /** Resolves to the new task's id, or to null in place of false. */
  createTask: (input: TaskInput) => Promise<string | null>;
  /** Pass only the fields that changed, because the later write wins per field. */
  editTask: (task: TaskReference, changes: Partial<TaskInput>, scope?: SeriesScope) => SaveResult;
  deleteTask: (task: TaskReference, scope?: SeriesScope) => SaveResult;
  startTask: (task: TaskReference) => SaveResult;
  answerItem: (taskId: string, itemId: string, answer: AnswerInput) => SaveResult;
  addAttachment: (
    task: TaskReference,
    file: PickedPhoto | RecordedAudio,
    stepId?: string,
  ) => SaveResult;
  removeAttachment: (task: TaskReference, attachmentId: string) => SaveResult;
  submitTask: (task: TaskReference, note?: string) => SaveResult;
  reportNotDone: (task: TaskReference, reason: string) => SaveResult;
  approveTask: (task: TaskSummary, note?: string) => SaveResult;
  returnTask: (task: TaskSummary, note: string) => SaveResult;
  delegateTask: (task: TaskSummary, toId: string, reason: string) => SaveResult;
  takeTask: (task: TaskSummary) => SaveResult;
  followTask: (task: TaskReference) => SaveResult;
  unfollowTask: (task: TaskReference) => SaveResult;
  postComment: (task: TaskReference, comment: CommentInput) => SaveResult;
  raiseQuery: (task: TaskReference, text: string, photo?: PickedPhoto | null) => SaveResult;
  resolveQuery: (task: TaskReference, queryId: string, answer: string) => SaveResult;
}

/** The checklist item was deleted while its answer was being entered. */
export class ItemNotFoundError extends Error {}

function completeItem(input: ChecklistItemInput, id: string): TaskChecklistItem {
  const { label, kind, required = false, unit = null, options = [] } = input;
  const { min = null, max = null, expectedMin = null, expectedMax = null } = input;
  return { id, label, kind, required, min, max, expectedMin, expectedMax, unit, options };
}

function describeMedia(file: PickedPhoto | RecordedAudio, mediaKey: string): Media {
  return 'source' in file
    ? { mediaKey, type: 'image', source: file.source, durationMs: null }
    : { mediaKey, type: 'audio', source: null, durationMs: file.durationMs };
}

export function createTaskActions(
  writer: TaskWriter,
  author: Author,
  onError: (error: unknown) => void,
): TaskActions {
  const { generateUuid, outbox } = writer;

  async function awaitSave(save: Promise<void>): SaveResult {
    try {
      await save;
      return true;
    } catch (error) {
      onError(error);
      return false;
    }
  }

  function enqueueChange(
    task: TaskReference,
    change: TaskChange,
    uploads?: NewUpload[],
  ): SaveResult {
    return awaitSave(writer.enqueueChange(author, task, change, uploads));
  }

  function createUpload(file: PickedPhoto | RecordedAudio): NewUpload {
    return { ...describeMedia(file, generateUuid()), mimeType: file.mimeType, sourceUri: file.uri };
  }

  function reviewTask(type: 'approve' | 'return', task: TaskSummary, note: string): SaveResult {
    // The server adjusts the time of a submission, so that of a queued one is not yet known.
    const isSubmissionQueued = outbox
      .getTaskOperations(task.id)
      .some(({ change }) => change.type === 'submit' || change.type === 'reportNotDone');
    const expectedSubmittedAt = isSubmissionQueued ? undefined : (task.submittedAt ?? undefined);
    return enqueueChange(task, { type, note, expectedSubmittedAt });
  }

  return {
    createTask: async (input) => {
      const checklistItems = input.checklistItems?.map((item) =>
        completeItem(item, generateUuid()),
      );
      const task = { id: generateUuid(), title: input.title, version: 0 };
      const fields = { ...input, checklistItems };
      return (await enqueueChange(task, { type: 'create', fields })) ? task.id : null;
    },
    editTask: (task, changes, scope = 'this') => {
      const checklistItems = changes.checklistItems?.map((item) =>
        completeItem(item, item.id ?? generateUuid()),
      );
      return enqueueChange(task, { type: 'edit', fields: { ...changes, checklistItems }, scope });
    },
    deleteTask: (task, scope = 'this') => {
      const operations = outbox.getTaskOperations(task.id);
      const isCreateRefused = operations[0]?.change.type === 'create' && operations[0].failure;
      return isCreateRefused
        ? awaitSave(writer.discardOperations(task.id, operations))
        : enqueueChange(task, { type: 'delete', scope });
    },
    startTask: (task) => enqueueChange(task, { type: 'start' }),
    answerItem: (taskId, itemId, { photo, ...values }) => {
      const uploads = photo ? [createUpload(photo)] : [];
      const answer =
        photo === undefined ? values : { ...values, photoKey: uploads[0]?.mediaKey ?? null };
      const createChange = (task: Task): TaskChange => {
        const item = task.checklistItems.find(({ id }) => id === itemId);
        if (!item) throw new ItemNotFoundError(`Task ${taskId} has no checklist item ${itemId}`);
        return { type: 'answerItem', item: getItemDefinition(item), answer };
      };
      return awaitSave(writer.enqueueDetailChange(author, taskId, createChange, uploads));
    },
    addAttachment: (task, file, stepId) => {
      const upload = createUpload(file);
      const media = describeMedia(file, upload.mediaKey);
      const attachment = { attachmentId: generateUuid(), media, stepId: stepId ?? null };
      return enqueueChange(task, { type: 'addAttachment', ...attachment }, [upload]);
    },
    removeAttachment: (task, attachmentId) =>
      enqueueChange(task, { type: 'removeAttachment', attachmentId }),
    submitTask: (task, note = '') => enqueueChange(task, { type: 'submit', note }),
    reportNotDone: (task, reason) => enqueueChange(task, { type: 'reportNotDone', reason }),
    approveTask: (task, note = '') => reviewTask('approve', task, note),
    returnTask: (task, note) => reviewTask('return', task, note),
    delegateTask: (task, toId, reason) =>
      enqueueChange(task, { type: 'delegate', toId, reason, expectedAssigneeId: task.assigneeId }),
    takeTask: (task) => enqueueChange(task, { type: 'take', expectedAssigneeId: task.assigneeId }),
    followTask: (task) => enqueueChange(task, { type: 'follow', memberId: author.id }),
    unfollowTask: (task) => enqueueChange(task, { type: 'unfollow', memberId: author.id }),
    postComment: (task, { body, parentId = null, mentionIds = [] }) => {
      const comment = { id: generateUuid(), body, parentId, mentionIds };
      return enqueueChange(task, { type: 'comment', comment });
    },
    raiseQuery: (task, text, photo) => {
      const uploads = photo ? [createUpload(photo)] : [];
      const taskQuery = { queryId: generateUuid(), text, photoKey: uploads[0]?.mediaKey ?? null };
      return enqueueChange(task, { type: 'raiseQuery', ...taskQuery }, uploads);
    },
    resolveQuery: (task, queryId, answer) =>
      enqueueChange(task, { type: 'resolveQuery', queryId, answer }),
  };
}
