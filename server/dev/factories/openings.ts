import { getOnlyRow } from '../../src/db/rows.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { Competency } from '../../src/domain/competency.ts';
import { createInviteCode } from '../../src/modules/openings/invite-code.ts';
import { customQuestions, openings, type OpeningRow } from '../../src/modules/openings/tables.ts';
import { getPositionId } from './interviews.ts';

export type OpeningOptions = Partial<OpeningRow> & {
  positionCode?: string;
  customQuestions?: { text: string; competency: Competency }[];
};

export async function insertOpening(
  { db, clock }: Dependencies,
  companyId: string,
  { positionCode, customQuestions: questions = [], ...options }: OpeningOptions = {},
): Promise<OpeningRow> {
  const opening = getOnlyRow(
    await db
      .insert(openings)
      .values({
        companyId,
        positionId: getPositionId(positionCode),
        title: 'Backend Developer',
        cityCode: 'shanghai',
        language: 'en',
        questionCount: 3,
        inviteCode: createInviteCode(),
        createdAt: clock.now(),
        ...options,
      })
      .returning(),
  );
  for (const [index, question] of questions.entries()) {
    await db.insert(customQuestions).values({ ...question, index, openingId: opening.id });
  }
  return opening;
}
