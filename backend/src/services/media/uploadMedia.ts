/** Stores an uploaded photo or voice note. */
import type { Media, MediaUpload } from '../../schemas/media.js';
import type { MemberContext } from '../context.js';
import { generateResourceId } from '../idempotency.js';
import { runTransaction } from '../transaction.js';
import { lockMediaKey } from './lockMediaKey.js';
import { processMedia } from './processMedia.js';
import { getReferencedMedia } from './readMedia.js';

export async function uploadMedia(
  context: MemberContext,
  content: Buffer,
  input: MediaUpload,
): Promise<Media> {
  const { caller, clock, mediaStore } = context;
  const { mediaKey: key = generateResourceId(context), source = null } = input;
  const id = { workspaceId: caller.workspaceId, key };
  const { numUpdatedRows } = await context.db
    .updateTable('media')
    .set({ reuploadedAt: clock.now() })
    .where((eb) => eb.and(id))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) return getReferencedMedia(context, key);

  const { original, thumbnail, ...properties } = await processMedia(content);
  await runTransaction(context, async ({ db }) => {
    // The lock also blocks a concurrent upload of the same key until the files are on disk.
    await lockMediaKey(db, key);
    const insertedRow = await db
      .insertInto('media')
      .values({
        ...id,
        ...properties,
        source,
        byteCount: original.length,
        createdBy: caller.id,
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (!insertedRow) return;
    await mediaStore.writeFile({ ...id, variant: 'original' }, original);
    if (thumbnail) await mediaStore.writeFile({ ...id, variant: 'thumbnail' }, thumbnail);
  });
  return getReferencedMedia(context, key);
}
