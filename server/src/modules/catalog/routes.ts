import { z } from 'zod';
import { api, type Route } from '../../http/route.ts';
import { CompetencyDefinition, loadCompetencyModel } from '../../scoring/competency-model.ts';
import { BankQuestion, Position, PositionSummary } from './schemas.ts';
import { getPosition, listBankQuestions, listPositions } from './service.ts';

const PositionParams = z.object({ positionId: z.uuid() });

export const catalogRoutes: Route[] = [
  api.get(
    '/positions',
    {
      operationId: 'listPositions',
      access: 'authenticated',
      topics: ['catalog'],
      response: z.array(PositionSummary),
    },
    ({ dependencies }) => listPositions(dependencies),
  ),
  api.get(
    '/positions/:positionId',
    {
      operationId: 'getPosition',
      access: 'authenticated',
      topics: ['catalog'],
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
      topics: ['catalog'],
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
