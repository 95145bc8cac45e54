/** Setting a workspace up: Getting started, starter packs and CSV files. */
import { CSV_CONTENT_TYPE, sendCsv } from '../http/csvResponse.js';
import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema } from '../schemas/common.js';
import { importParamsSchema, importReportSchema, MAX_IMPORT_BYTES } from '../schemas/imports.js';
import {
  setupProgressSchema,
  starterPackParamsSchema,
  starterPackSchema,
} from '../schemas/setup.js';
import { commitImport, previewImport } from '../services/imports/importCsv.js';
import { getInviteCsvRows } from '../services/invites/inviteCsv.js';
import { addStarterPack } from '../services/starterPacks/addStarterPack.js';
import { listStarterPacks } from '../services/starterPacks/listStarterPacks.js';
import { getSetupProgress } from '../services/workspaces/getSetupProgress.js';

export const setupRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/setup-progress',
      operationId: 'getSetupProgress',
      summary: 'Get which steps of Getting started are done',
      access: 'admin',
      response: setupProgressSchema,
    },
    (context) => getSetupProgress(context),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/starter-packs',
      operationId: 'listStarterPacks',
      summary: 'List the starter packs with their content',
      access: 'admin',
      response: createPageSchema(starterPackSchema),
    },
    async (context) => ({ items: await listStarterPacks(context), nextCursor: null }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/starter-packs/:packId/add',
      operationId: 'addStarterPack',
      summary: 'Copy a starter pack into the workspace; a second call changes nothing',
      access: 'admin',
      params: starterPackParamsSchema,
    },
    (context, { params }) => addStarterPack(context, params.packId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/imports/:kind/preview',
      operationId: 'previewImport',
      summary: 'Report what importing a CSV file would do, and change nothing',
      access: 'admin',
      params: importParamsSchema,
      maxUploadBytes: MAX_IMPORT_BYTES,
      response: importReportSchema,
    },
    (context, { params, file }) => previewImport(context, params.kind, file),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/imports/:kind',
      operationId: 'commitImport',
      summary: 'Import every new row of a CSV file, or none if a row is invalid',
      access: 'admin',
      params: importParamsSchema,
      maxUploadBytes: MAX_IMPORT_BYTES,
      response: importReportSchema,
    },
    (context, { params, file }) => commitImport(context, params.kind, file),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/invites/csv',
      operationId: 'exportInvites',
      summary: 'Export the invites that can still be used, with their codes',
      access: 'admin',
      responseContentTypes: [CSV_CONTENT_TYPE],
    },
    async (context, { response }) => {
      sendCsv(response, 'invites.csv', await getInviteCsvRows(context));
    },
  ),
];
