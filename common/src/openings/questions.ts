import type { Competency, CustomQuestion } from '../api/generated';
import { general } from '../i18n/domains/general';

export const MAX_CUSTOM_QUESTION_COUNT = 50;
export const MAX_QUESTION_LENGTH = 500;
export const COMPETENCIES = Object.keys(general.en.labels.competency) as Competency[];

const getQuestionKey = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\p{Cf}\s]/gu, '')
    .toLowerCase();

/** Ignores case, spacing and invisible marks, as the server does. Returns -1 if no question matches. */
export function findQuestionIndex(questions: CustomQuestion[], text: string): number {
  const key = getQuestionKey(text);
  return questions.findIndex((question) => getQuestionKey(question.text) === key);
}
