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
import { listCustomQuestions } from '../modules/openings/custom-questions.ts';
import { assertAccepting, getOpeningByInviteCode } from '../modules/openings/invite-code.ts';

/** Returns the id of the candidate's one interview for the opening. */
export async function startOpeningInterview(
  dependencies: Dependencies,
  candidate: User,
  inviteCode: string,
  language?: Language,
): Promise<string> {
  const opening = await getOpeningByInviteCode(dependencies, inviteCode, candidate.id);
  return runInTransaction(dependencies, async (transaction) => {
    await lockUser(transaction, candidate.id);
    const existing = await findCandidateApplication(transaction, opening.id, candidate);
    if (existing?.progress === 'withdrawn') {
      throw new ConflictError('application_withdrawn', `application ${existing.id} is withdrawn`);
    }
    if (existing?.interviewId) return existing.interviewId;
    assertAccepting(transaction, opening);

    const interviewId = await createInterview(transaction, {
      candidateId: candidate.id,
      openingId: opening.id,
      positionId: opening.positionId,
      language: language ?? opening.language,
      questionCount: opening.questionCount,
      customQuestions: await listCustomQuestions(transaction, opening.id),
    });
    const application = existing ?? (await createApplication(transaction, opening, candidate.id));
    await updateApplication(transaction, application.id, {
      candidateId: candidate.id,
      interviewId,
      progress: 'started',
      startedAt: transaction.clock.now(),
    });
    return interviewId;
  });
}
