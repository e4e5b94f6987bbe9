import type { Competency } from '../../domain/competency.ts';
import type { Industry } from '../../domain/industry.ts';
import type { LocalizedText } from '../../domain/language.ts';
import { shuffleByHash } from '../../domain/shuffle-by-hash.ts';
import type { FamilyFile } from './family-file.ts';
import { extractTerms, mergeTerms, selectKeyTerms } from './key-terms.ts';
import { TOPIC_KINDS, type CatalogSource } from './source.ts';
import { derivePositionId, deriveStableId } from './stable-id.ts';
import type { KeyTerms, QuestionSource } from './tables.ts';

const PATTERNS_PER_TOPIC = 7;
const BEHAVIOURAL_QUESTIONS_PER_COMPETENCY = 3;
const HAN_LATIN_BOUNDARY =
  /(?<=\p{Script=Han})(?=[A-Za-z0-9])|(?<=[A-Za-z0-9+#%])(?=\p{Script=Han})/gu;

export interface ComposedQuestion {
  id: string;
  competency: Competency;
  text: LocalizedText;
  keyTerms: KeyTerms;
  source: QuestionSource;
  topicIndex: number | null;
}

export interface ComposedPosition {
  id: string;
  code: string;
  industry: Industry;
  title: LocalizedText;
  aliases: string[];
  competencies: Competency[];
  keyTerms: KeyTerms;
  questions: ComposedQuestion[];
}

type PositionEntry = FamilyFile['positions'][number];
type QuestionDraft = Omit<ComposedQuestion, 'id'>;

/** A deterministic shuffle, so that each position draws on other patterns. */
function shuffleBySeed<Item extends { en: string }>(items: Item[], seed: string): Item[] {
  return shuffleByHash(items, ({ en }) => seed + en);
}

function fillPattern(pattern: LocalizedText, topic: LocalizedText): LocalizedText {
  return {
    en: pattern.en.replace('{topic}', () => topic.en),
    zh: pattern.zh.replace('{topic}', () => topic.zh),
  };
}

/** Inserts a space between Han and Latin characters, as the app's Chinese interface text does. */
function insertScriptSpaces({ en, zh }: LocalizedText): LocalizedText {
  return { en, zh: zh.replace(HAN_LATIN_BOUNDARY, ' ') };
}

function composeTopicQuestions(
  source: CatalogSource,
  family: FamilyFile,
  position: PositionEntry,
  competencies: Competency[],
): QuestionDraft[] {
  const drafts: QuestionDraft[] = [];
  let topicIndex = 0;
  for (const kind of TOPIC_KINDS) {
    const patterns = shuffleBySeed(
      source.patterns[kind].filter(({ competency }) => competencies.includes(competency)),
      position.code,
    );
    for (const topic of position[kind]) {
      const topicTerms = extractTerms(topic);
      // Rotating the list makes the topics of one kind use every pattern before one repeats.
      const topicPatterns = patterns.splice(0, PATTERNS_PER_TOPIC);
      patterns.push(...topicPatterns);
      for (const pattern of topicPatterns) {
        drafts.push({
          competency: pattern.competency,
          text: fillPattern(pattern, topic),
          keyTerms: selectKeyTerms(pattern.competency, topicTerms, family.keyTerms),
          source: 'topic',
          topicIndex,
        });
      }
      topicIndex += 1;
    }
  }
  return drafts;
}

function composePosition(
  source: CatalogSource,
  family: FamilyFile,
  position: PositionEntry,
): ComposedPosition {
  const { code, title, aliases, competencies = family.competencies } = position;
  const familyQuestions = family.questions.map(({ competency, en, zh }): QuestionDraft => {
    const keyTerms = selectKeyTerms(competency, family.keyTerms);
    return { competency, text: { en, zh }, keyTerms, source: 'family', topicIndex: null };
  });
  const leadingFamilyTerms = {
    en: family.keyTerms.en.slice(0, 4),
    zh: family.keyTerms.zh.slice(0, 4),
  };
  const behaviouralQuestions = competencies.flatMap((competency) =>
    shuffleBySeed(source.behaviouralQuestions[competency], code)
      .slice(0, BEHAVIOURAL_QUESTIONS_PER_COMPETENCY)
      .map((text): QuestionDraft => {
        const keyTerms = selectKeyTerms(competency, leadingFamilyTerms);
        return { competency, text, keyTerms, source: 'behavioural', topicIndex: null };
      }),
  );
  const drafts = [
    ...composeTopicQuestions(source, family, position, competencies),
    ...familyQuestions,
    ...behaviouralQuestions,
  ];
  const topics = TOPIC_KINDS.flatMap((kind) => position[kind]);
  return {
    id: derivePositionId(code),
    code,
    industry: family.industry,
    title,
    aliases,
    competencies,
    keyTerms: mergeTerms([family.keyTerms, ...topics.map(extractTerms)]),
    questions: drafts.map((draft) => ({
      id: deriveStableId(`question ${code} ${draft.text.en}`),
      ...draft,
      text: insertScriptSpaces(draft.text),
    })),
  };
}

export function* composePositions(source: CatalogSource): Generator<ComposedPosition> {
  for (const family of source.families) {
    for (const position of family.positions) yield composePosition(source, family, position);
  }
}
