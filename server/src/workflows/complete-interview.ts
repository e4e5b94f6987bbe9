import type { Dependencies } from '../dependencies.ts';
import { completeApplication } from '../modules/applications/progress.ts';
import { getPosition } from '../modules/catalog/service.ts';
import type { AnswerRow, InterviewRow } from '../modules/interviews/tables.ts';
import { notifyUser } from '../modules/notifications/service.ts';
import { awardPoints } from '../modules/points/service.ts';
import { pinFirstReport } from '../modules/pool/pinning.ts';
import { createReport } from '../modules/reports/service.ts';
import { publishChange } from '../realtime/changes.ts';

const INTERVIEW_POINTS = 10;

/** Runs once per interview, in the transaction that sets its status to `done`. */
export async function completeInterview(
  transaction: Dependencies,
  interview: InterviewRow,
  answerRows: AnswerRow[],
): Promise<void> {
  const userId = interview.candidateId;
  const report = await createReport(transaction, interview, answerRows);
  publishChange(transaction, { userId }, 'reports', report.id);

  await awardPoints(transaction, {
    userId,
    delta: INTERVIEW_POINTS,
    reason: 'interview',
    sourceKey: interview.id,
  });
  if (interview.openingId !== null) await completeApplication(transaction, report);
  await pinFirstReport(transaction, report);

  const { title } = await getPosition(transaction, interview.positionId);
  await notifyUser(transaction, userId, {
    category: 'reports',
    title: { en: 'Your report is ready', zh: '你的面试报告已生成' },
    body: {
      en: `See how your ${title.en} interview went.`,
      zh: `快来看看你在「${title.zh}」面试中的表现。`,
    },
    target: { type: 'report', id: report.id },
    isForwarded: true,
  });
}
