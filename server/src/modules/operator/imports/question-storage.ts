import { eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/rows.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { COMPETENCIES, type Competency } from '../../../domain/competency.ts';
import { recountQuestions } from '../../catalog/loader.ts';
import { positions } from '../../catalog/tables.ts';
import { buildPositionRow } from '../catalog/positions.ts';
import { buildKeyTerms } from '../catalog/questions.ts';
import {
  MAX_COMPETENCY_COUNT,
  MIN_COMPETENCY_COUNT,
  type NewPosition,
  type QuestionInput,
} from '../catalog/schemas.ts';

/** Extracting a batch's key terms blocks the event loop, so a batch is small. */
const QUESTIONS_PER_BATCH = 100;

const DEFAULT_COMPETENCIES: Competency[] = [
  'professional_knowledge',
  'communication',
  'problem_solving',
  'teamwork',
  'integrity',
];

export interface ImportedBank {
  code: string;
  /** Set if no position has `code` yet. */
  newPosition: Pick<NewPosition, 'title' | 'industry'> | undefined;
  questions: QuestionInput[];
}

/** The competencies that `questions` use most, filled up from the defaults if they are too few. */
export function selectCompetencies(questions: Pick<QuestionInput, 'competency'>[]): Competency[] {
  const countUses = (competency: Competency): number =>
    questions.filter((question) => question.competency === competency).length;
  const mostUsed = COMPETENCIES.map((competency) => ({ competency, count: countUses(competency) }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count)
    .slice(0, MAX_COMPETENCY_COUNT)
    .map(({ competency }) => competency);
  const filled = [...new Set([...mostUsed, ...DEFAULT_COMPETENCIES])];
  return filled.slice(0, Math.max(mostUsed.length, MIN_COMPETENCY_COUNT));
}

async function storeBank(
  { db }: Dependencies,
  { code, newPosition, questions }: ImportedBank,
): Promise<void> {
  if (newPosition) {
    const competencies = selectCompetencies(questions);
    const row = buildPositionRow({ ...newPosition, code, competencies, aliases: [] });
    await db.insert(positions).values(row).onConflictDoNothing();
  }
  const position = getOnlyRow(
    await db.select().from(positions).where(eq(positions.code, code)).for('no key update'),
  );

  for (let offset = 0; offset < questions.length; offset += QUESTIONS_PER_BATCH) {
    const rows = questions
      .slice(offset, offset + QUESTIONS_PER_BATCH)
      .map((question) => ({ ...question, keyTerms: buildKeyTerms(question, position.keyTerms) }));
    await db.execute(sql`
      insert into questions (position_id, source, is_edited, competency, text, key_terms)
      select ${position.id}, 'operator', true, *
      from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
        as row(competency text, text jsonb, "keyTerms" jsonb)`);
  }
  await recountQuestions(db, [position.id]);
}

export async function storeBanks(transaction: Dependencies, banks: ImportedBank[]): Promise<void> {
  for (const bank of banks) {
    if (bank.questions.length > 0) await storeBank(transaction, bank);
  }
}
