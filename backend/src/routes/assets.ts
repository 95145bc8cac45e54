/** Assets: read by every member, edited by Admins. */
import { defineRoute } from '../http/defineRoute.js';
import {
  assetListQuerySchema,
  assetSchema,
  createAssetSchema,
  updateAssetSchema,
} from '../schemas/assets.js';
import { createPageSchema, idParamsSchema } from '../schemas/common.js';
import { getAsset, listAssets } from '../services/assets/readAssets.js';
import { createAsset, updateAsset } from '../services/assets/writeAssets.js';

export const assetRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/assets',
      operationId: 'listAssets',
      summary: 'List assets by updatedAt, archived ones included',
      query: assetListQuerySchema,
      response: createPageSchema(assetSchema),
    },
    (context, { query }) => listAssets(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/assets/:id',
      operationId: 'getAsset',
      summary: 'Get an asset',
      params: idParamsSchema,
      response: assetSchema,
    },
    (context, { params }) => getAsset(context, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/assets',
      operationId: 'createAsset',
      summary: 'Create an asset and generate its QR code',
      access: 'admin',
      isIdempotent: true,
      body: createAssetSchema,
      status: 201,
      response: assetSchema,
    },
    (context, { body }) => createAsset(context, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/assets/:id',
      operationId: 'updateAsset',
      summary: 'Edit, archive or restore an asset',
      access: 'admin',
      params: idParamsSchema,
      body: updateAssetSchema,
      response: assetSchema,
    },
    (context, { params, body }) => updateAsset(context, params.id, body),
  ),
];
