import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError } from '../../http/errors.ts';
import type { CustomQuestion } from './schemas.ts';
import { customQuestions } from './tables.ts';

/** Two questions with one key are duplicates: case, spacing and character width are ignored. */
export function getQuestionKey(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\p{Cf}\s]/gu, '')
    .toLowerCase();
}

function assertDistinctQuestions(questions: CustomQuestion[]): void {
  const keys = questions.map(({ text }) => getQuestionKey(text));
  for (const [index, key] of keys.entries()) {
    const details = { questionNumber: index + 1 };
    if (key === '') {
      throw new BadRequestError('empty_question', `customQuestions.${index} is empty`, details);
    }
    if (keys.indexOf(key) < index) {
      const message = `customQuestions.${index} repeats customQuestions.${keys.indexOf(key)}`;
      throw new BadRequestError('duplicate_question', message, details);
    }
  }
}

export async function replaceCustomQuestions(
  { db }: Dependencies,
  openingId: string,
  questions: CustomQuestion[],
): Promise<void> {
  assertDistinctQuestions(questions);
  await db.delete(customQuestions).where(eq(customQuestions.openingId, openingId));
  if (questions.length === 0) return;
  await db
    .insert(customQuestions)
    .values(questions.map((question, index) => ({ ...question, openingId, index })));
}

export function listCustomQuestions(
  { db }: Dependencies,
  openingId: string,
): Promise<CustomQuestion[]> {
  return db
    .select({ text: customQuestions.text, competency: customQuestions.competency })
    .from(customQuestions)
    .where(eq(customQuestions.openingId, openingId))
    .orderBy(customQuestions.index);
}
