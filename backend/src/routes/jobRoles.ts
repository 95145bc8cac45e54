/** Job roles with their responsibilities, skills and activities. */
import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import {
  createJobRoleSchema,
  jobRoleSchema,
  jobRoleUsageSchema,
  myRoleSchema,
  updateJobRoleSchema,
} from '../schemas/jobRoles.js';
import { deleteJobRole, getJobRoleUsage } from '../services/jobRoles/deleteJobRole.js';
import { findCallerJobRole, getJobRole, listJobRoles } from '../services/jobRoles/readJobRoles.js';
import { createJobRole, updateJobRole } from '../services/jobRoles/writeJobRoles.js';

export const jobRoleRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/me/role',
      operationId: 'getMyRole',
      summary: "Get the caller's job role",
      response: myRoleSchema,
    },
    async (context) => ({ jobRole: await findCallerJobRole(context) }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/job-roles',
      operationId: 'listJobRoles',
      summary: 'List job roles by name',
      query: pageQuerySchema,
      response: createPageSchema(jobRoleSchema),
    },
    (context, { query }) => listJobRoles(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/job-roles/:id',
      operationId: 'getJobRole',
      summary: 'Get a job role',
      params: idParamsSchema,
      response: jobRoleSchema,
    },
    (context, { params }) => getJobRole(context, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/job-roles',
      operationId: 'createJobRole',
      summary: 'Create a job role',
      access: 'admin',
      body: createJobRoleSchema,
      status: 201,
      response: jobRoleSchema,
    },
    (context, { body }) => createJobRole(context, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/job-roles/:id',
      operationId: 'updateJobRole',
      summary: 'Edit the given fields of a job role',
      access: 'admin',
      params: idParamsSchema,
      body: updateJobRoleSchema,
      response: jobRoleSchema,
    },
    (context, { params, body }) => updateJobRole(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/job-roles/:id/usage',
      operationId: 'getJobRoleUsage',
      summary: 'Count the members, invites and KPIs that use a job role',
      access: 'admin',
      params: idParamsSchema,
      response: jobRoleUsageSchema,
    },
    (context, { params }) => getJobRoleUsage(context, params.id),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/job-roles/:id',
      operationId: 'deleteJobRole',
      summary: 'Delete a job role, unassign it and archive its KPIs',
      access: 'admin',
      params: idParamsSchema,
    },
    (context, { params }) => deleteJobRole(context, params.id),
  ),
];
