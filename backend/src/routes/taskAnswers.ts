/** The work recorded on a task: checklist items, their answers, and attachments. */
import { defineRoute } from '../http/defineRoute.js';
import {
  attachmentInputSchema,
  attachmentParamsSchema,
  attachmentResultSchema,
} from '../schemas/attachments.js';
import {
  answerInputSchema,
  answerResultSchema,
  checklistItemInputSchema,
  checklistItemParamsSchema,
  checklistItemResultSchema,
} from '../schemas/checklists.js';
import { idParamsSchema } from '../schemas/common.js';
import { taskSchema } from '../schemas/tasks.js';
import { addChecklistItem } from '../services/checklists/addChecklistItem.js';
import { answerChecklistItem } from '../services/checklists/answerChecklistItem.js';
import { addAttachment, removeAttachment } from '../services/tasks/attachments.js';

export const taskAnswerRoutes = [
  defineRoute(
    {
      method: 'patch',
      path: '/tasks/:id/checklist-items/:itemId',
      operationId: 'answerChecklistItem',
      summary: "Save the given fields of a checklist item's answer",
      isIdempotent: true,
      params: checklistItemParamsSchema,
      body: answerInputSchema,
      response: answerResultSchema,
    },
    (context, { params, body }) => answerChecklistItem(context, params.id, params.itemId, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/tasks/:id/checklist-items',
      operationId: 'addChecklistItem',
      summary: "Append an item to a task's checklist",
      isIdempotent: true,
      params: idParamsSchema,
      body: checklistItemInputSchema,
      status: 201,
      response: checklistItemResultSchema,
    },
    (context, { params, body }) => addChecklistItem(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/tasks/:id/attachments',
      operationId: 'addAttachment',
      summary: 'Attach uploaded media to a task',
      isIdempotent: true,
      params: idParamsSchema,
      body: attachmentInputSchema,
      status: 201,
      response: attachmentResultSchema,
    },
    (context, { params, body }) => addAttachment(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/tasks/:id/attachments/:attachmentId',
      operationId: 'removeAttachment',
      summary: 'Remove an attachment',
      isIdempotent: true,
      params: attachmentParamsSchema,
      response: taskSchema,
    },
    (context, { params }) => removeAttachment(context, params.id, params.attachmentId),
  ),
];
