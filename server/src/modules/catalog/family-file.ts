import { z } from 'zod';
import { Competency } from '../../domain/competency.ts';
import { Industry } from '../../domain/industry.ts';

const MIN_TOPICS_PER_POSITION = 10;
const MIN_FAMILY_QUESTIONS = 15;
const MIN_FAMILY_KEY_TERMS = 5;

const Code = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const EnglishText = z.string().regex(/^\P{Script=Han}+$/u, 'English text expected');
const ChineseText = z.string().regex(/\p{Script=Han}/u, 'Chinese text expected');
const Competencies = z.array(Competency).min(5).max(6);

const TextPair = z.tuple([EnglishText, ChineseText]).transform(([en, zh]) => ({ en, zh }));
const Topics = z.array(TextPair).min(1);

const PositionEntry = z
  .strictObject({
    code: Code,
    title: TextPair,
    aliases: z.array(z.string().min(1)).min(2),
    /** Replaces the family's competencies for this position. */
    competencies: Competencies.optional(),
    task: Topics,
    problem: Topics,
    tool: Topics,
  })
  .refine(
    ({ task, problem, tool }) =>
      task.length + problem.length + tool.length >= MIN_TOPICS_PER_POSITION,
    `task, problem and tool must hold at least ${MIN_TOPICS_PER_POSITION} topics together`,
  );

/** The contents of one file in catalog/families. */
export const FamilyFile = z.strictObject({
  family: Code,
  industry: Industry,
  competencies: Competencies,
  keyTerms: z.strictObject({
    en: z.array(z.string()).min(MIN_FAMILY_KEY_TERMS),
    zh: z.array(z.string()).min(MIN_FAMILY_KEY_TERMS),
  }),
  questions: z
    .array(z.strictObject({ competency: Competency, en: EnglishText, zh: ChineseText }))
    .min(MIN_FAMILY_QUESTIONS),
  positions: z.array(PositionEntry).min(1),
});
export type FamilyFile = z.infer<typeof FamilyFile>;
