import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { NotFoundError } from '../../http/errors.ts';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { sendFile } from '../../http/send-file.ts';
import { findVisibleCard } from './cards.ts';
import { downloadCandidate } from './downloads.ts';
import { listRecommendations } from './recommendations.ts';
import { getDownloadedProfile, listSavedCandidates } from './saved-candidates.ts';
import {
  DownloadedProfile,
  PoolCard,
  PoolFilters,
  Recommendation,
  SavedCandidate,
} from './schemas.ts';
import { searchPool } from './search.ts';
import { poolCards } from './tables.ts';

const CardParams = z.object({ cardId: z.uuid() });
const DownloadParams = z.object({ downloadId: z.uuid() });

export const employerRoutes: Route[] = [
  api.get(
    '/pool/cards',
    {
      operationId: 'searchPool',
      summary: 'A request with a filter and no cursor counts as a search for recommendations',
      access: 'companyMember',
      topics: ['downloads'],
      query: PageQuery.extend(PoolFilters.shape),
      response: createPageSchema(PoolCard),
    },
    ({ dependencies, user, query }) => searchPool(dependencies, user, query),
  ),
  api.get(
    '/pool/recommendations',
    {
      operationId: 'listRecommendations',
      access: 'companyMember',
      topics: ['pool', 'downloads', 'openings'],
      response: z.array(Recommendation),
    },
    ({ dependencies, user }) => listRecommendations(dependencies, user),
  ),
  api.get(
    '/pool/cards/:cardId/thumbnail',
    {
      operationId: 'getPoolCardThumbnail',
      access: 'signed',
      params: CardParams,
      responseContentType: 'image/jpeg',
    },
    async ({ dependencies, user: { companyId }, params, response }) => {
      if (companyId === null) throw new NotFoundError('thumbnail');
      const card = await findVisibleCard(dependencies, companyId, eq(poolCards.id, params.cardId));
      if (!card?.thumbnailAssetId) throw new NotFoundError('thumbnail');
      const path = dependencies.videoStore.getPath(card.thumbnailAssetId);
      await sendFile(response, { path, contentType: 'image/jpeg' });
    },
  ),
  api.post(
    '/pool/cards/:cardId/download',
    {
      operationId: 'downloadCandidate',
      summary: 'Costs 1 quota the first time. At quota 0 it gives a 409 with quota_exhausted',
      access: 'companyMember',
      params: CardParams,
      response: z.object({ downloadId: z.uuid(), isCharged: z.boolean() }),
    },
    ({ dependencies, user, params }) =>
      downloadCandidate(dependencies, user.companyId, params.cardId),
  ),
  api.get(
    '/pool/downloads',
    {
      operationId: 'listSavedCandidates',
      access: 'companyMember',
      topics: ['downloads'],
      query: PageQuery,
      response: createPageSchema(SavedCandidate),
    },
    ({ dependencies, user, query }) => listSavedCandidates(dependencies, user.companyId, query),
  ),
  api.get(
    '/pool/downloads/:downloadId',
    {
      operationId: 'getDownloadedProfile',
      access: 'companyMember',
      topics: ['downloads'],
      params: DownloadParams,
      response: DownloadedProfile,
    },
    ({ dependencies, user, params }) => getDownloadedProfile(dependencies, user, params.downloadId),
  ),
];
