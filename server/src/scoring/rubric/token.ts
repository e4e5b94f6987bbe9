export type WordClass = 'noun' | 'verb' | 'modifier' | 'number' | 'function';

/** A word of the transcript. Tokens carry no case, punctuation, filler words or gender. */
export interface Token {
  text: string;
  /** The Porter stem of an English word; a Chinese word as it is. */
  stem: string;
  /** Two tokens mean the same if they share a key: the stem, the lemma or a pair of Han characters. */
  matchKeys: string[];
  wordClass: WordClass;
  /** Offsets in the transcript; `end` is exclusive. */
  start: number;
  end: number;
}

/** A range of token indexes; `lastIndex` is inclusive. */
export interface TokenSpan {
  firstIndex: number;
  lastIndex: number;
}

export function isContentToken({ wordClass }: Token): boolean {
  return wordClass !== 'function' && wordClass !== 'number';
}

export function matchesVocabulary(token: Token, vocabulary: ReadonlySet<string>): boolean {
  return token.matchKeys.some((key) => vocabulary.has(key));
}
