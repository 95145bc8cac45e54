/** Schemas of the proof exports: one task, and the expected checks of an asset or a series. */
import { z } from 'zod';

import { shiftDate } from '../policies/calendar.js';
import { checklistItemSchema } from './checklists.js';
import { dateSchema, idSchema } from './common.js';
import { photoSourceSchema } from './media.js';
import { taskEventSchema } from './taskEvents.js';

const MAX_PROOF_DAY_COUNT = 366;
export const MAX_PROOF_ROW_COUNT = 5000;
export const MAX_PROOF_VALUE_COUNT = 20;

const localTimeSchema = z
  .string()
  .meta({ description: "YYYY-MM-DD HH:mm in the workspace's time zone." });

const proofOutcomeSchema = z
  .enum([
    'done',
    'late',
    'missed',
    'not_done',
    'returned',
    'upcoming',
    'deleted',
    'moved',
    'paused',
  ])
  .meta({ id: 'ProofOutcome' });

const exportMetadataSchema = z.object({
  timeZone: z.string(),
  exportedAt: localTimeSchema,
  exportedBy: z.string(),
});

const proofRowSchema = z
  .object({
    taskId: z
      .string()
      .nullable()
      .meta({ description: 'Null for a deleted, moved or paused check.' }),
    title: z.string(),
    dueAt: localTimeSchema,
    outcome: proofOutcomeSchema,
    outcomeLabel: z.string(),
    assetName: z.string().nullable(),
    assigneeName: z.string(),
    actorName: z.string().nullable().meta({
      description: 'Who submitted the task, recorded it as not done, or deleted or moved it.',
    }),
    performedAt: localTimeSchema.nullable(),
    receivedAt: localTimeSchema.nullable(),
    note: z.string().nullable(),
    isAwaitingReview: z.boolean(),
    approverName: z.string().nullable(),
    approvedAt: localTimeSchema.nullable(),
    sopTitle: z.string().nullable(),
    sopVersion: z.int().nullable(),
    flaggedItemCount: z.int(),
    values: z.array(checklistItemSchema).meta({
      description: `Up to ${MAX_PROOF_VALUE_COUNT} numbers and checks that did not pass.`,
    }),
    valueCount: z.int(),
    amendments: z.array(z.string()).meta({
      description: 'Sentences on later changes to its failures, assignee, due time or asset.',
    }),
    photoSources: z.array(photoSourceSchema.nullable()),
  })
  .meta({ id: 'ProofRow' });

export const proofReportFiltersSchema = z
  .object({
    assetId: idSchema.optional(),
    seriesId: idSchema.optional(),
    from: dateSchema,
    to: dateSchema,
  })
  .refine(({ assetId, seriesId }) => Boolean(assetId) !== Boolean(seriesId), {
    path: ['assetId'],
    error: 'exactly one of assetId and seriesId is required',
  })
  .refine(({ from, to }) => from <= to && to < shiftDate(from, MAX_PROOF_DAY_COUNT), {
    path: ['to'],
    error: `from..to must span 1 to ${MAX_PROOF_DAY_COUNT} days`,
    when: ({ issues }) => issues.length === 0,
  });

export const proofReportSchema = exportMetadataSchema
  .extend({
    subjectName: z.string(),
    from: z.string(),
    to: z.string(),
    rows: z.array(proofRowSchema),
  })
  .meta({ id: 'ProofReport' });

const proofActionSchema = z.object({
  actorName: z.string().nullable(),
  performedAt: localTimeSchema,
  receivedAt: localTimeSchema,
});

const proofItemSchema = checklistItemSchema
  .extend({
    lastAnswer: proofActionSchema.nullable(),
    isCorrected: z.boolean().meta({ description: 'An earlier answer was replaced or cleared.' }),
  })
  .meta({ id: 'ProofItem' });

const proofPhotoSchema = z
  .object({ caption: z.string(), source: photoSourceSchema.nullable(), dataUri: z.string() })
  .meta({ id: 'ProofPhoto' });

export const taskProofSchema = exportMetadataSchema
  .extend({
    summary: proofRowSchema,
    description: z.string(),
    events: z.array(
      proofActionSchema
        .extend(taskEventSchema.pick({ type: true, note: true }).shape)
        .extend({ changedFields: z.array(z.string()) })
        .meta({ id: 'ProofEvent' }),
    ),
    items: z.array(proofItemSchema),
    photos: z.array(proofPhotoSchema),
    voiceNoteCount: z.int(),
  })
  .meta({ id: 'TaskProof' });

export type ProofOutcome = z.output<typeof proofOutcomeSchema>;
export type ExportMetadata = z.output<typeof exportMetadataSchema>;
export type ProofRow = z.output<typeof proofRowSchema>;
export type ProofReportFilters = z.output<typeof proofReportFiltersSchema>;
export type ProofReport = z.output<typeof proofReportSchema>;
export type ProofPhoto = z.output<typeof proofPhotoSchema>;
export type TaskProof = z.output<typeof taskProofSchema>;
