import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { getRowOrNotFound } from '../../http/errors.ts';
import type { PositionSummary } from './schemas.ts';
import { positions, questions } from './tables.ts';

export type PositionRow = typeof positions.$inferSelect;
export type QuestionRow = typeof questions.$inferSelect;

export function listPositions({ db }: Dependencies): Promise<PositionSummary[]> {
  const { id, title, industry, aliases, questionCount } = positions;
  return db
    .select({ id, title, industry, aliases, questionCount })
    .from(positions)
    .where(eq(positions.isRetired, false))
    .orderBy(positions.code);
}

/** Also returns a retired position, which openings and reports can still name. */
export async function getPosition({ db }: Dependencies, positionId: string): Promise<PositionRow> {
  const rows = await db.select().from(positions).where(eq(positions.id, positionId));
  return getRowOrNotFound(rows, 'position');
}

export function listBankQuestions(
  { db }: Dependencies,
  positionId: string,
): Promise<QuestionRow[]> {
  return db
    .select()
    .from(questions)
    .where(and(eq(questions.positionId, positionId), eq(questions.isRetired, false)))
    .orderBy(questions.id);
}
