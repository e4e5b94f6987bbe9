const MAX_SUBJECT_LENGTH = 120;

/** Returns the start of `question` on one line. It counts code points, so it splits no surrogate pair. */
export function deriveSubject(question: string): string {
  const characters = [...question.trim().replace(/\s+/g, ' ')];
  if (characters.length <= MAX_SUBJECT_LENGTH) return characters.join('');
  return `${characters
    .slice(0, MAX_SUBJECT_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}
