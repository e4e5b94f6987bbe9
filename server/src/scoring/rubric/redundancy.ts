import type { Token } from './token.ts';

const REPEATED_RUN_LENGTH = 5;
const COPIED_RUN_LENGTH = 6;

function listNgrams(tokens: Token[], length: number): string[] {
  const words = tokens.map((token) => token.text);
  const count = Math.max(0, words.length - length + 1);
  return Array.from({ length: count }, (_, index) => words.slice(index, index + length).join(' '));
}

/** Removes every run of words that the answer has already said. */
export function removeRepetition(tokens: Token[]): Token[] {
  const isRepeated = tokens.map(() => false);
  const seenNgrams = new Set<string>();
  listNgrams(tokens, REPEATED_RUN_LENGTH).forEach((ngram, index) => {
    if (seenNgrams.has(ngram)) isRepeated.fill(true, index, index + REPEATED_RUN_LENGTH);
    seenNgrams.add(ngram);
  });
  return tokens.filter((_, index) => !isRepeated[index]);
}

/** Removes every run of words that is read back from the question. */
export function removeQuestionText(tokens: Token[], questionTokens: Token[]): Token[] {
  const isCopied = tokens.map(() => false);
  const questionNgrams = new Set(listNgrams(questionTokens, COPIED_RUN_LENGTH));
  listNgrams(tokens, COPIED_RUN_LENGTH).forEach((ngram, index) => {
    if (questionNgrams.has(ngram)) isCopied.fill(true, index, index + COPIED_RUN_LENGTH);
  });
  return tokens.filter((_, index) => !isCopied[index]);
}
