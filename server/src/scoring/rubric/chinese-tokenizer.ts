import { Jieba } from '@node-rs/jieba';
import { dict } from '@node-rs/jieba/dict.js';
import { getElement } from '../get-element.ts';
import { CANONICAL_NAME, createNamePattern } from './chinese-names.ts';
import type { Token, WordClass } from './token.ts';

/** `offsets[i]` is the transcript offset of `text[i]`. */
interface NormalizedText {
  text: string;
  offsets: number[];
}

const INTERJECTION =
  /[对是]吧|[嗯呃啊哦噢唉哎呀吧呢嘛哈啦]|(?<![金余总差份名配限税全超定数面巨大足售业前])额(?![度外定头])/g;
const FILLER_PHRASE = /就是说(?![明服])|怎么说|你知道吗?|就是|那个|这个|然后|其实|的话/g;
const GENDER_REPLACEMENTS: Record<string, string> = {
  她: '他',
  女: '男',
  姐: '哥',
  妹: '弟',
  妈: '爸',
  母: '父',
};
/** Applied after GENDER_REPLACEMENTS. Each replacement is as long as the word that it replaces. */
const GENDERED_WORDS: [RegExp, string][] = [
  [/男儿|闺男/g, '儿子'],
  [/男士/g, '先生'],
  [/老婆|妻子|丈夫|媳妇/g, '老公'],
  [/奶奶|外婆|外公|姥姥|姥爷/g, '爷爷'],
  [/叔叔/g, '阿姨'],
];

let segmenter: Jieba | undefined;

function normalizeText(transcript: string): NormalizedText {
  const characters: string[] = [];
  const offsets: number[] = [];
  // A space is kept only between two Latin words.
  for (const match of transcript.matchAll(/[\p{L}\p{N}]|(?<=[a-z]) (?=[a-z])/giu)) {
    const character = match[0].normalize('NFKC').toLowerCase();
    if (character.length !== 1 || match[0].length !== 1) continue;
    characters.push(GENDER_REPLACEMENTS[character] ?? character);
    offsets.push(match.index);
  }
  const text = GENDERED_WORDS.reduce(
    (result, [pattern, word]) => result.replace(pattern, word),
    characters.join(''),
  );
  return { text, offsets };
}

function removeMatches({ text, offsets }: NormalizedText, pattern: RegExp): NormalizedText {
  const maskedText = text.replace(pattern, (match) => '_'.repeat(match.length));
  return {
    text: maskedText.replaceAll('_', ''),
    offsets: offsets.filter((_, index) => maskedText[index] !== '_'),
  };
}

/** Gives every name the same two characters, which keep the offsets of its first and its last. */
function normalizeNames({ text, offsets }: NormalizedText): NormalizedText {
  const pattern = createNamePattern(text);
  if (!pattern) return { text, offsets };
  const [first, last] = CANONICAL_NAME;
  const paddedText = text.replace(
    pattern,
    (name) => `${first}${'_'.repeat(name.length - 2)}${last}`,
  );
  return removeMatches({ text: paddedText, offsets }, /_/g);
}

/** Maps a tag of jieba's ICTCLAS tag set to a word class. */
function getWordClass(word: string, tag: string): WordClass {
  if (tag === 'm' || tag === 'mq' || /^\d/.test(word)) return 'number';
  if (tag.startsWith('v')) return 'verb';
  if (/^(?:n|s$|j|eng|x)/.test(tag)) return 'noun';
  if (/^(?:a|b|z$|i|l)/.test(tag)) return 'modifier';
  return 'function';
}

/** Returns the word and, for a longer Han word, each of its character pairs. */
function getMatchKeys(word: string): string[] {
  if (word.length <= 2 || !/^\p{sc=Han}+$/u.test(word)) return [word];
  const pairs = Array.from({ length: word.length - 1 }, (_, index) => word.slice(index, index + 2));
  return [word, ...pairs];
}

export function tokenizeChinese(transcript: string): Token[] {
  // Removing one filler phrase can join the halves of another, hence the second pass.
  const { text, offsets } = normalizeNames(
    [INTERJECTION, FILLER_PHRASE, FILLER_PHRASE].reduce(removeMatches, normalizeText(transcript)),
  );
  segmenter ??= Jieba.withDict(dict);

  const tokens: Token[] = [];
  let textIndex = 0;
  for (const { word, tag } of segmenter.tag(text, true)) {
    // The segmenter often joins the pronoun to an unknown word, as in 我先查.
    const parts = word.split(/(?<=^我)(?!们|国|方)|(?=我$)/);
    for (const part of parts) {
      if (part !== ' ') {
        tokens.push({
          text: part,
          stem: part,
          matchKeys: getMatchKeys(part),
          wordClass: part === '我' ? 'function' : getWordClass(part, tag),
          start: getElement(offsets, textIndex),
          end: getElement(offsets, textIndex + part.length - 1) + 1,
        });
      }
      textIndex += part.length;
    }
  }
  return tokens;
}
