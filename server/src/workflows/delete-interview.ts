import { and, eq, sql } from 'drizzle-orm';
import { runInTransaction } from '../db/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { withdrawApplication } from '../modules/applications/progress.ts';
import { publishAttachedReportChange } from '../modules/chat/report-grant.ts';
import { scheduleAssetRemoval } from '../modules/files/service.ts';
import { listAnswers, lockInterview, updateInterview } from '../modules/interviews/state.ts';
import { answers, EMPTY_TAKE, type InterviewRow } from '../modules/interviews/tables.ts';
import { notifications } from '../modules/notifications/tables.ts';
import { unpinReport } from '../modules/pool/pinning.ts';
import { reports } from '../modules/reports/tables.ts';
import { reportShares } from '../modules/shares/tables.ts';
import { publishChange } from '../realtime/changes.ts';

async function deleteReport(transaction: Dependencies, interview: InterviewRow): Promise<void> {
  const { db } = transaction;
  const userId = interview.candidateId;
  const [report] = await db.select().from(reports).where(eq(reports.interviewId, interview.id));
  if (!report) return;

  const shares = await db
    .delete(reportShares)
    .where(eq(reportShares.reportId, report.id))
    .returning();
  for (const { companyId } of shares) publishChange(transaction, { companyId }, 'shares');
  await publishAttachedReportChange(transaction, report.id);
  await unpinReport(transaction, report.id);
  await db
    .delete(notifications)
    .where(
      and(eq(notifications.userId, userId), sql`${notifications.target}->>'id' = ${report.id}`),
    );
  await db.delete(reports).where(eq(reports.id, report.id));
  publishChange(transaction, { userId }, 'notifications');
  publishChange(transaction, { userId }, 'reports', report.id);
}

/** Removes the videos, transcripts, scores, shares and pool listing, and withdraws the application. */
export function deleteInterview(
  dependencies: Dependencies,
  candidateId: string,
  interviewId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const interview = await lockInterview(transaction, candidateId, interviewId);
    if (interview.deletedAt !== null) return;

    const answerRows = await listAnswers(transaction, interviewId);
    await scheduleAssetRemoval(
      transaction,
      answerRows.flatMap(({ videoAssetId, thumbnailAssetId }) => [videoAssetId, thumbnailAssetId]),
    );
    await transaction.db
      .update(answers)
      .set(EMPTY_TAKE)
      .where(eq(answers.interviewId, interviewId));
    if (interview.openingId !== null) await withdrawApplication(transaction, interviewId);
    await deleteReport(transaction, interview);
    await updateInterview(transaction, interview, { deletedAt: transaction.clock.now() });
  });
}
