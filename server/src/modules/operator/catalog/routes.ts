import { z } from 'zod';
import { createPageSchema } from '../../../http/pagination.ts';
import { api, type Route } from '../../../http/route.ts';
import { getPosition } from '../../catalog/service.ts';
import { createPosition, searchPositions, updatePosition } from './positions.ts';
import { createQuestion, editQuestion, searchQuestions, setQuestionRetired } from './questions.ts';
import {
  NewPosition,
  OperatorPosition,
  OperatorQuestion,
  PositionInput,
  PositionQuery,
  QuestionInput,
  QuestionQuery,
  Retirement,
} from './schemas.ts';

const PositionParams = z.object({ positionId: z.uuid() });
const QuestionParams = z.object({ questionId: z.uuid() });

export const bankRoutes: Route[] = [
  api.get(
    '/operator/positions',
    {
      operationId: 'listOperatorPositions',
      access: 'operator',
      topics: ['operations'],
      query: PositionQuery,
      response: createPageSchema(OperatorPosition),
    },
    ({ dependencies, query }) => searchPositions(dependencies, query),
  ),
  api.post(
    '/operator/positions',
    {
      operationId: 'createOperatorPosition',
      access: 'operator',
      body: NewPosition,
      response: OperatorPosition,
    },
    ({ dependencies, user, body }) => createPosition(dependencies, user.id, body),
  ),
  api.get(
    '/operator/positions/:positionId',
    {
      operationId: 'getOperatorPosition',
      access: 'operator',
      topics: ['operations'],
      params: PositionParams,
      response: OperatorPosition,
    },
    ({ dependencies, params }) => getPosition(dependencies, params.positionId),
  ),
  api.put(
    '/operator/positions/:positionId',
    {
      operationId: 'editOperatorPosition',
      access: 'operator',
      params: PositionParams,
      body: PositionInput,
    },
    ({ dependencies, user, params, body }) =>
      updatePosition(dependencies, user.id, params.positionId, body),
  ),
  api.put(
    '/operator/positions/:positionId/retirement',
    {
      operationId: 'setPositionRetired',
      access: 'operator',
      params: PositionParams,
      body: Retirement,
    },
    ({ dependencies, user, params, body }) =>
      updatePosition(dependencies, user.id, params.positionId, body),
  ),
  api.get(
    '/operator/questions',
    {
      operationId: 'listOperatorQuestions',
      access: 'operator',
      topics: ['operations'],
      query: QuestionQuery,
      response: createPageSchema(OperatorQuestion),
    },
    ({ dependencies, query }) => searchQuestions(dependencies, query),
  ),
  api.post(
    '/operator/positions/:positionId/questions',
    {
      operationId: 'createOperatorQuestion',
      access: 'operator',
      params: PositionParams,
      body: QuestionInput,
      response: OperatorQuestion,
    },
    ({ dependencies, user, params, body }) =>
      createQuestion(dependencies, user.id, params.positionId, body),
  ),
  api.put(
    '/operator/questions/:questionId',
    {
      operationId: 'editOperatorQuestion',
      access: 'operator',
      params: QuestionParams,
      body: QuestionInput,
    },
    ({ dependencies, user, params, body }) =>
      editQuestion(dependencies, user.id, params.questionId, body),
  ),
  api.put(
    '/operator/questions/:questionId/retirement',
    {
      operationId: 'setQuestionRetired',
      access: 'operator',
      params: QuestionParams,
      body: Retirement,
    },
    ({ dependencies, user, params, body }) =>
      setQuestionRetired(dependencies, user.id, params.questionId, body.isRetired),
  ),
];
