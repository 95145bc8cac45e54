/** Schemas of the signed-in account. */
import { z } from 'zod';

import { memberSchema } from './members.js';
import { workspaceSchema } from './workspaces.js';

const accountSchema = z
  .object({
    id: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    hasPassword: z.boolean(),
  })
  .meta({ id: 'Account' });

export const meSchema = z
  .object({
    account: accountSchema,
    member: memberSchema.nullable(),
    workspace: workspaceSchema.nullable(),
  })
  .meta({ id: 'Me' });

export type Me = z.output<typeof meSchema>;
