import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../src/clock.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { decideApplications } from '../../src/modules/applications/decisions.ts';
import {
  rateApplication,
  requestHumanReview,
} from '../../src/modules/applications/human-review.ts';
import { addNote } from '../../src/modules/applications/notes.ts';
import { getOwnApplication } from '../../src/modules/applications/own-applications.ts';
import { applications } from '../../src/modules/applications/tables.ts';
import { inviteCandidates } from '../../src/modules/invitations/service.ts';
import type { Opening } from '../../src/modules/openings/schemas.ts';
import { createOpening, setOpeningStatus } from '../../src/modules/openings/service.ts';
import { reports } from '../../src/modules/reports/tables.ts';
import { shareReport } from '../../src/modules/shares/service.ts';
import { deleteInterview } from '../../src/workflows/delete-interview.ts';
import { createAccount, generatePhone, type EmployerAccount } from '../factories/accounts.ts';
import { getPositionId, startInterview, takeInterview } from '../factories/interviews.ts';
import type { DemoAccounts } from './accounts.ts';
import {
  CURRENT_APPLICANTS,
  INVITED_NAMES,
  PAST_APPLICANTS,
  STARTED_NAMES,
  type DemoApplicant,
} from './hiring-applicants.ts';

function createBackendOpening(
  dependencies: Dependencies,
  companyId: string,
  title: string,
): Promise<Opening> {
  return createOpening(dependencies, companyId, {
    positionId: getPositionId('backend-developer'),
    title,
    cityCode: 'shanghai',
    description: 'Build and run the services behind our payments platform, in a team of eight.',
    language: 'en',
    questionCount: 3,
    deadline: null,
    customQuestions: [],
  });
}

async function addApplicant(
  dependencies: Dependencies,
  reviewer: EmployerAccount,
  { inviteCode }: Opening,
  {
    displayName,
    daysAgo,
    interview,
    decision,
    rating,
    note,
    reviewReason,
    isWithdrawn,
  }: DemoApplicant,
): Promise<void> {
  const candidate = await createAccount(dependencies, 'candidate', { displayName });
  const { interviewId, reportId } = await takeInterview(dependencies, candidate, {
    ...interview,
    inviteCode,
  });
  const { id } = await getOwnApplication(dependencies, candidate.id, reportId);

  // Spreads the dates, which the services take from the clock.
  const date = addMilliseconds(dependencies.clock.now(), -daysAgo * DAY_MS);
  await dependencies.db
    .update(applications)
    .set({ createdAt: date, startedAt: date, completedAt: date })
    .where(eq(applications.id, id));
  await dependencies.db.update(reports).set({ createdAt: date }).where(eq(reports.id, reportId));

  if (rating) await rateApplication(dependencies, reviewer, id, rating);
  if (note) await addNote(dependencies, reviewer, id, { id: randomUUID(), text: note });
  if (decision) {
    const decider = { companyId: reviewer.companyId, userId: reviewer.id };
    await decideApplications(dependencies, decider, [{ applicationId: id, decision }]);
  }
  if (reviewReason) await requestHumanReview(dependencies, candidate.id, id, reviewReason);
  if (isWithdrawn) await deleteInterview(dependencies, candidate.id, interviewId);
}

async function addSharedReport(dependencies: Dependencies, companyId: string): Promise<void> {
  const candidate = await createAccount(dependencies, 'candidate', { displayName: '唐若曦' });
  const { reportId } = await takeInterview(dependencies, candidate, { language: 'zh' });
  await shareReport(dependencies, candidate.id, { reportId, companyId });
}

/** One open and one closed opening, with applicants at every stage. The demo candidate is invited. */
export async function seedHiring(
  dependencies: Dependencies,
  { recruiter, candidate }: DemoAccounts,
): Promise<void> {
  const { companyId } = recruiter;
  const pastOpening = await createBackendOpening(
    dependencies,
    companyId,
    'Backend Developer, Graduate',
  );
  const opening = await createBackendOpening(dependencies, companyId, 'Senior Backend Developer');

  await inviteCandidates(dependencies, companyId, opening.id, [
    { phone: candidate.phone, name: 'Lin Yue' },
    ...INVITED_NAMES.map((name) => ({ phone: generatePhone(), name })),
  ]);
  for (const displayName of STARTED_NAMES) {
    const starter = await createAccount(dependencies, 'candidate', { displayName });
    await startInterview(dependencies, starter, { inviteCode: opening.inviteCode });
  }
  await Promise.all([
    ...CURRENT_APPLICANTS.map((applicant) =>
      addApplicant(dependencies, recruiter, opening, applicant),
    ),
    ...PAST_APPLICANTS.map((applicant) =>
      addApplicant(dependencies, recruiter, pastOpening, applicant),
    ),
    addSharedReport(dependencies, companyId),
  ]);
  await setOpeningStatus(dependencies, companyId, pastOpening.id, 'closed');
}
