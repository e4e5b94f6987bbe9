import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  lte,
  ne,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../clock.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import { applications } from '../applications/tables.ts';
import { interviews } from '../interviews/tables.ts';
import { assertAccepting } from '../openings/invite-code.ts';
import { getCompanyOpening } from '../openings/service.ts';
import { lockCompany } from '../team/company-lock.ts';
import { queueMessages } from './messages.ts';
import { invitationMessages } from './tables.ts';

const MIN_REMINDER_INTERVAL_MS = DAY_MS;
const MAX_REMINDER_COUNT = 2;

/** Leaves out rejected candidates, and those whose finished interview is still being scored. */
function buildUnfinishedCondition({ db }: Dependencies, openingId: string): SQL | undefined {
  const finishedInterview = db
    .select({ id: interviews.id })
    .from(interviews)
    .where(and(eq(interviews.id, applications.interviewId), isNotNull(interviews.finishedAt)));
  return and(
    eq(applications.openingId, openingId),
    inArray(applications.status, ['invited', 'started']),
    or(isNull(applications.decision), ne(applications.decision, 'rejected')),
    notExists(finishedInterview),
  );
}

function buildRemindableCondition(dependencies: Dependencies, openingId: string): SQL | undefined {
  const cutoff = addMilliseconds(dependencies.clock.now(), -MIN_REMINDER_INTERVAL_MS);
  const reminderCount = dependencies.db.$count(
    invitationMessages,
    and(
      eq(invitationMessages.applicationId, applications.id),
      eq(invitationMessages.kind, 'reminder'),
    ),
  );
  return and(
    buildUnfinishedCondition(dependencies, openingId),
    lte(applications.createdAt, cutoff),
    or(isNull(applications.remindedAt), lte(applications.remindedAt, cutoff)),
    sql`${reminderCount} < ${MAX_REMINDER_COUNT}`,
  );
}

export async function countUnfinished(
  dependencies: Dependencies,
  openingId: string,
): Promise<{ unfinishedCount: number; remindableCount: number }> {
  const { db } = dependencies;
  return {
    unfinishedCount: await db.$count(
      applications,
      buildUnfinishedCondition(dependencies, openingId),
    ),
    remindableCount: await db.$count(
      applications,
      buildRemindableCondition(dependencies, openingId),
    ),
  };
}

export function remindCandidates(
  dependencies: Dependencies,
  companyId: string,
  openingId: string,
): Promise<{ sentCount: number }> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockCompany(transaction, companyId);
    assertAccepting(transaction, await getCompanyOpening(transaction, companyId, openingId));
    const rows = await transaction.db
      .update(applications)
      .set({ remindedAt: transaction.clock.now() })
      .where(buildRemindableCondition(transaction, openingId))
      .returning({ id: applications.id });
    await queueMessages(
      transaction,
      companyId,
      'reminder',
      rows.map(({ id }) => id),
    );
    publishChange(transaction, { companyId }, 'applications');
    return { sentCount: rows.length };
  });
}
