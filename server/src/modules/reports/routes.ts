import { z } from 'zod';
import { NotFoundError } from '../../http/errors.ts';
import { api, type Route } from '../../http/route.ts';
import { sendFile } from '../../http/send-file.ts';
import { getReport, getVisibleAnswer } from './service.ts';
import { Report } from './view-schemas.ts';

const MediaParams = z.object({ reportId: z.uuid(), answerId: z.uuid() });

export const reportRoutes: Route[] = [
  api.get(
    '/reports/:reportId',
    {
      operationId: 'getReport',
      access: 'authenticated',
      topics: ['reports', 'shares'],
      params: z.object({ reportId: z.uuid() }),
      response: Report,
    },
    ({ dependencies, user, params }) => getReport(dependencies, user, params.reportId),
  ),
  api.get(
    '/reports/:reportId/answers/:answerId/video',
    {
      operationId: 'getAnswerVideo',
      access: 'signed',
      params: MediaParams,
      responseContentType: 'video/*',
    },
    async ({ dependencies, user, params, response }) => {
      const { videoAssetId, videoContentType } = await getVisibleAnswer(dependencies, user, params);
      if (!videoAssetId || !videoContentType) throw new NotFoundError('video');
      const path = dependencies.videoStore.getPath(videoAssetId);
      await sendFile(response, { path, contentType: videoContentType });
    },
  ),
  api.get(
    '/reports/:reportId/answers/:answerId/thumbnail',
    {
      operationId: 'getAnswerThumbnail',
      access: 'signed',
      params: MediaParams,
      responseContentType: 'image/jpeg',
    },
    async ({ dependencies, user, params, response }) => {
      const { thumbnailAssetId } = await getVisibleAnswer(dependencies, user, params);
      if (!thumbnailAssetId) throw new NotFoundError('thumbnail');
      const path = dependencies.videoStore.getPath(thumbnailAssetId);
      await sendFile(response, { path, contentType: 'image/jpeg' });
    },
  ),
];
