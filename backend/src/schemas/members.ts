/** Schemas of members and invites. */
import { z } from 'zod';

import { formattedPhoneSchema } from './auth.js';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  timestampSchema,
} from './common.js';

const appRoleSchema = z.enum(['admin', 'manager', 'employee']).meta({ id: 'AppRole' });

const contactDetailSchema = z
  .string()
  .nullable()
  .meta({ description: 'Null unless the caller is this member or one of their managers.' });

/** A missing or blank name becomes null. */
export const optionalNameSchema = createTextSchema(0, 120)
  .nullish()
  .transform((name) => name || null);

export const inviteCodeSchema = createTextSchema(1, 40).overwrite((code) =>
  code.replace(/[\s\p{Dash}\p{Cf}]/gu, '').toUpperCase(),
);

export const memberSchema = z
  .object({
    id: z.string(),
    workspaceId: z.string(),
    displayName: z.string(),
    appRole: appRoleSchema,
    jobRoleId: z.string().nullable(),
    managerId: z.string().nullable(),
    active: z.boolean(),
    isInMyTeam: z.boolean().meta({ description: "The caller is one of this member's managers." }),
    phone: contactDetailSchema,
    formattedPhone: formattedPhoneSchema.nullable(),
    email: contactDetailSchema,
  })
  .meta({ id: 'Member' });

export const updateMemberSchema = z
  .object({
    displayName: nameSchema,
    appRole: appRoleSchema,
    jobRoleId: idSchema.nullable(),
    managerId: idSchema.nullable(),
  })
  .partial()
  .meta({ id: 'UpdateMemberInput' });

export const removeMemberQuerySchema = z.object({
  successorId: idSchema.optional().meta({
    description: "Receives the member's work and reports. Defaults to the caller.",
  }),
});

export const inviteSchema = z
  .object({
    code: z.string(),
    appRole: appRoleSchema,
    displayName: z.string().nullable(),
    jobRoleId: z.string().nullable(),
    managerId: z.string().nullable(),
    managerInviteCode: z.string().nullable(),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Invite' });

export const createInviteSchema = z
  .object({
    appRole: appRoleSchema.default('employee'),
    displayName: optionalNameSchema,
    jobRoleId: idSchema.nullable().default(null),
    managerId: idSchema.nullable().default(null),
    managerInviteCode: inviteCodeSchema.nullish().meta({
      description: 'In place of `managerId`: the invite of a Manager or Admin who has not joined.',
    }),
  })
  .meta({ id: 'CreateInviteInput' });

export const inviteListQuerySchema = pageQuerySchema.extend({
  scope: z
    .enum(['all', 'managers'])
    .default('all')
    .meta({ description: '`managers` lists the invites of Managers and Admins.' }),
});

export const inviteParamsSchema = z.object({ code: inviteCodeSchema });

export type Member = z.output<typeof memberSchema>;
export type UpdateMemberInput = z.output<typeof updateMemberSchema>;
export type Invite = z.output<typeof inviteSchema>;
export type InviteListQuery = z.output<typeof inviteListQuerySchema>;
export type CreateInviteInput = z.output<typeof createInviteSchema>;
