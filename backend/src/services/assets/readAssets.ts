/** Reads the workspace's assets, archived ones included. */
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { createNotFoundError } from '../../errors.js';
import type { Asset, AssetListQuery } from '../../schemas/assets.js';
import { timestampCursorSchema } from '../../schemas/common.js';
import type { MemberContext } from '../context.js';

export async function listAssets(
  { db, caller }: MemberContext,
  { updatedAfter, cursor, limit }: AssetListQuery,
): Promise<Page<Asset>> {
  let query = db.selectFrom('assets').selectAll().where('workspaceId', '=', caller.workspaceId);
  if (updatedAfter) query = query.where('updatedAt', '>', updatedAfter);
  if (cursor) {
    const [updatedAt, id] = decodeCursor(cursor, timestampCursorSchema);
    query = query.where((eb) => eb(eb.refTuple('updatedAt', 'id'), '>', eb.tuple(updatedAt, id)));
  }
  const assets = await query
    .orderBy('updatedAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(assets, limit, (asset) => [asset.updatedAt, asset.id]);
}

export function getAsset({ db, caller }: MemberContext, id: string): Promise<Asset> {
  return db
    .selectFrom('assets')
    .selectAll()
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('asset', id));
}
