import { and, avg, eq, isNull } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { users } from '../accounts/tables.ts';
import { notifyUser } from '../notifications/service.ts';
import { getCompanyOpening } from '../openings/service.ts';
import { isCompanyApplication, lockCompletedApplication, type Reviewer } from './access.ts';
import { updateApplication } from './progress.ts';
import { applicationRatings, applications, type ApplicationRow } from './tables.ts';

/** The text names no candidate, because a notification outlives a withdrawal. */
async function notifyReviewRequested(
  transaction: Dependencies,
  { id, companyId, openingId }: ApplicationRow,
): Promise<void> {
  const { title } = await getCompanyOpening(transaction, companyId, openingId);
  const members = await transaction.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.companyId, companyId), isNull(users.deletedAt)));
  for (const member of members) {
    await notifyUser(transaction, member.id, {
      category: 'hiring',
      title: { en: 'Human review requested', zh: '候选人申请人工复核' },
      body: {
        en: `A candidate for ${title} asks a person to check their score.`,
        zh: `「${title}」的一位候选人希望由人工复核评分。`,
      },
      target: { type: 'application', id },
    });
  }
}

async function notifyReviewCompleted(
  transaction: Dependencies,
  { candidateId, companyId, openingId }: ApplicationRow,
): Promise<void> {
  if (candidateId === null) return;
  const { title } = await getCompanyOpening(transaction, companyId, openingId);
  await notifyUser(transaction, candidateId, {
    category: 'hiring',
    title: { en: 'A person reviewed your interview', zh: '你的面试已完成人工复核' },
    body: {
      en: `The hiring team for ${title} has reviewed your answers.`,
      zh: `「${title}」的招聘团队已复核你的回答。`,
    },
    target: { type: 'my_applications' },
    isForwarded: true,
  });
}

/** A candidate can ask once per application. A repeated request changes nothing. */
export function requestHumanReview(
  dependencies: Dependencies,
  candidateId: string,
  applicationId: string,
  reason: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const application = await lockCompletedApplication(
      transaction,
      and(eq(applications.id, applicationId), eq(applications.candidateId, candidateId)),
    );
    if (application.reviewRequestedAt !== null) return;
    await updateApplication(transaction, applicationId, {
      reviewRequestedAt: transaction.clock.now(),
      reviewReason: reason || null,
    });
    await notifyReviewRequested(transaction, application);
  });
}

/** Null removes the reviewer's rating. A rating answers a pending request for human review. */
export function rateApplication(
  dependencies: Dependencies,
  { id: reviewerId, companyId }: Reviewer,
  applicationId: string,
  rating: number | null,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    const application = await lockCompletedApplication(
      transaction,
      isCompanyApplication(companyId, applicationId),
    );
    const isForApplication = eq(applicationRatings.applicationId, applicationId);
    await db
      .delete(applicationRatings)
      .where(and(isForApplication, eq(applicationRatings.reviewerId, reviewerId)));
    if (rating !== null)
      await db.insert(applicationRatings).values({ applicationId, reviewerId, rating });

    const { humanRating } = getOnlyRow(
      await db
        .select({ humanRating: avg(applicationRatings.rating).mapWith(Number) })
        .from(applicationRatings)
        .where(isForApplication),
    );
    const completesReview = application.isReviewPending && rating !== null;
    await updateApplication(transaction, applicationId, {
      humanRating,
      reviewedAt: completesReview ? clock.now() : application.reviewedAt,
    });
    if (completesReview) await notifyReviewCompleted(transaction, application);
  });
}
