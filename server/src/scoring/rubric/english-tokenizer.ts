import model from 'wink-eng-lite-web-model';
import winkNLP, { type ItsFunction, type WinkMethods } from 'wink-nlp';
import { normalizeNames } from './english-names.ts';
import type { Token, WordClass } from './token.ts';

type Word = Pick<Token, 'text' | 'start' | 'end'>;

const NUMBER = /\d{1,20}(?:[.,:]\d{1,20}){1,5}/;
// "re-check", "re check" and "recheck" are one word.
const PREFIX = /(?:(?:self|non|pre|re|co|de|anti|x|e)[- ])?/;
// The length bound keeps the tagger's cost linear on text with no spaces.
const LETTERS = /[\p{L}\p{N}]{1,30}/u;
const CONTRACTION = /(?:['’ ](?:s|t|d|m|ll|ve)\b|(?:['’]|(?<=we|you|they) )re\b)?/;
const WORD = new RegExp(
  `${NUMBER.source}|${PREFIX.source}${LETTERS.source}${CONTRACTION.source}`,
  'giu',
);

const FILLER_WORD =
  /^(?:u+[mh]+|e+r+m*|a+h+|o+h+|h+m+|m{2,}|eh|like|well|right|okay|ok|yeah|just|really|actually|basically|literally|honestly|obviously|anyway|kinda|sorta)$/;
const FILLER_PHRASES = new Set(['you know', 'i mean', 'sort of', 'kind of', 'you see']);
/** "so" is a filler unless the words after it state a purpose. */
const PURPOSE_CLAUSE =
  /^(?:that|nobody|nothing|no one|(?:i|we|you|he|they|it) (?:can|could|know|(?:do|does|did|will|would) not))\b/;

// A word has lost its apostrophe by this point, so that "I'd" and "Id" give the same tokens.
const REPLACEMENTS: [RegExp, string][] = [
  [/^(i|we|you|he|she|they)d$/, '$1 would'],
  [/^(i|you|they)ll$/, '$1 will'],
  [/^(i|we|you|they)ve$/, '$1 have'],
  [/^(you|they)re$/, '$1 are'],
  [/^(it|he|she|that|there|what)s$/, '$1 is'],
  [/^im$/, 'i am'],
  [/^(?:cant|cannot)$/, 'can not'],
  [/^wont$/, 'will not'],
  [/^(do|does|did|is|are|was|were|has|have|had|could|would|should)nt$/, '$1 not'],
  [/^gonna$/, 'going to'],
  [/^on(call|site|time)$/, 'on $1'],
  [/^she\b/, 'he'],
  [/^s?hell$/, 'shell'],
  [/^(?:him|hers?)$/, 'his'],
  [/^herself$/, 'himself'],
  [/^(?:wom[ae]n|men|lady|gentleman|guy|girl|boy)$/, 'man'],
  [/^(?:wife|husband|mother|father|m[ou]m|dad|daughter|son|sister|brother)s?$/, 'cousin'],
  [/^(?:grand(?:m[ao]|pa|d?ad|mother|father|son|daughter)|aunt|uncle|niece|nephew)s?$/, 'cousin'],
  [/^(?:girl|boy)friend$/, 'cousin'],
  [/^waitress$/, 'waiter'],
  [/^(?:mrs|ms)$/, 'mr'],
  [
    /^(organ|priorit|apolog|summar|real|recogn|minim|optim|steril|stabil|anal)([iy])s(?=e|ing|at)/,
    '$1$2z',
  ],
];
const REPLACED_WORD = new RegExp(REPLACEMENTS.map(([pattern]) => pattern.source).join('|'));
/** In these word pairs, "id", "ill" and "shed" are not contractions. */
const NON_CONTRACTION = /^(?:the|an?|his|their|my|patient|photo|very|fell) (?:id|ill|shed)$/;

const WORD_CLASSES: Record<string, WordClass> = {
  NOUN: 'noun',
  PROPN: 'noun',
  X: 'noun',
  VERB: 'verb',
  ADJ: 'modifier',
  NUM: 'number',
};

// One instance serves the process: the language model throws after about 20 loads.
let tagger: WinkMethods | undefined;

function expandWord(text: string, previousText: string | undefined): string[] {
  if (!REPLACED_WORD.test(text) || NON_CONTRACTION.test(`${previousText} ${text}`)) return [text];
  return REPLACEMENTS.reduce((word, [pattern, value]) => word.replace(pattern, value), text).split(
    ' ',
  );
}

function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const match of text.matchAll(WORD)) {
    const normalizedText = match[0]
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]/gu, '');
    if (normalizedText === '' || FILLER_WORD.test(normalizedText)) continue;

    const previousText = words.at(-1)?.text;
    if (FILLER_PHRASES.has(`${previousText} ${normalizedText}`)) {
      words.pop();
      continue;
    }
    for (const part of expandWord(normalizedText, previousText)) {
      words.push({ text: part, start: match.index, end: match.index + match[0].length });
    }
  }
  return words;
}

function isFillerSo(words: Word[], index: number): boolean {
  if (words[index]?.text !== 'so') return false;
  const nextWords = words.slice(index + 1, index + 4).map((word) => word.text);
  return !PURPOSE_CLAUSE.test(nextWords.join(' '));
}

export function tokenizeEnglish(text: string): Token[] {
  const words = normalizeNames(splitWords(text).filter((_, index, all) => !isFillerSo(all, index)));
  const nlp = (tagger ??= winkNLP(model, ['pos']));
  const taggedTokens = nlp.readDoc(words.map((word) => word.text).join(' ')).tokens();
  const tags = taggedTokens.out(nlp.its.pos);
  // The declared types of `its.stem` and `its.lemma` do not match the parameter of `out`.
  const stems = taggedTokens.out(nlp.its.stem as ItsFunction<string>);
  const lemmas = taggedTokens.out(nlp.its.lemma as ItsFunction<string>);
  const precedingSpaces = taggedTokens.out(nlp.its.precedingSpaces);

  // The tagger splits some words, such as "10am". A word takes the tag of its first part.
  const firstPartIndexes = [...tags.keys()].filter(
    (index) => index === 0 || precedingSpaces[index],
  );
  return words.map((word, wordIndex) => {
    const partIndex = firstPartIndexes[wordIndex] ?? -1;
    const wordClass = /^\d/.test(word.text) ? 'number' : WORD_CLASSES[tags[partIndex] ?? ''];
    const stem = stems[partIndex] ?? word.text;
    return {
      ...word,
      stem,
      matchKeys: [stem, lemmas[partIndex] ?? word.text],
      wordClass: wordClass ?? 'function',
    };
  });
}
