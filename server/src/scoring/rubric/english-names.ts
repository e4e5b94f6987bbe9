export const CANONICAL_NAME = 'john';

/** Names that the tagger takes for an adverb or a verb because of their ending. */
const MISTAGGED_NAME =
  /^(?:emily|kelly|sally|molly|holly|billy|lily|polly|kimberly|beverly|shelly|carly|m[ou]hamm?ed|ahmed|jared|fred|ted|syed|saeed|khaled|waleed|javed|ming|jing|ling|irving)$/;

/** A title before a name. The tokenizer has already turned "mrs" and "ms" into "mr". */
const TITLE = /^(?:mr|mx|dr|prof)$/;
/** Whatever word follows one of these is a name. */
const NAME_INTRODUCER =
  /(?:my name is|\b(?:mr|mx|dr|prof)|(?:an?|one|my) (?:colleague|coworker|customer|client|patient|student|man) (?:called|named))$/;

/** Names that are also ordinary words. They are names only where a person is expected. */
const AMBIGUOUS_NAME =
  /^(?:will|bill|mark|grace|hope|rose|pat|sue|rob|faith|joy|dawn|may|april|june|jack|frank|chase|drew|grant|nick|ray|chuck|summer|autumn|hunter|mason|carter|cooper|victor|miles|penny|amber|ruby|crystal|daisy|ivy|olive|ginger|sky|river|cliff|dean|earl|art|max|rich|don|buddy|paris|jordan|charity|patience|destiny|harmony|melody|blessing|precious|sunny|king)$/;
const PERSON_INTRODUCER =
  /\b(?:i am|ask|asked|tell|told|helped|showed|thanked|called|rang|phoned|named|with|colleague|manager|supervisor)$/;
const PERSON_VERB =
  /^(?:said|told|asked|noticed|agreed|suggested|wanted|thought|refused|helped|spotted|thanked|complained)$/;
const NON_NAME_PREDECESSOR = /^(?:i|we|you|he|they|it|that|the|an?|my|his|their|our|in|last)$/;

/** Replaces the names that would be analysed differently from any other name, and drops titles. */
export function normalizeNames<Word extends { text: string }>(words: Word[]): Word[] {
  const texts = words.map(({ text }) => text);
  const isIntroduced = (text: string, index: number) => {
    if (TITLE.test(text)) return false;
    const precedingText = texts.slice(Math.max(0, index - 3), index).join(' ');
    const isPersonExpected = () =>
      PERSON_INTRODUCER.test(precedingText) || PERSON_VERB.test(texts[index + 1] ?? '');
    return NAME_INTRODUCER.test(precedingText) || (AMBIGUOUS_NAME.test(text) && isPersonExpected());
  };
  const introducedNames = new Set(texts.filter(isIntroduced));

  return words
    .map((word, index) => {
      const isName =
        MISTAGGED_NAME.test(word.text) ||
        (introducedNames.has(word.text) && !NON_NAME_PREDECESSOR.test(texts[index - 1] ?? ''));
      return isName ? { ...word, text: CANONICAL_NAME } : word;
    })
    .filter(({ text }) => !TITLE.test(text));
}
