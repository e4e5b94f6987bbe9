import { eq, sql } from 'drizzle-orm';
import { prepareOnce } from '../db/prepare.ts';
import { runInTransaction } from '../db/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { computeAssessment } from '../modules/interviews/assessment.ts';
import { isReadyToAssess, lockAnswer } from '../modules/interviews/state.ts';
import { answers, interviews, type AnswerRow } from '../modules/interviews/tables.ts';
import { updateAnswer } from '../modules/interviews/uploads.ts';
import { advanceInterview } from './interview-progress.ts';

const getAnswerQuery = prepareOnce((db) =>
  db
    .select({ answer: answers, language: interviews.language })
    .from(answers)
    .innerJoin(interviews, eq(interviews.id, answers.interviewId))
    .where(eq(answers.id, sql.placeholder('answerId')))
    .prepare('find_answer_to_assess'),
);

/** False once the answer is assessed, or its interview is deleted. */
function needsAssessment(answer: AnswerRow): boolean {
  return isReadyToAssess(answer) && answer.assessedAt === null;
}

async function saveOutcome(
  transaction: Dependencies,
  answerId: string,
  outcome: Partial<AnswerRow>,
): Promise<void> {
  const { interview, answer } = await lockAnswer(transaction, answerId);
  if (!needsAssessment(answer)) return;
  await updateAnswer(transaction, answer, outcome);
  await advanceInterview(transaction, interview);
}

export async function assessAnswer(
  dependencies: Dependencies,
  { answerId }: { answerId: string },
): Promise<void> {
  const [row] = await getAnswerQuery(dependencies.db).execute({ answerId });
  if (!row || !needsAssessment(row.answer)) return;

  // A language model can take many seconds, so no lock is held while it runs.
  const assessment = await computeAssessment(dependencies, row.answer, row.language);
  const outcome = { ...assessment, assessedAt: dependencies.clock.now(), hasScoringFailed: false };
  await runInTransaction(dependencies, (transaction) =>
    saveOutcome(transaction, answerId, outcome),
  );
}

export function recordScoringFailure(
  transaction: Dependencies,
  { answerId }: { answerId: string },
): Promise<void> {
  return saveOutcome(transaction, answerId, { hasScoringFailed: true });
}
