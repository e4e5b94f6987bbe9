import { eq } from 'drizzle-orm';
import { runInTransaction } from '../db/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Language } from '../domain/language.ts';
import { ConflictError } from '../http/errors.ts';
import type { User } from '../modules/accounts/schemas.ts';
import { lockUser } from '../modules/accounts/service.ts';
import {
  createApplication,
  findCandidateApplication,
  updateApplication,
} from '../modules/applications/progress.ts';
import { createInterview } from '../modules/interviews/creation.ts';
import { getOpeningByInviteCode, isAcceptingCandidates } from '../modules/openings/invite-code.ts';
import { customQuestions } from '../modules/openings/tables.ts';

/** Returns the id of the candidate's one interview for the opening. */
export async function startOpeningInterview(
  dependencies: Dependencies,
  candidate: User,
  inviteCode: string,
  language?: Language,
): Promise<string> {
  const opening = await getOpeningByInviteCode(dependencies, inviteCode, candidate.id);
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    await lockUser(transaction, candidate.id);
    const existing = await findCandidateApplication(transaction, opening.id, candidate);
    if (existing?.progress === 'withdrawn') {
      throw new ConflictError('application_withdrawn', `application ${existing.id} is withdrawn`);
    }
    if (existing?.interviewId) return existing.interviewId;
    if (!isAcceptingCandidates(opening, clock.now())) {
      throw new ConflictError('opening_closed', `opening ${opening.id} is closed or past its deadline`);
    }

    const interviewId = await createInterview(transaction, {
      candidateId: candidate.id,
      openingId: opening.id,
      positionId: opening.positionId,
      language: language ?? opening.language,
      questionCount: opening.questionCount,
      customQuestions: await db
        .select()
        .from(customQuestions)
        .where(eq(customQuestions.openingId, opening.id))
        .orderBy(customQuestions.index),
    });
    const application = existing ?? (await createApplication(transaction, opening, candidate.id));
    await updateApplication(transaction, application.id, {
      candidateId: candidate.id,
      interviewId,
      progress: 'started',
      startedAt: clock.now(),
    });
    return interviewId;
  });
}
