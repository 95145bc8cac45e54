/** Schemas of assets: machines, vehicles and places. */
import { z } from 'zod';

import {
  createTextSchema,
  nameSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js';

const assetTypeSchema = z.enum(['machine', 'vehicle', 'place']).meta({ id: 'AssetType' });

export const assetSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    type: assetTypeSchema,
    location: z.string(),
    qrCode: z.string().meta({ description: "The text of the asset's QR code. It never changes." }),
    isArchived: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Asset' });

export const createAssetSchema = z
  .object({
    name: nameSchema,
    type: assetTypeSchema,
    location: createTextSchema(0, 120).optional(),
  })
  .meta({ id: 'CreateAssetInput' });

export const updateAssetSchema = createAssetSchema
  .extend({ isArchived: z.boolean() })
  .partial()
  .meta({ id: 'UpdateAssetInput' });

export const assetListQuerySchema = pageQuerySchema.extend({
  updatedAfter: timestampInputSchema.optional(),
});

export type Asset = z.output<typeof assetSchema>;
export type CreateAssetInput = z.output<typeof createAssetSchema>;
export type UpdateAssetInput = z.output<typeof updateAssetSchema>;
export type AssetListQuery = z.output<typeof assetListQuerySchema>;
