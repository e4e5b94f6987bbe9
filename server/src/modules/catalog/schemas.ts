import { z } from 'zod';
import { Competency } from '../../domain/competency.ts';
import { Industry } from '../../domain/industry.ts';
import { LocalizedText } from '../../domain/language.ts';

export const PositionReference = z
  .object({ id: z.uuid(), title: LocalizedText })
  .meta({ id: 'PositionReference' });

export const PositionSummary = z
  .object({
    ...PositionReference.shape,
    industry: Industry,
    aliases: z.array(z.string()),
    questionCount: z.int(),
  })
  .meta({ id: 'PositionSummary' });
export type PositionSummary = z.infer<typeof PositionSummary>;

export const Position = z
  .object({ ...PositionSummary.shape, code: z.string(), competencies: z.array(Competency) })
  .meta({ id: 'Position' });

export const BankQuestion = z
  .object({ id: z.uuid(), competency: Competency, text: LocalizedText })
  .meta({ id: 'BankQuestion' });
