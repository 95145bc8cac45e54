/** Creating, joining and configuring a workspace. */
import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import {
  createWorkspaceSchema,
  joinWorkspaceSchema,
  updateWorkspaceSchema,
  workspaceSchema,
} from '../schemas/workspaces.js';
import { joinWorkspace } from '../services/invites/joinWorkspace.js';
import { createWorkspace } from '../services/workspaces/createWorkspace.js';
import { listTimeZones } from '../services/workspaces/listTimeZones.js';
import { updateWorkspace } from '../services/workspaces/updateWorkspace.js';

export const workspaceRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/workspaces',
      operationId: 'createWorkspace',
      summary: 'Create a workspace and become its Admin',
      access: 'account',
      body: createWorkspaceSchema,
      status: 201,
      response: workspaceSchema,
    },
    (context, { body }) => createWorkspace(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/workspaces/join',
      operationId: 'joinWorkspace',
      summary: 'Join a workspace with an invite code',
      access: 'account',
      body: joinWorkspaceSchema,
      response: workspaceSchema,
    },
    (context, { body }) => joinWorkspace(context, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/workspace',
      operationId: 'updateWorkspace',
      summary: 'Edit the given details and settings of the workspace',
      access: 'admin',
      body: updateWorkspaceSchema,
      response: workspaceSchema,
    },
    (context, { body }) => updateWorkspace(context, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/time-zones',
      operationId: 'listTimeZones',
      summary: 'List the IANA time zones',
      access: 'account',
      response: z.object({ items: z.array(z.string()) }),
    },
    async (context) => ({ items: await listTimeZones(context) }),
  ),
];
