/** The member directory, member administration and invites. */
import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import {
  createInviteSchema,
  inviteListQuerySchema,
  inviteParamsSchema,
  inviteSchema,
  memberSchema,
  removeMemberQuerySchema,
  updateMemberSchema,
} from '../schemas/members.js';
import { createInvite, listInvites, revokeInvite } from '../services/invites/invites.js';
import { listMembers } from '../services/members/directory.js';
import { removeMember } from '../services/members/removeMember.js';
import { updateMember } from '../services/members/updateMember.js';

export const memberRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/members',
      operationId: 'listMembers',
      summary: 'List active and former members',
      query: pageQuerySchema,
      response: createPageSchema(memberSchema),
    },
    (context, { query }) => listMembers(context, query),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/members/:id',
      operationId: 'updateMember',
      summary: "Edit a member's name, app role, job role or manager",
      access: 'admin',
      params: idParamsSchema,
      body: updateMemberSchema,
      response: memberSchema,
    },
    (context, { params, body }) => updateMember(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/members/:id',
      operationId: 'removeMember',
      summary: 'Remove a member and hand over their unfinished work',
      access: 'admin',
      params: idParamsSchema,
      query: removeMemberQuerySchema,
    },
    (context, { params, query }) => removeMember(context, params.id, query.successorId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/invites',
      operationId: 'listInvites',
      summary: 'List the invites that can still be used, newest first',
      access: 'admin',
      query: inviteListQuerySchema,
      response: createPageSchema(inviteSchema),
    },
    (context, { query }) => listInvites(context, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/invites',
      operationId: 'createInvite',
      summary: 'Create a single-use invite code that is valid for 7 days',
      access: 'admin',
      body: createInviteSchema,
      status: 201,
      response: inviteSchema,
    },
    (context, { body }) => createInvite(context, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/invites/:code',
      operationId: 'revokeInvite',
      summary: 'Revoke an unused invite',
      access: 'admin',
      params: inviteParamsSchema,
    },
    (context, { params }) => revokeInvite(context, params.code),
  ),
];
