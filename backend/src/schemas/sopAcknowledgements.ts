/** Schemas of the record of who has read an SOP. */
import { z } from 'zod';

import { timestampSchema } from './common.js';
import { versionNumberSchema } from './versions.js';

export const sopVersionInputSchema = z
  .object({ version: versionNumberSchema })
  .meta({ id: 'SopVersionInput' });

export const sopAcknowledgementSchema = z
  .object({
    memberId: z.string(),
    displayName: z.string(),
    isAcknowledged: z
      .boolean()
      .meta({ description: "acknowledgedVersion is at least the SOP's requiredVersion." }),
    acknowledgedVersion: z.int().nullable(),
    acknowledgedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'SopAcknowledgement' });

export type SopAcknowledgement = z.output<typeof sopAcknowledgementSchema>;
