import { z } from 'zod';
import { Competency } from '../../../domain/competency.ts';
import { Industry } from '../../../domain/industry.ts';
import { LocalizedText } from '../../../domain/language.ts';
import { createTextSchema } from '../../../http/validation.ts';
import { Position, PositionReference } from '../../catalog/schemas.ts';
import { createLocalizedInput } from '../localized-input.ts';
import { SearchQuery } from '../search.ts';

export const MAX_CODE_LENGTH = 80;
export const MAX_POSITION_TITLE_LENGTH = 100;
export const MAX_QUESTION_LENGTH = 500;
export const MIN_COMPETENCY_COUNT = 5;
export const MAX_COMPETENCY_COUNT = 6;
export const CODE_PATTERN = /^[a-z0-9]+([-_][a-z0-9]+)*$/;

const CatalogStatus = z.enum(['active', 'retired']).default('active');

export const PositionQuery = SearchQuery.extend({
  status: CatalogStatus,
  industry: Industry.optional(),
});
export type PositionQuery = z.infer<typeof PositionQuery>;

export const OperatorPosition = z
  .object({ ...Position.shape, isRetired: z.boolean() })
  .meta({ id: 'OperatorPosition' });
export type OperatorPosition = z.infer<typeof OperatorPosition>;

export const PositionInput = z
  .object({
    title: createLocalizedInput(MAX_POSITION_TITLE_LENGTH),
    industry: Industry,
    aliases: z.array(createTextSchema(MAX_POSITION_TITLE_LENGTH)).max(30),
    competencies: z
      .array(Competency)
      .min(MIN_COMPETENCY_COUNT)
      .max(MAX_COMPETENCY_COUNT)
      .refine((values) => new Set(values).size === values.length, 'must not repeat'),
  })
  .meta({ id: 'OperatorPositionInput' });
export type PositionInput = z.infer<typeof PositionInput>;

export const NewPosition = PositionInput.extend({
  code: z.string().max(MAX_CODE_LENGTH).regex(CODE_PATTERN),
});
export type NewPosition = z.infer<typeof NewPosition>;

export const QuestionQuery = SearchQuery.extend({
  status: CatalogStatus,
  positionId: z.uuid().optional(),
  competency: Competency.optional(),
});
export type QuestionQuery = z.infer<typeof QuestionQuery>;

export const OperatorQuestion = z
  .object({
    id: z.uuid(),
    position: PositionReference,
    competency: Competency,
    text: LocalizedText,
    isRetired: z.boolean(),
    isEdited: z.boolean(),
  })
  .meta({ id: 'OperatorQuestion' });
export type OperatorQuestion = z.infer<typeof OperatorQuestion>;

export const QuestionInput = z
  .object({ competency: Competency, text: createLocalizedInput(MAX_QUESTION_LENGTH) })
  .meta({ id: 'OperatorQuestionInput' });
export type QuestionInput = z.infer<typeof QuestionInput>;

export const Retirement = z.object({ isRetired: z.boolean() });
