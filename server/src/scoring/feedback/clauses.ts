import type { Language } from '../../domain/language.ts';
import type { Token, TokenSpan } from '../rubric/token.ts';

const MIN_CLAUSE_TOKENS = 5;
const MAX_CLAUSE_TOKENS = 22;

// A full stop or a comma between digits is part of a number.
const PUNCTUATION = /[.,:](?!\d)|[;!?，。；：！？…—\n]/;
const SENTENCE_END = /\.(?!\d)|[;!?。；！？\n]/;

/** Tested on "previous current next" to decide whether the current word starts a clause. */
const CLAUSE_START = {
  en: /^(?!(?:and|but|so|because|then|if|when|that|what|how|which|once|until|before|after|where|why|first|now) )\S+ (?:(?:but|so|because|then|if|which|otherwise|i|we|he|they) |and (?:i|we|he|they|it|then|the|that|now|if|since|\w+ed)$|(?:last (?:year|month|week))$)/,
  zh: /^(?!(?:因为|所以|后来|最后|但是?|如果|结果|当时|[跟和给对向找问帮让请带教把是]) )\S+ (?:因为|所以|后来|最后|最终|但是?|如果|要是|结果|接着|之后|现在|这样|另外|同时|发现|再|去年|我|我们|他) /,
};
const LEADING_CONNECTIVE = /^(?:and|but|so|then|但是?|所以)$/;

function getGapBefore(tokens: Token[], index: number, transcript: string): string {
  return transcript.slice(tokens[index - 1]!.end, tokens[index]!.start);
}

/** Splits tokens into quotable clauses, by punctuation and, where it is sparse, by connectives. */
export function splitClauses(tokens: Token[], transcript: string, language: Language): TokenSpan[] {
  const hasPunctuationBefore = (index: number) =>
    index >= tokens.length || PUNCTUATION.test(getGapBefore(tokens, index, transcript));

  const isBoundary = (firstIndex: number, index: number): boolean => {
    const gap = getGapBefore(tokens, index, transcript);
    const length = index - firstIndex;
    if (SENTENCE_END.test(gap) || length >= MAX_CLAUSE_TOKENS) return true;
    if (length < MIN_CLAUSE_TOKENS) return false;
    if (PUNCTUATION.test(gap)) return true;

    const reachesPunctuation = Array.from({ length: MAX_CLAUSE_TOKENS - length }).some(
      (_, offset) => hasPunctuationBefore(index + offset + 1),
    );
    if (reachesPunctuation) return false;
    const context = [index - 1, index, index + 1].map((i) => tokens[i]?.text).join(' ');
    return /然后|\bso\b/i.test(gap) || CLAUSE_START[language].test(context);
  };

  const clauses: TokenSpan[] = [];
  let firstIndex = 0;
  for (let index = 1; index <= tokens.length; index += 1) {
    if (index < tokens.length && !isBoundary(firstIndex, index)) continue;
    while (firstIndex < index - 1 && LEADING_CONNECTIVE.test(tokens[firstIndex]!.text)) {
      firstIndex += 1;
    }
    clauses.push({ firstIndex, lastIndex: index - 1 });
    firstIndex = index;
  }
  return clauses;
}

/** Returns the exact text of the transcript that `span` covers. */
export function getSpanText(span: TokenSpan, tokens: Token[], transcript: string): string {
  const { end } = tokens[span.lastIndex]!;
  const percentSignLength = /[%％]/.test(transcript.charAt(end)) ? 1 : 0;
  return transcript.slice(tokens[span.firstIndex]!.start, end + percentSignLength);
}
