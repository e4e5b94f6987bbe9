import { z } from 'zod';
import type { Language, LocalizedText } from '../../domain/language.ts';
import { readCatalogFile, TextPair } from '../catalog-file.ts';
import { PENALTY_NAMES } from '../rubric/penalties.ts';

const PraiseName = z.enum([
  'result',
  'competency',
  'reason',
  'figure',
  'ownAction',
  'condition',
  'situation',
  'practice',
  'relevance',
]);
export type PraiseName = z.infer<typeof PraiseName>;

const GapName = z.enum([
  ...PENALTY_NAMES,
  'situation',
  'result',
  'reason',
  'followThrough',
  'groupAction',
  'ownAction',
  'figure',
  'competency',
]);
export type GapName = z.infer<typeof GapName>;

const OutlineStepName = z.enum([
  'experienceOpening',
  'premiseOpening',
  'questionOpening',
  'experienceActions',
  'reasoningActions',
  'keyTerms',
  'experienceClosing',
  'reasoningClosing',
]);

const FeedbackFile = z.strictObject({
  praise: z.record(PraiseName, TextPair),
  gaps: z.record(GapName, z.strictObject({ comment: TextPair, advice: TextPair })),
  outline: z.record(OutlineStepName, TextPair),
  adviceWithoutGaps: TextPair,
});

let messages: z.infer<typeof FeedbackFile> | undefined;

export function loadMessages(): z.infer<typeof FeedbackFile> {
  return (messages ??= FeedbackFile.parse(readCatalogFile('scoring/feedback.yaml')));
}

export function formatMessage(
  message: LocalizedText,
  language: Language,
  values: Record<string, string> = {},
): string {
  return message[language].replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = values[name];
    if (value === undefined) throw new Error(`no value for placeholder {${name}}`);
    return value;
  });
}

const TERM_LIST_FORMAT = new Intl.ListFormat('en-GB');

export function formatTerms(terms: string[], language: Language): string {
  const quotedTerms = terms.map((term) => `“${term}”`);
  return language === 'zh' ? quotedTerms.join('') : TERM_LIST_FORMAT.format(quotedTerms);
}
