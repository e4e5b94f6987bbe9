const HAN_RUN = /[\u3400-\u9fff]+/g;
const HAN_RUN_OR_WORD = /[\u3400-\u9fff]+|[a-z0-9+#]+/g;
const COMBINING_MARK_OR_APOSTROPHE = /[\u0300-\u036f'’]/g;
const SPACE_BETWEEN_HAN = /([\u3400-\u9fff]) (?=[\u3400-\u9fff])/g;
const PLURAL_IES_ENDING = /([a-z]{3})ies\b/g;
const PLURAL_S_ENDING = /([a-z]{3}[a-rt-z])s\b/g;

// Seniority, contract type and job-advertisement words, which no catalog title is chosen by.
const ENGLISH_QUALIFIER =
  /\b(?:senior|sr|junior|jr|lead|principal|trainee|apprentice|graduate|intern|entry level|part time|full time|night shift|day shift|weekend|temporary|work from home|near me|remote|freelance|experienced|hiring|jobs?|vacancy|an?|the|of|for|in|and|i{1,3})\b/g;
const CHINESE_QUALIFIER =
  /招聘|急招|诚聘|高级|资深|初级|中级|实习生?|兼职|全职|夜班|长?白班|日结|应届生?|学徒|师傅|岗位|职位|人员/g;
// Job boards use these almost interchangeably after the same field of work.
const TRAILING_ROLE_NOUN =
  / (?:administrator|admin|advis[eo]r|agent|aide|analyst|assistant|associate|attendant|clerk|consultant|coordinator|director|engineer|executive|manager|officer|operative|operator|rep|representative|specialist|staff|supervisor|tech|technician|worker)s?$/;

/** Ignores case, width, accents and punctuation. `+` and `#` stay, for C++ and C#. */
export function normalizeSearchText(text: string): string {
  const plainText = text.normalize('NFKD').toLowerCase().replace(COMBINING_MARK_OR_APOSTROPHE, '');
  return (plainText.match(HAN_RUN_OR_WORD) ?? []).join(' ').replace(SPACE_BETWEEN_HAN, '$1');
}

/** Returns `query` itself if it holds nothing but qualifiers. */
export function removeQualifiers(query: string): string {
  const remainder = query.replace(ENGLISH_QUALIFIER, ' ').replace(CHINESE_QUALIFIER, ' ');
  return normalizeSearchText(remainder) || query;
}

/** Returns "tax" for "tax advisor", and `query` itself if it does not end with a role noun. */
export function removeRoleNoun(query: string): string {
  return query.replace(TRAILING_ROLE_NOUN, '');
}

export function removePluralEndings(query: string): string {
  return query.replace(PLURAL_IES_ENDING, '$1y').replace(PLURAL_S_ENDING, '$1');
}

export function isChinese(word: string): boolean {
  return word.search(HAN_RUN) !== -1;
}

/** Chinese has no spaces, so its terms are overlapping pairs of characters. */
export function splitIntoTerms(query: string): string[] {
  return query.split(' ').flatMap((word) => {
    if (!isChinese(word)) return removePluralEndings(word);
    const pairCount = Math.max(1, word.length - 1);
    return Array.from({ length: pairCount }, (_, index) => word.slice(index, index + 2));
  });
}

/** An English term must start a word, so that "rn" does not match "journalist". */
export function containsTerm(text: string, term: string): boolean {
  return isChinese(term) ? text.includes(term) : text.startsWith(term) || text.includes(` ${term}`);
}
