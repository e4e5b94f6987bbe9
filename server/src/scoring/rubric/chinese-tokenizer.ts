import { Jieba } from '@node-rs/jieba';
import { dict } from '@node-rs/jieba/dict.js';
import { getElement } from '../get-element.ts';
import { normalizeNames } from './chinese-names.ts';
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
  return { text: characters.join(''), offsets };
}

function removeMatches({ text, offsets }: NormalizedText, pattern: RegExp): NormalizedText {
  const maskedText = text.replace(pattern, (match) => '_'.repeat(match.length));
  return {
    text: maskedText.replaceAll('_', ''),
    offsets: offsets.filter((_, index) => maskedText[index] !== '_'),
  };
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
  const { text, offsets } = [INTERJECTION, FILLER_PHRASE, FILLER_PHRASE].reduce(
    removeMatches,
    normalizeText(transcript),
  );
  segmenter ??= Jieba.withDict(dict);

  const tokens: Token[] = [];
  let textIndex = 0;
  for (const { word, tag } of segmenter.tag(normalizeNames(text), true)) {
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
