/** The actions that change a task's status or assignee. Each answers the task. */
import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  approveTaskSchema,
  delegateTaskSchema,
  notDoneSchema,
  returnTaskSchema,
  startTaskSchema,
  submitTaskSchema,
  takeTaskSchema,
} from '../schemas/taskActions.js';
import { taskSchema } from '../schemas/tasks.js';
import { delegateTask, takeTask } from '../services/collaboration/delegations.js';
import { approveTask, returnTask } from '../services/tasks/reviewTask.js';
import { startTask } from '../services/tasks/startTask.js';
import { recordNotDone, submitTask } from '../services/tasks/submitTask.js';

const TASK_ACTION = {
  method: 'post',
  isIdempotent: true,
  params: idParamsSchema,
  response: taskSchema,
} as const;

export const taskActionRoutes = [
  defineRoute(
    {
      ...TASK_ACTION,
      path: '/tasks/:id/start',
      operationId: 'startTask',
      summary: 'Start or resume a task',
      body: startTaskSchema,
    },
    (context, { params, body }) => startTask(context, params.id, body),
  ),
  defineRoute(
    {
      ...TASK_ACTION,
      path: '/tasks/:id/submit',
      operationId: 'submitTask',
      summary: 'Submit a task for review',
      body: submitTaskSchema,
    },
    (context, { params, body }) => submitTask(context, params.id, body),
  ),
  defineRoute(
    {
      ...TASK_ACTION,
      path: '/tasks/:id/not-done',
      operationId: 'recordNotDone',
      summary: 'Submit a task with a reason instead of answers',
      body: notDoneSchema,
    },
    (context, { params, body }) => recordNotDone(context, params.id, body),
  ),
  defineRoute(
    {
      ...TASK_ACTION,
      path: '/tasks/:id/approve',
      operationId: 'approveTask',
      summary: 'Approve a submitted task',
      body: approveTaskSchema,
    },
    (context, { params, body }) => approveTask(context, params.id, body),
  ),
  defineRoute(
    {
      ...TASK_ACTION,
      path: '/tasks/:id/return',
      operationId: 'returnTask',
      summary: 'Return a submitted task with a note',
      body: returnTaskSchema,
    },
    (context, { params, body }) => returnTask(context, params.id, body),
  ),
  defineRoute(
    {
      ...TASK_ACTION,
      path: '/tasks/:id/delegate',
      operationId: 'delegateTask',
      summary: 'Delegate a task to another member',
      body: delegateTaskSchema,
    },
    (context, { params, body }) => delegateTask(context, params.id, body),
  ),
  defineRoute(
    {
      ...TASK_ACTION,
      path: '/tasks/:id/take',
      operationId: 'takeTask',
      summary: 'Take an unstarted task on an asset',
      body: takeTaskSchema,
    },
    (context, { params, body }) => takeTask(context, params.id, body),
  ),
];
