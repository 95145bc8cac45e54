/** Stores an uploaded photo or voice note. */
import type { Media, MediaUpload } from '../../schemas/media.js';
import type { MemberContext } from '../context.js';
import { generateResourceId } from '../idempotency.js';
import { runTransaction } from '../transaction.js';
import { processMedia } from './processMedia.js';
import { findMedia, getReferencedMedia } from './readMedia.js';

export async function uploadMedia(
  context: MemberContext,
  content: Buffer,
  input: MediaUpload,
): Promise<Media> {
  const { caller, clock, mediaStore } = context;
  const { mediaKey: key = generateResourceId(context), source = null } = input;
  const existingMedia = await findMedia(context, key);
  if (existingMedia) return existingMedia;

  const { original, thumbnail, ...properties } = await processMedia(content);
  const id = { workspaceId: caller.workspaceId, key };
  await runTransaction(context, async ({ db }) => {
    // The uncommitted row blocks a concurrent upload of the same key until the files are on disk.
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
