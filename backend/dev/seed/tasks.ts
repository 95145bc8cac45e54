/** Seeds the demo's tasks by replaying the life of each through the task services. */
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

import { commentInputSchema } from '../../src/schemas/comments.js';
import { createTaskSchema, type Task } from '../../src/schemas/tasks.js';
import { answerChecklistItem } from '../../src/services/checklists/answerChecklistItem.js';
import { createComment } from '../../src/services/collaboration/comments.js';
import { delegateTask } from '../../src/services/collaboration/delegations.js';
import { raiseTaskQuery, resolveTaskQuery } from '../../src/services/collaboration/taskQueries.js';
import type { MemberContext } from '../../src/services/context.js';
import { createTask } from '../../src/services/tasks/createTask.js';
import { markOverdueTasks } from '../../src/services/tasks/markOverdueTasks.js';
import { approveTask, returnTask } from '../../src/services/tasks/reviewTask.js';
import { submitTask } from '../../src/services/tasks/submitTask.js';
import { DEMO_ASSETS } from './assets.js';
import type { DemoMemberKey } from './demoMembers.js';
import { DEMO_SOPS } from './demoSops.js';
import { DEMO_TASKS, type DemoTask } from './demoTasks.js';
import { uploadDemoPhoto } from './photos.js';
import type { DemoWorkspace } from './workspace.js';

interface TaskReplay {
  demo: DemoWorkspace;
  definition: DemoTask;
  task: Task;
  getNextContext: (key: DemoMemberKey) => MemberContext;
}

const FIRST_EVENT_HOURS_AGO = 5;
const EVENT_INTERVAL_HOURS = 0.2;

/** Each call of the returned function is one interval later than the previous call. */
function createTimeline(
  demo: DemoWorkspace,
  { dueInHours }: DemoTask,
): TaskReplay['getNextContext'] {
  let hoursAgo = FIRST_EVENT_HOURS_AGO + Math.max(0, -dueInHours);
  return (key) => {
    hoursAgo -= EVENT_INTERVAL_HOURS;
    return demo.getContext(key, hoursAgo);
  };
}

async function answerItems({ definition, task, getNextContext }: TaskReplay): Promise<void> {
  const { assignee, checklist = [], submittedNote, answeredItemCount = 0 } = definition;
  const items = task.checklistItems.slice(0, submittedNote ? undefined : answeredItemCount);
  for (const [index, item] of items.entries()) {
    const { answer, photo } = checklist[index] ?? {};
    const context = getNextContext(assignee);
    const photoAnswer = photo && { photoKey: await uploadDemoPhoto(context, photo) };
    await answerChecklistItem(context, task.id, item.id, { ...answer, ...photoAnswer });
  }
}

async function postComments({ demo, definition, task, getNextContext }: TaskReplay): Promise<void> {
  for (const { author, body, mention } of definition.comments ?? []) {
    const mentionIds = mention && [demo.getMemberId(mention)];
    const input = commentInputSchema.parse({ body, mentionIds });
    await createComment(getNextContext(author), task.id, input);
  }
}

async function raiseQuery({ definition, task, getNextContext }: TaskReplay): Promise<void> {
  if (!definition.query) return;
  const { text, photo, answer } = definition.query;
  const context = getNextContext(definition.assignee);
  const photoKey = photo ? await uploadDemoPhoto(context, photo) : null;
  const query = await raiseTaskQuery(context, task.id, { text, photoKey });
  if (query && answer) {
    await resolveTaskQuery(getNextContext(definition.creator), task.id, query.id, { answer });
  }
}

async function applyActions({ demo, definition, task, getNextContext }: TaskReplay): Promise<void> {
  const { creator, assignee, delegation, submittedNote, review } = definition;
  if (delegation) {
    const input = { toId: demo.getMemberId(delegation.to), reason: delegation.reason };
    await delegateTask(getNextContext(assignee), task.id, input);
  }
  if (submittedNote) {
    await submitTask(getNextContext(assignee), task.id, { note: submittedNote, photoKeys: [] });
  }
  if (review) {
    const reviewTask = review.decision === 'approve' ? approveTask : returnTask;
    await reviewTask(getNextContext(creator), task.id, { note: review.note });
  }
}

async function seedTask(demo: DemoWorkspace, definition: DemoTask): Promise<void> {
  const getNextContext = createTimeline(demo, definition);
  const input = createTaskSchema.parse({
    title: definition.title,
    description: definition.description,
    assigneeId: demo.getMemberId(definition.assignee),
    dueAt: addHours(startOfHour(demo.now), definition.dueInHours).toISOString(),
    assetId: definition.asset && DEMO_ASSETS[definition.asset].id,
    sopId: definition.sop && DEMO_SOPS[definition.sop].id,
    checklistItems: definition.checklist,
  });
  const task = await createTask(getNextContext(definition.creator), input);
  if (!task) throw new Error(`demo task "${definition.title}" is not visible to its creator`);

  const replay = { demo, definition, task, getNextContext };
  await postComments(replay);
  await raiseQuery(replay);
  await answerItems(replay);
  await applyActions(replay);
}

export async function seedTasks(demo: DemoWorkspace): Promise<void> {
  for (const definition of DEMO_TASKS) await seedTask(demo, definition);
  await markOverdueTasks(demo.getContext('dana'));
}
