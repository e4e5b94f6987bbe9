import type { LessonBlock } from './schemas.ts';

const BLOCK_TYPE_BY_PREFIX = new Map<string, LessonBlock['type']>([
  ['# ', 'heading'],
  ['- ', 'bullet'],
  ['> ', 'script'],
  ['! ', 'exercise'],
  ['~ ', 'note'],
]);
const PREFIX_LENGTH = 2;

const WORDS_PER_SECOND = 3;
const CHINESE_CHARACTERS_PER_SECOND = 5;

/** Each non-empty line is one block. A line without a known prefix is a paragraph. */
export function parseLessonText(body: string): LessonBlock[] {
  return body
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line) => {
      const type = BLOCK_TYPE_BY_PREFIX.get(line.slice(0, PREFIX_LENGTH));
      return type
        ? { type, text: line.slice(PREFIX_LENGTH).trim() }
        : { type: 'paragraph', text: line };
    });
}

export function estimateReadingSeconds(text: string): number {
  const characterCount = text.match(/\p{Script=Han}/gu)?.length ?? 0;
  const wordCount = text.match(/[a-z0-9][a-z0-9'’]*/gi)?.length ?? 0;
  return Math.ceil(wordCount / WORDS_PER_SECOND + characterCount / CHINESE_CHARACTERS_PER_SECOND);
}
