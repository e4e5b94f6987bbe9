import { isContentToken, type Token } from './token.ts';

const REPEATED_RUN_LENGTH = 5;
const COPIED_RUN = { length: 6, minMatchCount: 5, minContentMatchCount: 2 };
/** In content words: about two sentences. */
const RESTATEMENT_WINDOW = 15;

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

/** Removes every run that is read back from the question, also with a word changed or moved. */
export function removeQuestionText(tokens: Token[], questionTokens: Token[]): Token[] {
  const isCopied = tokens.map(() => false);
  const questionStems = new Set(questionTokens.map((token) => token.stem));
  tokens.forEach((_, index) => {
    const run = tokens.slice(index, index + COPIED_RUN.length);
    const matches = run.filter((token) => questionStems.has(token.stem));
    if (
      matches.length >= COPIED_RUN.minMatchCount &&
      matches.filter(isContentToken).length >= COPIED_RUN.minContentMatchCount
    )
      isCopied.fill(true, index, index + run.length);
  });
  return tokens.filter((_, index) => !isCopied[index]);
}

/** Returns the share of content words that were also said just before, in any order. */
export function computeRestatedShare(tokens: Token[]): number {
  const stems = tokens.filter(isContentToken).map((token) => token.stem);
  const restatedStems = stems.filter((stem, index) =>
    stems.slice(Math.max(0, index - RESTATEMENT_WINDOW), index).includes(stem),
  );
  return restatedStems.length / Math.max(1, stems.length);
}
