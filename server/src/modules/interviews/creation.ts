import { and, desc, eq, exists, gte, inArray, isNull, sql } from 'drizzle-orm';
import { DAY_MS, getStartOfShanghaiDay } from '../../clock.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Competency } from '../../domain/competency.ts';
import { ConflictError, NotFoundError, RateLimitError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { lockUser } from '../accounts/service.ts';
import { getPosition, listBankQuestions } from '../catalog/service.ts';
import { drawQuestions } from './question-selection.ts';
import type { PracticeRequest } from './schemas.ts';
import { getExpiryTime } from './state.ts';
import { answers, interviews } from './tables.ts';

const MAX_INTERVIEWS_PER_DAY = 30;
const NO_REPEAT_INTERVIEW_COUNT = 3;

interface NewInterview extends PracticeRequest {
  candidateId: string;
  openingId?: string;
  customQuestions?: { text: string; competency: Competency }[];
}

type QuestionCopy = Pick<
  typeof answers.$inferInsert,
  'questionId' | 'question' | 'competency' | 'keyTerms'
>;

async function assertBelowDailyLimit(
  { db, clock }: Dependencies,
  candidateId: string,
): Promise<void> {
  const now = clock.now();
  const dayStart = getStartOfShanghaiDay(now);
  const startedCount = await db.$count(
    interviews,
    and(eq(interviews.candidateId, candidateId), gte(interviews.startedAt, dayStart)),
  );
  if (startedCount < MAX_INTERVIEWS_PER_DAY) return;
  const remainingMs = dayStart.getTime() + DAY_MS - now.getTime();
  throw new RateLimitError('daily_interview_limit', Math.ceil(remainingMs / 1000));
}

async function listRecentQuestionIds(
  { db }: Dependencies,
  { candidateId, positionId }: NewInterview,
): Promise<string[][]> {
  const questionIdsQuery = db
    .select({ questionId: answers.questionId })
    .from(answers)
    .where(eq(answers.interviewId, interviews.id));
  const rows = await db
    .select({ questionIds: sql<string[]>`array${questionIdsQuery}` })
    .from(interviews)
    .where(
      and(
        eq(interviews.candidateId, candidateId),
        eq(interviews.positionId, positionId),
        exists(questionIdsQuery),
      ),
    )
    .orderBy(desc(interviews.startedAt))
    .limit(NO_REPEAT_INTERVIEW_COUNT);
  return rows.map(({ questionIds }) => questionIds);
}

async function selectQuestions(
  dependencies: Dependencies,
  request: NewInterview,
): Promise<QuestionCopy[]> {
  const { language, questionCount, focusCompetency } = request;
  const position = await getPosition(dependencies, request.positionId);
  if (position.isRetired && !request.openingId) throw new NotFoundError('position');

  const customQuestions = (request.customQuestions ?? []).slice(0, questionCount);
  // An employer can pick a custom question from the bank, in either language.
  const customTexts = new Set(customQuestions.map(({ text }) => text));
  const bank = await listBankQuestions(dependencies, position.id);
  const drawnQuestions = drawQuestions({
    bank: bank.filter(({ text }) => !customTexts.has(text.en) && !customTexts.has(text.zh)),
    count: questionCount - customQuestions.length,
    recentInterviews: await listRecentQuestionIds(dependencies, request),
    askedCompetencies: customQuestions.map(({ competency }) => competency),
    focusCompetency,
    random: Math.random,
  });
  if (customQuestions.length + drawnQuestions.length < questionCount) {
    throw new ConflictError(
      'question_bank_too_small',
      `position has ${bank.length} questions, fewer than questionCount ${questionCount}`,
    );
  }

  return [
    ...customQuestions.map(({ text, competency }) => ({
      questionId: null,
      question: text,
      competency,
      keyTerms: position.keyTerms[language],
    })),
    ...drawnQuestions.map(({ id, text, competency, keyTerms }) => ({
      questionId: id,
      question: text[language],
      competency,
      keyTerms: keyTerms[language],
    })),
  ];
}

/** Returns the new interview's id. The transaction must hold the candidate's row lock. */
export async function createInterview(
  transaction: Dependencies,
  request: NewInterview,
): Promise<string> {
  const { db, clock } = transaction;
  await assertBelowDailyLimit(transaction, request.candidateId);
  const questionCopies = await selectQuestions(transaction, request);

  const startedAt = clock.now();
  const { id: interviewId } = getOnlyRow(
    await db
      .insert(interviews)
      .values({ ...request, status: 'created', startedAt, expiresAt: getExpiryTime(startedAt) })
      .returning({ id: interviews.id }),
  );
  await db
    .insert(answers)
    .values(questionCopies.map((question, index) => ({ ...question, interviewId, index })));
  publishChange(transaction, { userId: request.candidateId }, 'interviews', interviewId);
  return interviewId;
}

/** Returns the id of an unfinished practice interview with the same options, or of a new one. */
export function startPracticeInterview(
  dependencies: Dependencies,
  candidateId: string,
  request: PracticeRequest,
): Promise<string> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockUser(transaction, candidateId);
    const [unfinished] = await transaction.db
      .select({ id: interviews.id })
      .from(interviews)
      .where(
        and(
          eq(interviews.candidateId, candidateId),
          eq(interviews.positionId, request.positionId),
          eq(interviews.language, request.language),
          eq(interviews.questionCount, request.questionCount),
          sql`${interviews.focusCompetency} is not distinct from ${request.focusCompetency ?? null}`,
          inArray(interviews.status, ['created', 'in_progress']),
          isNull(interviews.openingId),
          isNull(interviews.deletedAt),
        ),
      );
    return unfinished?.id ?? createInterview(transaction, { ...request, candidateId });
  });
}
