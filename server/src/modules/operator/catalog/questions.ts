import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import { getOnlyRow } from '../../../db/rows.ts';
import { runInTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { Competency } from '../../../domain/competency.ts';
import { ConflictError, getRowOrNotFound } from '../../../http/errors.ts';
import { buildPage, decodeCursor, type Page } from '../../../http/pagination.ts';
import { extractTerms, selectKeyTerms } from '../../catalog/key-terms.ts';
import { recountQuestions } from '../../catalog/loader.ts';
import { buildSearchKeysCondition } from '../../catalog/question-search.ts';
import type { PositionRow, QuestionRow } from '../../catalog/service.ts';
import { positions, questions, type KeyTerms } from '../../catalog/tables.ts';
import { getQuestionKey } from '../../openings/custom-questions.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { buildWordCondition, joinLanguages } from '../search.ts';
import { lockPosition } from './positions.ts';
import type { OperatorQuestion, QuestionInput, QuestionQuery } from './schemas.ts';

const QuestionCursor = z.tuple([z.uuid(), Competency, z.uuid()]);

export async function searchQuestions(
  { db }: Dependencies,
  { search, status, positionId, competency, cursor, limit }: QuestionQuery,
): Promise<Page<OperatorQuestion>> {
  const sortColumns = [questions.positionId, questions.competency, questions.id];
  const after = cursor === undefined ? undefined : decodeCursor(QuestionCursor, cursor);
  const rows = await db
    .select({
      ...getTableColumns(questions),
      position: { id: positions.id, title: positions.title },
    })
    .from(questions)
    .innerJoin(positions, eq(positions.id, questions.positionId))
    .where(
      and(
        eq(questions.isRetired, status === 'retired'),
        positionId === undefined ? undefined : eq(questions.positionId, positionId),
        competency && eq(questions.competency, competency),
        buildWordCondition(search, joinLanguages(questions.text)),
        search && positionId === undefined ? buildSearchKeysCondition(search) : undefined,
        after && sql`${sortColumns} > ${after}`,
      ),
    )
    .orderBy(...sortColumns)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.positionId, row.competency, row.id]);
}

/** Two questions are duplicates if their English is equal, ignoring case and spacing. */
export function getDuplicateKey({ text }: Pick<QuestionInput, 'text'>): string {
  return getQuestionKey(text.en);
}

/** Includes the retired questions, which an operator restores instead of adding them again. */
export async function loadDuplicateKeys(
  { db }: Dependencies,
  positionId: string,
): Promise<Set<string>> {
  const rows = await db
    .select({ text: questions.text })
    .from(questions)
    .where(eq(questions.positionId, positionId));
  return new Set(rows.map(getDuplicateKey));
}

export function buildKeyTerms(question: QuestionInput, positionTerms: KeyTerms): KeyTerms {
  return selectKeyTerms(question.competency, extractTerms(question.text), positionTerms);
}

async function assertNotDuplicate(
  transaction: Dependencies,
  positionId: string,
  input: QuestionInput,
): Promise<void> {
  const keys = await loadDuplicateKeys(transaction, positionId);
  if (keys.has(getDuplicateKey(input))) {
    throw new ConflictError('bank_question_exists', `position ${positionId} has this text.en`);
  }
}

export function createQuestion(
  dependencies: Dependencies,
  operatorId: string,
  positionId: string,
  input: QuestionInput,
): Promise<OperatorQuestion> {
  return runInTransaction(dependencies, async (transaction) => {
    const position = await lockPosition(transaction, positionId);
    await assertNotDuplicate(transaction, positionId, input);
    const keyTerms = buildKeyTerms(input, position.keyTerms);
    const question = getOnlyRow(
      await transaction.db
        .insert(questions)
        .values({ ...input, positionId, keyTerms, source: 'operator', isEdited: true })
        .returning(),
    );
    await recountQuestions(transaction.db, [positionId]);
    await recordAuditEntry(transaction, operatorId, {
      action: 'question_created',
      subjectId: question.id,
      subject: input.text,
    });
    return { ...question, position };
  });
}

/** Locks the position before the question, in the order that every other writer uses. */
async function lockQuestion(
  transaction: Dependencies,
  questionId: string,
): Promise<{ question: QuestionRow; position: PositionRow }> {
  const selectQuestion = () =>
    transaction.db.select().from(questions).where(eq(questions.id, questionId));
  const { positionId } = getRowOrNotFound(await selectQuestion(), 'question');
  const position = await lockPosition(transaction, positionId);
  return { question: getOnlyRow(await selectQuestion()), position };
}

export function editQuestion(
  dependencies: Dependencies,
  operatorId: string,
  questionId: string,
  input: QuestionInput,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { question, position } = await lockQuestion(transaction, questionId);
    if (getDuplicateKey(input) !== getDuplicateKey(question)) {
      await assertNotDuplicate(transaction, position.id, input);
    }
    await transaction.db
      .update(questions)
      .set({ ...input, keyTerms: buildKeyTerms(input, position.keyTerms), isEdited: true })
      .where(eq(questions.id, questionId));
    await recordAuditEntry(transaction, operatorId, {
      action: 'question_edited',
      subjectId: questionId,
      subject: input.text,
    });
  });
}

export function setQuestionRetired(
  dependencies: Dependencies,
  operatorId: string,
  questionId: string,
  isRetired: boolean,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { question, position } = await lockQuestion(transaction, questionId);
    if (question.isRetired === isRetired) return;
    await transaction.db
      .update(questions)
      .set({ isRetired, isEdited: true })
      .where(eq(questions.id, questionId));
    await recountQuestions(transaction.db, [position.id]);
    await recordAuditEntry(transaction, operatorId, {
      action: isRetired ? 'question_retired' : 'question_restored',
      subjectId: questionId,
      subject: question.text,
    });
  });
}
