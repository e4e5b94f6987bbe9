import { z } from 'zod';
import { api, type Route } from '../../http/route.ts';
import { CompetencyDefinition, loadCompetencyModel } from '../../scoring/competency-model.ts';
import { getPositionList } from './position-list.ts';
import { BankQuestion, Position, PositionSummary } from './schemas.ts';
import { getPosition, listBankQuestions } from './service.ts';

const PositionParams = z.object({ positionId: z.uuid() });

export const catalogRoutes: Route[] = [
  api.get(
    '/positions',
    {
      operationId: 'listPositions',
      summary: 'Lists every position. Answers 304 when If-None-Match holds the current ETag',
      access: 'authenticated',
      response: z.array(PositionSummary),
    },
    async ({ dependencies, request, response }) => {
      const { etag, items } = await getPositionList(dependencies);
      response.set({ ETag: etag, 'Cache-Control': 'private, no-cache' });
      // Express answers a fresh request with 304 and drops the body, so none is serialized.
      return request.fresh ? [] : items;
    },
  ),
  api.get(
    '/positions/:positionId',
    {
      operationId: 'getPosition',
      access: 'authenticated',
      params: PositionParams,
      response: Position,
    },
    ({ dependencies, params }) => getPosition(dependencies, params.positionId),
  ),
  api.get(
    '/positions/:positionId/questions',
    {
      operationId: 'listBankQuestions',
      access: 'companyMember',
      params: PositionParams,
      response: z.array(BankQuestion),
    },
    ({ dependencies, params }) => listBankQuestions(dependencies, params.positionId),
  ),
  api.get(
    '/competencies',
    {
      operationId: 'listCompetencies',
      access: 'authenticated',
      response: z.array(CompetencyDefinition),
    },
    () => loadCompetencyModel(),
  ),
];
