/** Pure functions that show cached server data with a task's pending operations applied. */
import type { Comment, Task, TaskSummary } from '../../api';
import { countChecklistItems } from '../../utils/checklistRules';
import { selectVisibleOperations } from '../outbox/holdRules';
import type { OutboxOperation } from '../outbox/operation';
import { applyToTask } from './detailOverlay';
import { createLocalTask } from './localTask';
import { applyToSummary, type Author } from './summaryOverlay';

type Operations = readonly OutboxOperation[];
type Reducer<State> = (state: State, operation: OutboxOperation, author: Author) => State;

interface ReductionResult<State> {
  initialState: State;
  operations: Operations;
  state: State;
}

/**
 * Resumes from the previous result when operations were only appended, so that the cost of showing
 * one more does not grow with the queue.
 */
function createIncrementalOverlay<State>(
  reduce: Reducer<State>,
): (initialState: State, operations: Operations, author: Author) => State {
  const resultsByFirstOperation = new WeakMap<OutboxOperation, ReductionResult<State>>();

  return (initialState, allOperations, author) => {
    const operations = selectVisibleOperations(allOperations);
    const firstOperation = operations[0];
    if (!firstOperation) return initialState;

    const previous = resultsByFirstOperation.get(firstOperation);
    const canResume =
      previous?.initialState === initialState &&
      previous.operations.every((operation, index) => operation === operations[index]);
    const start = canResume ? previous : { state: initialState, operations: [] };
    const state = operations
      .slice(start.operations.length)
      .reduce((current, operation) => reduce(current, operation, author), start.state);
    resultsByFirstOperation.set(firstOperation, { initialState, operations, state });
    return state;
  };
}

/** Adds creation and deletion, with null for a task that does not exist. */
function createLifecycleReducer<State>(
  reduce: Reducer<State | Task>,
): Reducer<State | Task | null> {
  return (task, operation, author) => {
    const { change } = operation;
    if (change.type === 'create') return task ?? createLocalTask(operation, change.fields, author);
    return change.type === 'delete' || task === null ? null : reduce(task, operation, author);
  };
}

export const overlaySummary = createIncrementalOverlay(
  createLifecycleReducer<TaskSummary>(applyToSummary),
);

const overlayDetail = createIncrementalOverlay(createLifecycleReducer<Task>(applyToTask));

export function overlayTask(
  task: Task | null,
  operations: Operations,
  author: Author,
): Task | null {
  const result = overlayDetail(task, operations, author);
  if (result === task || result === null) return result;
  return { ...result, ...countChecklistItems(result.checklistItems) };
}

/** `comments` followed by the pending ones, without duplicates. */
export function overlayComments(
  comments: Comment[],
  operations: Operations,
  author: Author,
): Comment[] {
  const commentsById = new Map(comments.map((comment) => [comment.id, comment]));
  for (const { change, performedAt } of operations) {
    if (change.type !== 'comment' || commentsById.has(change.comment.id)) continue;
    const comment = { ...change.comment, authorId: author.id, createdAt: performedAt };
    commentsById.set(comment.id, comment);
  }
  return [...commentsById.values()];
}
