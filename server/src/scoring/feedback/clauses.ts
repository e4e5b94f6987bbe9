import type { Language } from '../../domain/language.ts';
import { getElement } from '../get-element.ts';
import type { Token, TokenSpan } from '../rubric/token.ts';

const MIN_CLAUSE_TOKENS = 5;
/** From this length on, a weak boundary also ends a clause. */
const LONG_CLAUSE_TOKENS = 11;
const MAX_CLAUSE_TOKENS = 26;
/** Punctuation within this many tokens is preferred to a boundary inferred from the words. */
const PUNCTUATION_LOOKAHEAD = 10;

// A full stop, a comma or a colon between digits is part of a number.
const PUNCTUATION = /[.,:](?!\d)|[;!?，。；：！？…—\n]/;
const SENTENCE_END = /\.(?!\d)|[;!?。；！？\n]/;
/** The tokenizers drop these connectives, so they are found between tokens. */
const DROPPED_CONNECTIVE = /然后|\bso\b/i;
const LEADING_CONNECTIVE = /^(?:and|but|so|then|但是?|所以)$/;

const BOUNDARY_WORDS = {
  en: {
    strong: /^(?:but|because|then|if|otherwise|i|we|he|they|and (?:i|we|he|they|it|then|now|if))\b/,
    weak: /^(?:and|or|which|when|while|before|after|until|since|it|there|you|last|now)\b/,
    cannotEndClause:
      /^(?:and|but|so|because|then|if|when|that|what|how|which|once|since|while|until|before|after|where|why|whether|first|now|the|an?|to|of|said|knew|thought|see)$/,
  },
  zh: {
    strong:
      /^(?:因为|所以|后来|最后|最终|但是?|如果|要是|结果|接着|现在|这样|另外|同时|去年|我们?|他们?) /,
    weak: /^(?:[就又还先再把让也才]|发现|而且|还有|免得|不然|当天|上次|上回|一开始)/,
    cannotEndClause:
      /^(?:因为|所以|后来|最后|但是?|如果|结果|当时|现在|我们?|他们?|觉得|发现|告诉|建议|[跟和给对向找问帮让请带教把是的在就先再又还也会说看])$/,
  },
};

/** Splits tokens into clauses, by punctuation and, where it is sparse, by connectives. */
export function splitClauses(tokens: Token[], transcript: string, language: Language): TokenSpan[] {
  const { strong, weak, cannotEndClause } = BOUNDARY_WORDS[language];
  const gaps = tokens.map((token, index) => transcript.slice(tokens[index - 1]?.end, token.start));

  const isBoundary = (index: number, clauseLength: number): boolean => {
    const gap = getElement(gaps, index);
    if (SENTENCE_END.test(gap)) return true;
    if (clauseLength < MIN_CLAUSE_TOKENS) return false;
    if (PUNCTUATION.test(gap)) return true;
    const nextGaps = gaps.slice(index, index + PUNCTUATION_LOOKAHEAD);
    if (nextGaps.some((nextGap) => PUNCTUATION.test(nextGap))) return false;
    if (cannotEndClause.test(getElement(tokens, index - 1).text)) return false;

    const nextWords = `${getElement(tokens, index).text} ${tokens[index + 1]?.text}`;
    if (DROPPED_CONNECTIVE.test(gap) || strong.test(nextWords)) return true;
    const followsCompletedVerb =
      getElement(tokens, index - 1).text === '了' && getElement(tokens, index).wordClass === 'verb';
    return clauseLength >= LONG_CLAUSE_TOKENS && (weak.test(nextWords) || followsCompletedVerb);
  };

  const clauses: TokenSpan[] = [];
  let firstIndex = 0;
  for (let index = 1; index <= tokens.length; index += 1) {
    if (index < tokens.length && !isBoundary(index, index - firstIndex)) continue;
    while (firstIndex < index - 1 && LEADING_CONNECTIVE.test(getElement(tokens, firstIndex).text)) {
      firstIndex += 1;
    }
    // A longer run is left out, because any cut would fall in the middle of a phrase.
    if (index - firstIndex <= MAX_CLAUSE_TOKENS) clauses.push({ firstIndex, lastIndex: index - 1 });
    firstIndex = index;
  }
  return clauses;
}

/** Returns the exact text of the transcript that `span` covers. */
export function getSpanText(span: TokenSpan, tokens: Token[], transcript: string): string {
  const { end } = getElement(tokens, span.lastIndex);
  const percentSignLength = /[%％]/.test(transcript.charAt(end)) ? 1 : 0;
  return transcript.slice(getElement(tokens, span.firstIndex).start, end + percentSignLength);
}
