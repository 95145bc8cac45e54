/** Schemas of the dates on which a member is away. */
import { z } from 'zod';

import { dateSchema, idSchema } from './common.js';

export const absenceSchema = z
  .object({
    id: z.string(),
    memberId: z.string(),
    coverId: z.string(),
    startDate: z.string(),
    endDate: z.string(),
  })
  .meta({ id: 'Absence', description: "Both dates are inclusive, in the workspace's time zone." });

export const absenceInputSchema = z
  .object({
    memberId: idSchema.optional().meta({ description: 'Defaults to the caller.' }),
    coverId: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'must not be before startDate',
  })
  .meta({ id: 'AbsenceInput' });

export type Absence = z.output<typeof absenceSchema>;
export type AbsenceInput = z.output<typeof absenceInputSchema>;
