import type { Language } from '../../domain/language.ts';
import { getElement } from '../get-element.ts';
import { isContentToken, type Token } from './token.ts';

const MIN_LIST_LENGTH = { en: 5, zh: 6 };
const CONJUNCTIONS = new Set(['and', 'or', 'plus', '和', '与', '及', '以及', '还有']);

function isListItem(token: Token, language: Language): boolean {
  // In Chinese, one-character words do the grammatical work that function words do in English,
  // and the segmenter joins some of them to a neighbour.
  if (language === 'zh' && (token.text.length === 1 || /[不没是了我]/.test(token.text)))
    return false;
  return isContentToken(token);
}

/** Returns the tokens in long runs of content words that have no grammar between them. */
export function findListedTokens(tokens: Token[], language: Language): Set<Token> {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (CONJUNCTIONS.has(token.text)) continue;
    if (isListItem(token, language)) getElement(runs, -1).push(token);
    else runs.push([]);
  }
  return new Set(runs.filter((run) => run.length >= MIN_LIST_LENGTH[language]).flat());
}
