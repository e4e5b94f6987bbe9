/** A run of Chinese characters, or a word in another script, with the suffix of C++ or C#. */
const TOKEN_PATTERN = /\p{Script=Han}+|(?:(?!\p{Script=Han})[\p{L}\p{N}])+[+#]*/gu;
const CHINESE_PATTERN = /^\p{Script=Han}/u;

function splitTokens(text: string): string[] {
  return text.normalize('NFKC').toLowerCase().match(TOKEN_PATTERN) ?? [];
}

/** Gives nurse, nurses and nursing one stem. It keeps at least 3 letters, so that AWS is intact. */
function stemWord(word: string): string {
  return word.replace(/(?<=[a-z]{3})(ings?|es|e|(?<!s)s)$/, '');
}

function listCharacterPairs(characters: string[]): string[] {
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

/** Chinese has no spaces, so each character and each overlapping pair is a term. */
export function extractDocumentTerms(text: string): string[] {
  return splitTokens(text).flatMap((token) => {
    if (!CHINESE_PATTERN.test(token)) return stemWord(token);
    const characters = [...token];
    return [...characters, ...listCharacterPairs(characters)];
  });
}

/**
 * A document matches if it has every returned term. Chinese is covered with as few pairs as
 * possible, so that 后端工程师 also finds 后端开发工程师.
 */
export function extractQueryTerms(keyword: string): string[] {
  return splitTokens(keyword).flatMap((token) => {
    if (!CHINESE_PATTERN.test(token)) return stemWord(token);
    const pairs = listCharacterPairs([...token]);
    if (pairs.length === 0) return token;
    return pairs.filter((_pair, index) => index % 2 === 0 || index === pairs.length - 1);
  });
}
