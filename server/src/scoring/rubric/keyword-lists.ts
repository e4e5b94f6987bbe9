import type { Language } from '../../domain/language.ts';
import { getElement } from '../get-element.ts';
import { isContentToken, type Token } from './token.ts';

const MIN_LIST_LENGTH = { en: 5, zh: 6 };
/** Words that join the items of a list without relating them. */
const CONNECTIVE =
  /^(?:and|or|plus|also|first|then|next|finally|because|[和与及再还也]|以及|还有|当然|因为|首先|其次|接着|最后)$/;
/** A frame is a short clause pattern, such as "I checked the …", that is refilled with terms. */
const FRAME_LENGTHS = [2, 3, 4, 5];
const MIN_FRAME_COUNT = 4;

function isListItem(token: Token, language: Language): boolean {
  // In Chinese, one-character words do the grammatical work that function words do in English,
  // and the segmenter joins some of them to a neighbour.
  if (language === 'zh' && (token.text.length === 1 || /[不没是了我]/.test(token.text)))
    return false;
  return isContentToken(token);
}

/** Finds long runs of content words that have no grammar between them. */
function findBareLists(tokens: Token[], language: Language): Token[] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (isListItem(token, language)) getElement(runs, -1).push(token);
    else runs.push([]);
  }
  return runs.filter((run) => run.length >= MIN_LIST_LENGTH[language]).flat();
}

/** The segmenter tags some longer Chinese terms as function words, hence the length check. */
function isFrameWord({ text, wordClass }: Token): boolean {
  return wordClass === 'function' && !/^\p{sc=Han}{2}/u.test(text);
}

/** Finds a run, of at least half the answer, that repeats one frame of `frameLength` slots. */
function findFramedList(tokens: Token[], frameLength: number): Token[] {
  // A slot is a word of the frame, or the adjacent terms that fill it, whose text does not matter.
  const slots = tokens
    .map((token, tokenIndex) => ({ text: isFrameWord(token) ? token.text : '', tokenIndex }))
    .filter((slot, index, all) => slot.text !== '' || all[index - 1]?.text !== '');

  let firstIndex = 0;
  for (let index = frameLength; index <= slots.length; index += 1) {
    if (slots[index]?.text === getElement(slots, index - frameLength).text) continue;
    const run = tokens.slice(getElement(slots, firstIndex).tokenIndex, slots[index]?.tokenIndex);
    if (index - firstIndex >= MIN_FRAME_COUNT * frameLength && run.length >= tokens.length / 2)
      return run;
    firstIndex = index - frameLength + 1;
  }
  return [];
}

/** Returns the tokens that are items of a list and not parts of a statement. */
export function findListedTokens(tokens: Token[], language: Language): Set<Token> {
  const words = tokens.filter((token) => !CONNECTIVE.test(token.text));
  return new Set([
    ...findBareLists(words, language),
    ...FRAME_LENGTHS.flatMap((frameLength) => findFramedList(words, frameLength)),
  ]);
}
