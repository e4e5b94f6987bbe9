import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import type { Competency } from '../src/domain/competency.ts';
import type { Language, LocalizedText } from '../src/domain/language.ts';
import { readCatalogSource } from '../src/modules/catalog/source.ts';

/** `brief` can be spoken in about 6 s. */
export type SampleQuality = 'weak' | 'brief' | 'fair' | 'strong';

type Story = Record<'situation' | 'action' | 'followUp' | 'result', LocalizedText>;

interface SampleAnswers {
  topicOpenings: LocalizedText[];
  generalOpenings: LocalizedText[];
  times: LocalizedText[];
  vagueEndings: LocalizedText[];
  weakOpenings: LocalizedText[];
  stories: Record<Competency, Story>;
}

const SAMPLES = parse(
  readFileSync(new URL('sample-answers.yaml', import.meta.url), 'utf8'),
) as SampleAnswers;
const PATTERNS = Object.values(readCatalogSource([]).patterns).flat();

/** Returns the topic of a question that was composed from one of the catalog's patterns. */
function findTopic(question: string, language: Language): string | undefined {
  for (const pattern of PATTERNS) {
    const [prefix = '', suffix = ''] = pattern[language].split('{topic}');
    if (question.startsWith(prefix) && question.endsWith(suffix)) {
      return question.slice(prefix.length, question.length - suffix.length);
    }
  }
  return undefined;
}

/** A sample answer about the question's competency and topic. A question always gets the same one. */
export function composeSampleTranscript(
  { question, competency }: { question: string; competency: Competency },
  language: Language,
  quality: SampleQuality,
): string {
  const seed = hash('sha1', question, 'buffer');
  const selectText = (texts: LocalizedText[], seedIndex: number) =>
    texts[seed.readUInt8(seedIndex) % texts.length]?.[language] ?? '';

  const topic = findTopic(question, language);
  const opening = selectText(topic ? SAMPLES.topicOpenings : SAMPLES.generalOpenings, 0);
  const { situation, action, followUp, result } = SAMPLES.stories[competency];
  const story = [opening, situation[language], action[language]];
  const sentences = {
    weak: [
      selectText(SAMPLES.weakOpenings, 1),
      action[language],
      selectText(SAMPLES.vagueEndings, 2),
    ],
    brief: [action[language], result[language]],
    fair: [...story, selectText(SAMPLES.vagueEndings, 2)],
    strong: [...story, followUp[language], result[language]],
  }[quality];

  return sentences
    .join(language === 'en' ? ' ' : '')
    .replace('{time}', selectText(SAMPLES.times, 3))
    .replace('{topic}', () => topic ?? '');
}
