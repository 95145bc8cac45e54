/** Upload and download of photos and voice notes. */
import { defineRoute } from '../http/defineRoute.js';
import {
  MAX_MEDIA_BYTES,
  mediaParamsSchema,
  mediaQuerySchema,
  mediaSchema,
  mediaUploadSchema,
} from '../schemas/media.js';
import { getMediaFile } from '../services/media/readMedia.js';
import { uploadMedia } from '../services/media/uploadMedia.js';

export const mediaRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/media',
      operationId: 'uploadMedia',
      summary: 'Upload a photo or a voice note',
      maxUploadBytes: MAX_MEDIA_BYTES,
      body: mediaUploadSchema,
      status: 201,
      response: mediaSchema,
    },
    (context, { file, body }) => uploadMedia(context, file, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/media/:key',
      operationId: 'getMedia',
      summary: 'Download a photo, its thumbnail or a voice note; supports Range',
      params: mediaParamsSchema,
      query: mediaQuerySchema,
      responseContentTypes: ['image/jpeg', 'audio/*'],
    },
    async (context, { params, query, response }) => {
      const { path, contentType } = await getMediaFile(context, params.key, query.variant);
      const headers = {
        'Content-Type': contentType,
        'Cache-Control': 'private, max-age=31536000, immutable',
      };
      // MEDIA_DIRECTORY may be inside a directory whose name starts with a dot.
      response.sendFile(path, { headers, dotfiles: 'allow' });
    },
  ),
];
