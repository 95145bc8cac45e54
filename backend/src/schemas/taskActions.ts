/** Schemas of the actions that change a task's status, assignee or followers. */
import { z } from 'zod';

import { MAX_SUBMISSION_PHOTO_COUNT } from './attachments.js';
import {
  createIdListSchema,
  idSchema,
  longTextSchema,
  requiredLongTextSchema,
  timestampInputSchema,
} from './common.js';
import { deviceSopVersionSchema, taskWriteSchema } from './taskWrites.js';

/** A missing or blank note becomes null. */
const optionalNoteSchema = longTextSchema.default('').transform((note) => note || null);

export const startTaskSchema = taskWriteSchema
  .extend({ sopVersion: deviceSopVersionSchema })
  .meta({ id: 'StartTaskInput' });

export const submitTaskSchema = taskWriteSchema
  .extend({
    note: optionalNoteSchema,
    photoKeys: createIdListSchema(MAX_SUBMISSION_PHOTO_COUNT)
      .default([])
      .meta({ description: 'Photos to attach in addition to those already attached.' }),
  })
  .meta({ id: 'SubmitTaskInput' });

export const notDoneSchema = taskWriteSchema
  .extend({ reason: requiredLongTextSchema })
  .meta({ id: 'NotDoneInput' });

export const approveTaskSchema = taskWriteSchema
  .extend({ expectedSubmittedAt: timestampInputSchema.optional(), note: optionalNoteSchema })
  .meta({ id: 'ApproveTaskInput' });

export const returnTaskSchema = approveTaskSchema
  .extend({ note: requiredLongTextSchema })
  .meta({ id: 'ReturnTaskInput' });

export const takeTaskSchema = taskWriteSchema
  .extend({ expectedAssigneeId: idSchema.optional() })
  .meta({ id: 'TakeTaskInput' });

export const delegateTaskSchema = takeTaskSchema
  .extend({ toId: idSchema, reason: requiredLongTextSchema })
  .meta({ id: 'DelegateTaskInput' });

export const followerParamsSchema = z.object({ id: idSchema, memberId: idSchema });

export type StartTaskInput = z.output<typeof startTaskSchema>;
export type SubmitTaskInput = z.output<typeof submitTaskSchema>;
export type NotDoneInput = z.output<typeof notDoneSchema>;
export type ReviewTaskInput = z.output<typeof approveTaskSchema>;
export type TakeTaskInput = z.output<typeof takeTaskSchema>;
export type DelegateTaskInput = z.output<typeof delegateTaskSchema>;
