/** Lists the starter packs, and which of them the workspace has added. */
import { starterPackIdSchema, type StarterPack } from '../../schemas/setup.js';
import type { MemberContext } from '../context.js';
import { STARTER_PACKS } from './packs/index.js';

export async function listStarterPacks({ db, caller }: MemberContext): Promise<StarterPack[]> {
  const addedPacks = await db
    .selectFrom('addedStarterPacks')
    .select('packId')
    .where('workspaceId', '=', caller.workspaceId)
    .execute();
  return starterPackIdSchema.options.map((id) => ({
    ...STARTER_PACKS[id],
    id,
    isAdded: addedPacks.some(({ packId }) => packId === id),
  }));
}
