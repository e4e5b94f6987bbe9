import { z } from 'zod';
import type { Language } from '../../domain/language.ts';
import { readCatalogFile } from '../catalog-file.ts';
import { tokenizeChinese } from './chinese-tokenizer.ts';
import { tokenizeEnglish } from './english-tokenizer.ts';
import { isContentToken, matchesVocabulary, type Token } from './token.ts';

const WordListName = z.enum([
  'generic',
  'abstract',
  'workplace',
  'auxiliaries',
  'stativeVerbs',
  'selfPronouns',
  'groupPronouns',
  'listenerPronouns',
  'otherPronouns',
  'objectMarkers',
]);

const CueName = z.enum([
  'situation',
  'sequence',
  'reason',
  'condition',
  'result',
  'outcome',
  'followThrough',
  'ownership',
  'directAction',
  'vague',
  'generalization',
  'complaint',
  'negativity',
  'personalVoice',
  'evasion',
  'template',
  'definition',
  'instruction',
  'scoringReference',
  'demand',
  'verdict',
]);
export type CueName = z.infer<typeof CueName>;

export const WORD_SEPARATORS = { en: ' ', zh: '' };

export function tokenize(text: string, language: Language): Token[] {
  return language === 'en' ? tokenizeEnglish(text) : tokenizeChinese(text);
}

/** Returns the keys under which a token matches one of `words`. */
export function createVocabulary(words: string[], language: Language): Set<string> {
  if (language === 'zh') return new Set(words);
  const stems = tokenizeEnglish(words.join(' ')).map((token) => token.stem);
  return new Set([...words, ...stems]);
}

function readLexicon(language: Language) {
  const boundary = language === 'en' ? '\\b' : '';
  const Vocabulary = z
    .string()
    .transform((words) => createVocabulary(words.split(/\s+/), language));
  const CuePattern = z
    .array(z.string())
    .transform((patterns) => new RegExp(`${boundary}(?:${patterns.join('|')})${boundary}`, 'g'));
  return z
    .strictObject({
      words: z.record(WordListName, Vocabulary),
      offTopicSubjects: z.record(z.string(), Vocabulary),
      cues: z.record(CueName, CuePattern),
    })
    .parse(readCatalogFile(`scoring/lexicon-${language}.yaml`));
}

export type Lexicon = ReturnType<typeof readLexicon>;

const lexicons: Partial<Record<Language, Lexicon>> = {};

export function loadLexicon(language: Language): Lexicon {
  return (lexicons[language] ??= readLexicon(language));
}

/** A concrete token is a content word that is not in the lexicon's generic list. */
export function isConcreteToken(token: Token, language: Language): boolean {
  const { generic } = loadLexicon(language).words;
  return isContentToken(token) && token.text.length > 1 && !matchesVocabulary(token, generic);
}
