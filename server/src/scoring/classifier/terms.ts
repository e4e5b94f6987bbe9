import { z } from 'zod';
import type { Signals } from '../rubric/signals.ts';
import { isContentToken, type Token } from '../rubric/token.ts';

export const TermKind = z.enum(['word', 'wordPair', 'pattern', 'character']);
export type TermKind = z.infer<typeof TermKind>;

export type Terms = Record<TermKind, Set<string>>;

/** Stands for any word of the question or its job, so that "flour" is off topic except to a baker. */
const EXPECTED_WORD = '<expected>';

/** Extends each run with the item that follows it. `runs[i]` starts at `items[i]`. */
function extendRuns(runs: string[], items: string[], runLength: number): string[] {
  return items.slice(runLength).map((item, index) => `${runs[index]} ${item}`);
}

/** Lists the distinct terms of a text that the classifier looks up. */
export function extractTerms({ tokens, expectedTokens }: Signals): Terms {
  const getWord = (token: Token) => {
    if (expectedTokens.has(token)) return EXPECTED_WORD;
    return token.wordClass === 'number' ? '<number>' : token.stem;
  };
  const isOwnContent = (token: Token) => isContentToken(token) && !expectedTokens.has(token);

  const words = tokens.map(getWord);
  // A pattern keeps the grammar and drops the subject, as in "i <verb> the".
  const slots = tokens.map((token) =>
    isOwnContent(token) ? `<${token.wordClass}>` : getWord(token),
  );
  const slotPairs = extendRuns(slots, slots, 1);
  return {
    word: new Set(words),
    wordPair: new Set(extendRuns(words, words, 1)),
    pattern: new Set([...slotPairs, ...extendRuns(slotPairs, slots, 2)]),
    // A rare Chinese word shares its characters with common words on the same subject.
    character: new Set(
      tokens.filter(isOwnContent).flatMap(({ text }) => text.match(/\p{sc=Han}/gu) ?? []),
    ),
  };
}
