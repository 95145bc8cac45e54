/** Checks an upload by its content, and produces the files to store. */
import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';
import sharp from 'sharp';

import { ApiError } from '../../errors.js';
import type { Media } from '../../schemas/media.js';

export interface ProcessedMedia extends Pick<Media, 'type' | 'durationMs'> {
  contentType: string;
  original: Buffer;
  thumbnail?: Buffer;
}

const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PHOTO_PIXEL_COUNT = 50_000_000;
const MAX_PHOTO_EDGE_PX = 1600;
const THUMBNAIL_EDGE_PX = 400;
const MAX_AUDIO_SECONDS = 120;
const AUDIO_TOLERANCE_SECONDS = 1;

function rejectContent(cause?: unknown): never {
  throw new ApiError('UNSUPPORTED_MEDIA', 'file is not a complete JPEG, PNG, WebP or audio file', {
    cause,
  });
}

/** The output is upright and has no metadata. */
export function resizePhoto(content: Buffer, edgePx: number): Promise<Buffer> {
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(rejectContent);
}

async function processPhoto(content: Buffer): Promise<ProcessedMedia> {
  const { width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(rejectContent);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError(
      'LIMIT_EXCEEDED',
      `photo of ${width} x ${height} exceeds ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    );
  }
  const original = await resizePhoto(content, MAX_PHOTO_EDGE_PX);
  const thumbnail = await resizePhoto(original, THUMBNAIL_EDGE_PX);
  return { type: 'image', contentType: 'image/jpeg', durationMs: null, original, thumbnail };
}

async function processAudio(content: Buffer, containerType: string): Promise<ProcessedMedia> {
  const { format } = await parseBuffer(content, undefined, {
    duration: true,
    skipCovers: true,
  }).catch(rejectContent);
  if (!format.hasAudio || format.hasVideo || !format.duration) rejectContent();
  if (format.duration > MAX_AUDIO_SECONDS + AUDIO_TOLERANCE_SECONDS) {
    throw new ApiError(
      'AUDIO_TOO_LONG',
      `audio of ${format.duration.toFixed(1)} s exceeds ${MAX_AUDIO_SECONDS} s`,
    );
  }
  // A container that holds only audio, such as Android's MP4, still has a video signature.
  const contentType = containerType.replace('video/', 'audio/');
  return {
    type: 'audio',
    contentType,
    durationMs: Math.round(format.duration * 1000),
    original: content,
  };
}

export async function processMedia(content: Buffer): Promise<ProcessedMedia> {
  const { mime } = (await fileTypeFromBuffer(content).catch(rejectContent)) ?? rejectContent();
  return PHOTO_CONTENT_TYPES.includes(mime) ? processPhoto(content) : processAudio(content, mime);
}
