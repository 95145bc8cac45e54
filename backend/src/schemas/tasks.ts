/** Schemas of a task as it is read, created and edited. */
import { z } from 'zod';

import { attachmentSchema } from './attachments.js';
import { checklistInputSchema, checklistItemSchema } from './checklists.js';
import { commentSchema } from './comments.js';
import {
  createIdListSchema,
  createTextSchema,
  idSchema,
  longTextSchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js';
import { faultReportSchema } from './faults.js';
import { recurrenceRuleSchema, recurrenceSchema, seriesScopeSchema } from './recurrence.js';
import { taskQuerySchema } from './taskQueries.js';
import { fieldWriteSchema, overwrittenFieldsSchema, taskWriteSchema } from './taskWrites.js';

export const MAX_FOLLOWER_COUNT = 200;

export const taskStatusSchema = z
  .enum(['open', 'in_progress', 'submitted', 'returned', 'approved', 'overdue'])
  .meta({ id: 'TaskStatus' });

const taskPermissionsSchema = z
  .object({
    canEdit: z.boolean(),
    canPerform: z.boolean(),
    canDelegate: z.boolean(),
    canReview: z.boolean(),
    canRecordNotDone: z.boolean(),
    canTake: z.boolean(),
  })
  .meta({
    id: 'TaskPermissions',
    description:
      "The caller's rights, independent of status. canEdit also covers deleting, changing followers and resolving queries.",
  });

export const taskSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    creatorId: z.string(),
    assigneeId: z.string(),
    dueAt: timestampSchema,
    status: taskStatusSchema,
    isPrivate: z.boolean(),
    recurrence: recurrenceSchema,
    recurrenceRule: recurrenceRuleSchema.nullable(),
    seriesId: z.string().nullable(),
    kpiId: z.string().nullable(),
    periodStart: z.string().nullable(),
    sopId: z.string().nullable(),
    sopVersion: z.int().nullable(),
    assetId: z.string().nullable(),
    submittedAt: timestampSchema.nullable(),
    isNotDone: z.boolean(),
    checklistItemCount: z.int(),
    filledItemCount: z.int(),
    flaggedItemCount: z.int(),
    version: z.int(),
    permissions: taskPermissionsSchema,
  })
  .meta({ id: 'TaskSummary' });

export const workingSetTaskSchema = taskSummarySchema
  .extend({
    isDelegatedByMe: z.boolean().meta({
      description: 'The caller delegated it, or created it as a one-off task for someone else.',
    }),
  })
  .meta({ id: 'WorkingSetTask' });

export const taskSchema = workingSetTaskSchema
  .extend({
    description: z.string(),
    parentTaskId: z.string().nullable(),
    startedAt: timestampSchema.nullable(),
    submittedNote: z.string().nullable(),
    notDoneReason: z.string().nullable(),
    reviewerId: z.string().nullable(),
    reviewedAt: timestampSchema.nullable(),
    reviewNote: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    followerIds: z.array(z.string()),
    checklistItems: z.array(checklistItemSchema),
    attachments: z.array(attachmentSchema),
    queries: z.array(taskQuerySchema),
    comments: z.array(commentSchema).meta({ description: 'The first page, oldest first.' }),
    commentsNextCursor: z.string().nullable(),
    faultReports: z
      .array(faultReportSchema)
      .optional()
      .meta({ description: 'Only on the follow-up task of a fault: its 50 newest reports.' }),
  })
  .meta({ id: 'Task' });

const editableFieldsSchema = z.object({
  title: createTextSchema(3, 120),
  dueAt: timestampInputSchema,
  description: longTextSchema.optional(),
  assigneeId: idSchema.optional(),
  isPrivate: z.boolean().optional(),
  sopId: idSchema.nullish(),
  assetId: idSchema.nullish(),
  recurrence: recurrenceSchema.optional(),
  recurrenceRule: recurrenceRuleSchema.nullish(),
  checklistItems: checklistInputSchema.optional(),
  followerIds: createIdListSchema(MAX_FOLLOWER_COUNT).optional(),
});

export const createTaskSchema = taskWriteSchema
  .extend({ id: idSchema.optional(), ...editableFieldsSchema.shape })
  .meta({ id: 'CreateTaskInput' });

export const updateTaskSchema = fieldWriteSchema
  .extend({ ...editableFieldsSchema.partial().shape, scope: seriesScopeSchema.default('this') })
  .meta({ id: 'UpdateTaskInput' });

export const updateTaskResultSchema = taskSchema
  .extend({ overwrittenFields: overwrittenFieldsSchema })
  .meta({ id: 'UpdateTaskResult' });

export const deleteTaskQuerySchema = z.object({ scope: seriesScopeSchema.default('this') });

export type TaskStatus = z.output<typeof taskStatusSchema>;
export type TaskPermissions = z.output<typeof taskPermissionsSchema>;
export type TaskSummary = z.output<typeof taskSummarySchema>;
export type WorkingSetTask = z.output<typeof workingSetTaskSchema>;
export type Task = z.output<typeof taskSchema>;
export type CreateTaskInput = z.output<typeof createTaskSchema>;
export type UpdateTaskInput = z.output<typeof updateTaskSchema>;
export type UpdateTaskResult = z.output<typeof updateTaskResultSchema>;
