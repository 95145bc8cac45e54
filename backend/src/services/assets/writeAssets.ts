/** Creates, edits and archives assets. */
import { sql, type RawBuilder } from 'kysely';

import { toJsonb } from '../../db/expressions.js';
import { createNotFoundError } from '../../errors.js';
import type { Asset, CreateAssetInput, UpdateAssetInput } from '../../schemas/assets.js';
import type { MemberContext } from '../context.js';
import { claimIdempotencyKey, generateResourceId } from '../idempotency.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspace } from '../workspaces/workspaces.js';
import { getAsset } from './readAssets.js';

/** SQL: a time after every updatedAt in the workspace. The caller holds the workspace lock. */
function selectNextUpdatedAt({ caller, clock }: MemberContext): RawBuilder<Date> {
  return sql<Date>`(
    select greatest(${clock.now()}, max(updated_at) + interval '1 millisecond')
    from assets where workspace_id = ${caller.workspaceId}
  )`;
}

export function insertAssets(
  context: MemberContext,
  assets: (CreateAssetInput & { id: string })[],
): Promise<void> {
  // The QR code is a deep link, so that a phone's own camera app opens the asset too.
  const rows = assets.map((asset) => ({
    location: '',
    ...asset,
    qrCode: `stepwell://assets/${asset.id}`,
  }));
  return runTransaction(context, async ({ db, caller }) => {
    await lockWorkspace(db, caller.workspaceId);
    await sql`
      insert into assets (workspace_id, updated_at, id, name, type, location, qr_code)
      select ${caller.workspaceId}, ${selectNextUpdatedAt(context)}, asset.*
      from jsonb_to_recordset(${toJsonb(rows)})
        as asset (id uuid, name text, type asset_type, location text, "qrCode" text)`.execute(db);
  });
}

export function createAsset(context: MemberContext, input: CreateAssetInput): Promise<Asset> {
  const id = generateResourceId(context);
  return runTransaction(context, async (transaction) => {
    if (await claimIdempotencyKey(transaction)) await insertAssets(transaction, [{ ...input, id }]);
    return getAsset(transaction, id);
  });
}

export function updateAsset(
  context: MemberContext,
  id: string,
  input: UpdateAssetInput,
): Promise<Asset> {
  return runTransaction(context, async ({ db, caller }) => {
    await lockWorkspace(db, caller.workspaceId);
    return db
      .updateTable('assets')
      .set({ ...input, updatedAt: selectNextUpdatedAt(context) })
      .where('workspaceId', '=', caller.workspaceId)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError('asset', id));
  });
}
