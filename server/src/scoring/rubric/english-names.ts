export const CANONICAL_NAME = 'john';

/** Names that the tagger takes for an adverb or a verb because of their ending. */
const MISTAGGED_NAME =
  /^(?:emily|kelly|sally|molly|holly|billy|lily|polly|kimberly|beverly|shelly|carly|m[ou]hamm?ed|ahmed|jared|fred|ted|syed|saeed|khaled|waleed|javed|ming|jing|ling|irving)$/;

/** Names that are also ordinary words. They are names only where the transcript uses them so. */
const AMBIGUOUS_NAME =
  /^(?:will|bill|mark|grace|hope|rose|pat|sue|rob|faith|joy|dawn|may|april|june|jack|frank|chase|drew|grant|nick|ray|chuck|summer|autumn)$/;
const NAME_INTRODUCER =
  /(?:name is|i am|asked|told|helped|showed|thanked|called|named|with|mr|dr|colleague)$/;
const NON_NAME_PREDECESSOR = /^(?:i|we|you|he|they|it|that|the|an?|my|his|their|our|in|last)$/;

/** Replaces the names that would be analysed differently from any other name. */
export function normalizeNames<Word extends { text: string }>(words: Word[]): Word[] {
  const isIntroduced = (index: number) =>
    NAME_INTRODUCER.test(`${words[index - 2]?.text} ${words[index - 1]?.text}`);
  const introducedNames = new Set(
    words
      .filter(({ text }, index) => AMBIGUOUS_NAME.test(text) && isIntroduced(index))
      .map(({ text }) => text),
  );

  return words.map((word, index) => {
    const isName =
      MISTAGGED_NAME.test(word.text) ||
      (introducedNames.has(word.text) && !NON_NAME_PREDECESSOR.test(words[index - 1]?.text ?? ''));
    return isName ? { ...word, text: CANONICAL_NAME } : word;
  });
}
