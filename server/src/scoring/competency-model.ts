import { z } from 'zod';
import { Competency } from '../domain/competency.ts';
import { Language, LocalizedText } from '../domain/language.ts';
import { readCatalogFile, TextPair } from './catalog-file.ts';
import { getElement } from './get-element.ts';

/** The lowest score of each level, from level 1 to level 5. */
export const LEVEL_MIN_SCORES = [0, 20, 40, 60, 80] as const;

export const CompetencyDefinition = z
  .object({
    competency: Competency,
    name: LocalizedText,
    definition: LocalizedText,
    levels: z.array(
      z
        .object({ level: z.int().min(1).max(5), minScore: z.int(), anchor: LocalizedText })
        .meta({ id: 'CompetencyLevel' }),
    ),
    advice: LocalizedText,
    /** This competency's line in the outline of a strong answer. */
    outlineStep: LocalizedText,
  })
  .meta({ id: 'CompetencyDefinition' });
export type CompetencyDefinition = z.infer<typeof CompetencyDefinition>;

const CompetencyEntry = z
  .strictObject({
    competency: Competency,
    name: TextPair,
    definition: TextPair,
    anchors: z.array(TextPair).length(LEVEL_MIN_SCORES.length),
    advice: TextPair,
    outlineStep: TextPair,
  })
  .transform(({ anchors, ...entry }) => ({
    ...entry,
    levels: anchors.map((anchor, index) => ({
      level: index + 1,
      minScore: getElement(LEVEL_MIN_SCORES, index),
      anchor,
    })),
  }));

const WordList = z.string().transform((words) => words.split(/\s+/));
const CompetencyTermsFile = z.record(Competency, z.record(Language, WordList));

let competencyModel: CompetencyDefinition[] | undefined;
let competencyTerms: z.infer<typeof CompetencyTermsFile> | undefined;

export function loadCompetencyModel(): CompetencyDefinition[] {
  competencyModel ??= z.array(CompetencyEntry).parse(readCatalogFile('competencies.yaml'));
  return competencyModel;
}

export function getCompetencyDefinition(competency: Competency): CompetencyDefinition {
  const definition = loadCompetencyModel().find((entry) => entry.competency === competency);
  if (!definition) throw new Error(`competencies.yaml has no entry for ${competency}`);
  return definition;
}

/** Returns the words that people use when they describe `competency` in action. */
export function getCompetencyTerms(competency: Competency, language: Language): string[] {
  competencyTerms ??= CompetencyTermsFile.parse(readCatalogFile('scoring/competency-terms.yaml'));
  return competencyTerms[competency][language];
}
