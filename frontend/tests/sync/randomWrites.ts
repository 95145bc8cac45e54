/** The writes of the property test. Each carries a marker that identifies it in the server's data. */
import type { TaskSummary } from '../../src/api';
import { isActionAllowed, type TaskAction } from '../../src/utils/taskRules';
import type { HeadlessApp } from '../support/HeadlessApp';

/** A repeated name is drawn more often. */
export const WRITE_NAMES = [
  'answer',
  'answer',
  'answer',
  'submit',
  'submit',
  'photo',
  'comment',
  'query',
  'create',
  'edit',
  'return',
  'return',
  'approve',
  'notDone',
  'delegate',
  'delete',
] as const;

export const TASK_FIELDS = {
  dueAt: new Date(Date.now() + 86_400_000).toISOString(),
  checklistItems: [{ label: 'Remarks', kind: 'text' as const }],
};

type WriteName = (typeof WRITE_NAMES)[number];

interface WriteRequest {
  writeName: WriteName;
  taskIndex: number;
  marker: string;
  delegateId: string;
}

const REQUIRED_ACTIONS: Partial<Record<WriteName, TaskAction>> = {
  answer: 'fill',
  photo: 'fill',
  submit: 'submit',
  edit: 'edit',
  delete: 'edit',
  return: 'review',
  approve: 'review',
  notDone: 'reportNotDone',
  delegate: 'delegate',
};

async function selectTask(app: HeadlessApp, { writeName, taskIndex }: WriteRequest) {
  const action = REQUIRED_ACTIONS[writeName];
  const isAllowed = (task: TaskSummary | null) =>
    task && (!action || isActionAllowed(task, action));
  const tasks = (await Promise.all(app.listTasks().map(({ id }) => app.readTask(id)))).filter(
    isAllowed,
  );
  return tasks[taskIndex % tasks.length];
}

/** Makes the write on a task for which the phone offers it, or creates a task if there is none. */
export async function performWrite(app: HeadlessApp, request: WriteRequest) {
  const { writeName, marker, delegateId } = request;
  const { actions } = app;
  const task = await selectTask(app, request);
  if (!task || writeName === 'create') {
    const taskId = (await actions.createTask({ ...TASK_FIELDS, title: marker }))!;
    return { taskId, marker, writeName: 'create' };
  }

  const writes = {
    answer: () => actions.answerItem(task.id, task.checklistItems[0]!.id, { textValue: marker }),
    photo: () => actions.addAttachment(task, app.device.photos.createPhoto()),
    submit: () => actions.submitTask(task, marker),
    comment: () => actions.postComment(task, { body: marker }),
    query: () => actions.raiseQuery(task, marker),
    edit: () => actions.editTask(task, { description: marker }),
    delete: () => actions.deleteTask(task),
    return: () => actions.returnTask(task, marker),
    approve: () => actions.approveTask(task, marker),
    notDone: () => actions.reportNotDone(task, marker),
    delegate: () => actions.delegateTask(task, delegateId, marker),
  };
  await writes[writeName]();
  const mediaKey = app.runtime.outbox.getTaskOperations(task.id).at(-1)?.uploads[0]?.mediaKey;
  return { taskId: task.id, marker: writeName === 'photo' ? mediaKey! : marker, writeName };
}
