/** Reading, creating, editing and deleting tasks. */
import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import { taskEventSchema } from '../schemas/taskEvents.js';
import { taskBatchQuerySchema, taskListQuerySchema } from '../schemas/taskLists.js';
import {
  createTaskSchema,
  deleteTaskQuerySchema,
  taskSchema,
  taskSummarySchema,
  updateTaskResultSchema,
  updateTaskSchema,
  workingSetTaskSchema,
} from '../schemas/tasks.js';
import { createTask } from '../services/tasks/createTask.js';
import { deleteTask } from '../services/tasks/deleteTask.js';
import { findTasks, getTask } from '../services/tasks/getTask.js';
import { getWorkingSet } from '../services/tasks/getWorkingSet.js';
import { listTasks } from '../services/tasks/listTasks.js';
import { listTaskEvents } from '../services/tasks/taskHistory.js';
import { updateTask } from '../services/tasks/updateTask.js';

export const taskRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/tasks',
      operationId: 'listTasks',
      summary: 'List visible tasks by due time',
      query: taskListQuerySchema,
      response: createPageSchema(taskSummarySchema),
    },
    (context, { query }) => listTasks(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/tasks/working-set',
      operationId: 'getWorkingSet',
      summary: "List the caller's assigned, created and delegated tasks nearest to now",
      response: z.object({ items: z.array(workingSetTaskSchema) }),
    },
    (context) => getWorkingSet(context),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/tasks/batch',
      operationId: 'getTaskBatch',
      summary: 'Get several tasks; ids that are not visible are left out',
      query: taskBatchQuerySchema,
      response: z.object({ items: z.array(taskSchema) }),
    },
    async (context, { query }) => ({ items: await findTasks(context, query.ids) }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/tasks/:id',
      operationId: 'getTask',
      summary: 'Get a task with its checklist, attachments, queries and first comments',
      params: idParamsSchema,
      response: taskSchema,
    },
    (context, { params }) => getTask(context, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/tasks',
      operationId: 'createTask',
      summary: 'Create a task',
      isIdempotent: true,
      body: createTaskSchema,
      status: 201,
      response: taskSchema,
    },
    (context, { body }) => createTask(context, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/tasks/:id',
      operationId: 'updateTask',
      summary: 'Edit the given fields of a task',
      isIdempotent: true,
      params: idParamsSchema,
      body: updateTaskSchema,
      response: updateTaskResultSchema,
    },
    (context, { params, body }) => updateTask(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/tasks/:id',
      operationId: 'deleteTask',
      summary: 'Delete a task that is not approved',
      isIdempotent: true,
      params: idParamsSchema,
      query: deleteTaskQuerySchema,
    },
    (context, { params, query }) => deleteTask(context, params.id, query.scope),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/tasks/:id/events',
      operationId: 'listTaskEvents',
      summary: "List a task's history, newest first",
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(taskEventSchema),
    },
    (context, { params, query }) => listTaskEvents(context, params.id, query),
  ),
];
