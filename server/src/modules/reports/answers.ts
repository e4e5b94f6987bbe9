import { sql } from 'drizzle-orm';
import { createBatchLoader } from '../../db/batch-loader.ts';
import { prepareOnce } from '../../db/prepare.ts';
import type { Dependencies } from '../../dependencies.ts';
import { answers, type AnswerRow } from '../interviews/tables.ts';

const getAnswersLoader = prepareOnce((db) => {
  const query = db
    .select()
    .from(answers)
    .where(sql`${answers.interviewId} = any(${sql.placeholder('interviewIds')})`)
    .orderBy(answers.index)
    .prepare('list_answers_of_interviews');
  return createBatchLoader(async (interviewIds: readonly string[]) => {
    const rows = await query.execute({ interviewIds });
    return interviewIds.map((id) => rows.filter(({ interviewId }) => interviewId === id));
  });
});

/** Like `listAnswers`, but concurrent calls share one query. */
export function loadAnswers({ db }: Dependencies, interviewId: string): Promise<AnswerRow[]> {
  return getAnswersLoader(db).load(interviewId);
}
