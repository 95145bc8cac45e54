/** Looks up uploaded media within the caller's workspace. */
import { ApiError, createNotFoundError } from '../../errors.js';
import type { MediaFileId } from '../../integrations/mediaStore.js';
import type { Media } from '../../schemas/media.js';
import type { MemberContext } from '../context.js';

function findMedia(
  { db, caller }: MemberContext,
  key: string,
): Promise<(Media & { contentType: string }) | undefined> {
  return db
    .selectFrom('media')
    .select(['key as mediaKey', 'type', 'source', 'durationMs', 'contentType'])
    .where('workspaceId', '=', caller.workspaceId)
    .where('key', '=', key)
    .executeTakeFirst();
}

/** Resolves a media key from a request body, or throws a 422. */
export async function getReferencedMedia(
  context: MemberContext,
  key: string,
  expectedType?: Media['type'],
): Promise<Media> {
  const media = await findMedia(context, key);
  if (!media) throw new ApiError('MEDIA_NOT_FOUND', `media ${key} has not been uploaded`);
  if (expectedType && media.type !== expectedType) {
    throw new ApiError(
      'UNSUPPORTED_MEDIA',
      `media ${key} has type ${media.type}; expected ${expectedType}`,
    );
  }
  return media;
}

export async function getMediaFile(
  context: MemberContext,
  key: string,
  variant: MediaFileId['variant'],
): Promise<{ path: string; contentType: string }> {
  const media = await findMedia(context, key);
  if (!media || (variant === 'thumbnail' && media.type !== 'image')) {
    throw createNotFoundError(`${variant} of media`, key);
  }
  const path = context.mediaStore.getPath({
    workspaceId: context.caller.workspaceId,
    key,
    variant,
  });
  return { path, contentType: media.contentType };
}
