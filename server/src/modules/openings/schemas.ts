import { z } from 'zod';
import { City, CityCode } from '../../domain/city.ts';
import { Competency } from '../../domain/competency.ts';
import { Language } from '../../domain/language.ts';
import { CursorTime, PageQuery } from '../../http/pagination.ts';
import { createTextSchema } from '../../http/validation.ts';
import { Funnel } from '../analytics/schemas.ts';
import { PositionReference } from '../catalog/schemas.ts';

export const OpeningParams = z.object({ openingId: z.uuid() });

export const OpeningStatus = z.enum(['open', 'closed']).meta({ id: 'OpeningStatus' });
export type OpeningStatus = z.infer<typeof OpeningStatus>;

const CustomQuestion = z
  .object({ text: createTextSchema(500), competency: Competency })
  .meta({ id: 'CustomQuestion' });
export type CustomQuestion = z.infer<typeof CustomQuestion>;

export const OpeningUpdate = z
  .object({
    title: createTextSchema(100),
    cityCode: CityCode,
    description: z.string().trim().max(4000).default(''),
    language: Language,
    questionCount: z.int().min(3).max(15),
    deadline: CursorTime.nullable().default(null),
    /** In the order in which they are asked. */
    customQuestions: z.array(CustomQuestion).max(50).default([]),
  })
  .meta({ id: 'OpeningUpdate' });
export type OpeningUpdate = z.infer<typeof OpeningUpdate>;

export const OpeningRequest = z
  .object({
    /** A request that repeats an id updates the opening that the first one created. */
    id: z.uuid().optional(),
    positionId: z.uuid(),
    ...OpeningUpdate.shape,
  })
  .meta({ id: 'OpeningRequest' });
export type OpeningRequest = z.infer<typeof OpeningRequest>;

export const OpeningSummary = z
  .object({
    id: z.uuid(),
    position: PositionReference,
    title: z.string(),
    city: City,
    language: Language,
    questionCount: z.int(),
    inviteCode: z.string(),
    inviteUrl: z.string(),
    status: OpeningStatus,
    deadline: z.date().nullable(),
    /** False once the opening is closed or past its deadline. */
    isAccepting: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'OpeningSummary' });
export type OpeningSummary = z.infer<typeof OpeningSummary>;

export const OpeningQuery = PageQuery.extend({ status: OpeningStatus.optional() });
export type OpeningQuery = z.infer<typeof OpeningQuery>;

export const OpeningListItem = z
  .object({ ...OpeningSummary.shape, funnel: Funnel })
  .meta({ id: 'OpeningListItem' });
export type OpeningListItem = z.infer<typeof OpeningListItem>;

export const Opening = z
  .object({
    ...OpeningSummary.shape,
    description: z.string(),
    customQuestions: z.array(CustomQuestion),
  })
  .meta({ id: 'Opening' });
export type Opening = z.infer<typeof Opening>;
