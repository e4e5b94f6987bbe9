import { z } from 'zod';

export const COMPETENCIES = [
  'communication',
  'teamwork',
  'leadership',
  'problem_solving',
  'planning',
  'adaptability',
  'customer_focus',
  'integrity',
  'learning',
  'results_orientation',
  'attention_to_detail',
  'professional_knowledge',
] as const;

export const Competency = z.enum(COMPETENCIES).meta({ id: 'Competency' });
export type Competency = z.infer<typeof Competency>;
