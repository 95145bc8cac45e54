/** Schemas of the signed-in account. */
import { z } from 'zod';

import { formattedPhoneSchema, passwordSchema } from './auth.js';
import { nameSchema } from './common.js';
import { memberSchema } from './members.js';
import { unreadCountsSchema } from './notifications.js';
import { workspaceSchema } from './workspaces.js';

const MIN_PASSWORD_LENGTH = 8;

const accountSchema = z
  .object({
    id: z.string(),
    phone: z.string().nullable(),
    formattedPhone: formattedPhoneSchema.nullable(),
    email: z.string().nullable(),
    hasPassword: z.boolean(),
  })
  .meta({ id: 'Account' });

const currentWorkspaceSchema = workspaceSchema
  .extend({ formattedContactPhone: formattedPhoneSchema })
  .meta({ id: 'CurrentWorkspace' });

export const meSchema = z
  .object({
    account: accountSchema,
    member: memberSchema.nullable(),
    workspace: currentWorkspaceSchema.nullable(),
    unreadCounts: unreadCountsSchema.nullable(),
  })
  .meta({ id: 'Me' });

export const updateMeSchema = z.object({ displayName: nameSchema }).meta({ id: 'UpdateMeInput' });

export const newPasswordSchema = z
  .object({ password: passwordSchema.min(MIN_PASSWORD_LENGTH) })
  .meta({ id: 'NewPasswordInput' });

export const leaveQuerySchema = z.object({
  workspaceName: nameSchema.optional().meta({
    description: "Required of a sole member, to confirm the workspace's deletion.",
  }),
});

export type LeaveQuery = z.output<typeof leaveQuerySchema>;
export type Me = z.output<typeof meSchema>;
