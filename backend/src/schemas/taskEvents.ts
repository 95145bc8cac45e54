/** Schemas of a task's history. */
import { z } from 'zod';

import { timestampSchema } from './common.js';

const fieldChangeSchema = z
  .object({ field: z.string(), oldValue: z.unknown(), newValue: z.unknown() })
  .meta({ id: 'FieldChange' });

const taskEventTypeSchema = z
  .enum([
    'created',
    'edited',
    'started',
    'item_answered',
    'attachment_added',
    'attachment_removed',
    'submitted',
    'not_done',
    'approved',
    'returned',
    'overdue',
    'delegated',
    'follower_added',
    'follower_removed',
    'commented',
    'query_raised',
    'query_resolved',
    'kpi_value_corrected',
    'fault_reported',
  ])
  .meta({ id: 'TaskEventType' });

export const taskEventSchema = z
  .object({
    version: z.int(),
    type: taskEventTypeSchema,
    actorId: z.string().nullable().meta({ description: 'Null for a job.' }),
    subjectId: z.string().nullable().meta({
      description: 'The checklist item, attachment, comment, query or follower concerned.',
    }),
    subjectLabel: z.string().nullable(),
    note: z.string().nullable(),
    changes: z.array(fieldChangeSchema),
    performedAt: timestampSchema,
    receivedAt: timestampSchema,
  })
  .meta({ id: 'TaskEvent' });

export type FieldChange = z.output<typeof fieldChangeSchema>;
export type TaskEvent = z.output<typeof taskEventSchema>;
