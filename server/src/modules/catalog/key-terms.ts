import type { Competency } from '../../domain/competency.ts';
import type { Language, LocalizedText } from '../../domain/language.ts';
import { getCompetencyTerms } from '../../scoring/competency-model.ts';
import type { KeyTerms } from './tables.ts';

const TERMS_PER_QUESTION = 12;
const MIN_COMPETENCY_TERMS = 2;

const ENGLISH_FUNCTION_WORDS = new Set(
  `about across after against and are before being between but during for from has have her his
  into its not off one onto out over own same several than that the their them they through too
  two under was when where while who whose will with within without`.split(/\s+/),
);

const chineseSegmenter = new Intl.Segmenter('zh', { granularity: 'word' });

/** Returns the content words of a topic or question. */
export function extractTerms(text: LocalizedText): KeyTerms {
  const englishWords = text.en.toLowerCase().match(/[a-z][a-z0-9]{2,}/g) ?? [];
  const chineseWords = Array.from(chineseSegmenter.segment(text.zh), ({ segment }) => segment);
  return {
    en: englishWords.filter((word) => !ENGLISH_FUNCTION_WORDS.has(word)),
    zh: chineseWords.filter((word) => word.length > 1),
  };
}

/** Takes terms from `sources` in order, and fills the rest from the competency's vocabulary. */
export function selectKeyTerms(competency: Competency, ...sources: KeyTerms[]): KeyTerms {
  function selectForLanguage(language: Language): string[] {
    const sourceTerms = [...new Set(sources.flatMap((source) => source[language]))];
    const terms = new Set([
      ...sourceTerms.slice(0, TERMS_PER_QUESTION - MIN_COMPETENCY_TERMS),
      ...getCompetencyTerms(competency, language).slice(0, TERMS_PER_QUESTION),
    ]);
    return [...terms].slice(0, TERMS_PER_QUESTION);
  }
  return { en: selectForLanguage('en'), zh: selectForLanguage('zh') };
}

export function mergeTerms(sources: KeyTerms[]): KeyTerms {
  return {
    en: [...new Set(sources.flatMap((source) => source.en))],
    zh: [...new Set(sources.flatMap((source) => source.zh))],
  };
}
