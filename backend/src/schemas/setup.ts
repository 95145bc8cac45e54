/** Schemas of Getting started and of starter packs. */
import { z } from 'zod';

import { checklistTemplateSchema } from './checklistTemplates.js';
import { jobRoleSchema } from './jobRoles.js';
import { kpiSummarySchema } from './kpis.js';

export const setupProgressSchema = z
  .object({
    hasJobRole: z.boolean(),
    hasAsset: z.boolean(),
    hasInvite: z.boolean().meta({ description: 'An invite is open, or someone has joined.' }),
    hasSeries: z.boolean(),
    hasApprovedTask: z.boolean(),
  })
  .meta({ id: 'SetupProgress' });

export const starterPackIdSchema = z
  .enum(['depot', 'cafe', 'shop', 'cleaning'])
  .meta({ id: 'StarterPackId' });

export const starterPackParamsSchema = z.object({ packId: starterPackIdSchema });

export const starterPackSchema = z
  .object({
    id: starterPackIdSchema,
    name: z.string(),
    summary: z.string(),
    isAdded: z.boolean(),
    jobRoles: z.array(
      jobRoleSchema.pick({ name: true, responsibilities: true }).extend({
        kpis: z.array(kpiSummarySchema.omit({ id: true, jobRoleId: true, isArchived: true })),
      }),
    ),
    sops: z.array(z.object({ title: z.string(), steps: z.array(z.string()) })),
    checklistTemplates: z.array(checklistTemplateSchema.omit({ id: true })),
    playbookPage: z.object({
      section: z.string(),
      title: z.string(),
      topics: z.array(z.object({ heading: z.string(), points: z.array(z.string()) })),
    }),
  })
  .meta({ id: 'StarterPack' });

export type SetupProgress = z.output<typeof setupProgressSchema>;
export type StarterPackId = z.output<typeof starterPackIdSchema>;
export type StarterPack = z.output<typeof starterPackSchema>;
