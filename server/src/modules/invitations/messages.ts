import { and, between, count, eq, inArray, isNull, or } from 'drizzle-orm';
import { getStartOfShanghaiDay } from '../../clock.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { publishChange } from '../../realtime/changes.ts';
import { consumeInternationalSmsLimit } from '../accounts/international-sms.ts';
import { companies, companySummaryColumns, users } from '../accounts/tables.ts';
import { applications } from '../applications/tables.ts';
import { notifyUser } from '../notifications/service.ts';
import { buildInviteUrl, isAcceptingCandidates } from '../openings/invite-code.ts';
import { openings } from '../openings/tables.ts';
import { buildMessageBody, buildSmsText, MESSAGE_TITLES } from './message-text.ts';
import { invitationMessages, type MessageKind } from './tables.ts';

const BATCH_SIZE = 500;
// Behind scoring and notifications, which someone is waiting for.
const PRIORITY = 10;
// A company can create any number of openings, and invite the same number to each.
const MAX_DAILY_SMS_PER_PHONE = 3;

export const SEND_INVITATION_BATCH = defineJob<{ messageIds: string[] }>(
  'send_invitation_batch',
  PRIORITY,
);
export const SEND_INVITATION = defineJob<{ messageId: string }>('send_invitation', PRIORITY);

/** Enqueues batches, so that a request for 5,000 invitations does not enqueue 5,000 jobs itself. */
export async function queueMessages(
  transaction: Dependencies,
  companyId: string,
  kind: MessageKind,
  applicationIds: string[],
): Promise<void> {
  const createdAt = transaction.clock.now();
  for (let offset = 0; offset < applicationIds.length; offset += BATCH_SIZE) {
    const batch = applicationIds.slice(offset, offset + BATCH_SIZE);
    const rows = await transaction.db
      .insert(invitationMessages)
      .values(batch.map((applicationId) => ({ applicationId, companyId, kind, createdAt })))
      .returning({ id: invitationMessages.id });
    await enqueueJob(transaction, SEND_INVITATION_BATCH, { messageIds: rows.map(({ id }) => id) });
  }
}

/** Gives each message its own job, and so its own retries. */
export function sendInvitationBatch(
  dependencies: Dependencies,
  { messageIds }: { messageIds: string[] },
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    for (const messageId of messageIds)
      await enqueueJob(transaction, SEND_INVITATION, { messageId });
  });
}

async function findUnsentMessage({ db }: Dependencies, messageId: string) {
  const isRecipient = or(
    eq(users.id, applications.candidateId),
    and(eq(users.phone, applications.invitedPhone), eq(users.accountType, 'candidate')),
  );
  const [message] = await db
    .select({
      kind: invitationMessages.kind,
      createdAt: invitationMessages.createdAt,
      application: applications,
      opening: openings,
      company: companySummaryColumns,
      recipient: users,
    })
    .from(invitationMessages)
    .innerJoin(applications, eq(applications.id, invitationMessages.applicationId))
    .innerJoin(openings, eq(openings.id, applications.openingId))
    .innerJoin(companies, eq(companies.id, openings.companyId))
    .leftJoin(users, isRecipient)
    .where(
      and(
        eq(invitationMessages.id, messageId),
        isNull(invitationMessages.sentAt),
        isNull(companies.suspendedAt),
        inArray(applications.progress, ['invited', 'started']),
      ),
    );
  return message;
}

/** Counts the company's messages to `phone` on the day of `createdAt`, up to that time. */
async function countDailyMessages(
  { db }: Dependencies,
  companyId: string,
  phone: string,
  createdAt: Date,
): Promise<number> {
  const rows = await db
    .select({ messageCount: count() })
    .from(applications)
    .innerJoin(invitationMessages, eq(invitationMessages.applicationId, applications.id))
    .where(
      and(
        eq(applications.invitedPhone, phone),
        eq(applications.companyId, companyId),
        between(invitationMessages.createdAt, getStartOfShanghaiDay(createdAt), createdAt),
      ),
    );
  return getOnlyRow(rows).messageCount;
}

/** Only this job looks up the number's account, so the employer's request reveals nothing of it. */
export async function sendInvitation(
  dependencies: Dependencies,
  { messageId }: { messageId: string },
): Promise<void> {
  const message = await findUnsentMessage(dependencies, messageId);
  if (!message || !isAcceptingCandidates(message.opening, dependencies.clock.now())) return;
  const { kind, createdAt, application, opening, company, recipient } = message;
  const { inviteCode } = opening;
  const body = buildMessageBody(kind, { company, title: opening.title });

  const phone = recipient?.phone ?? application.invitedPhone;
  if (phone && !recipient?.mutedSmsCategories.includes('hiring')) {
    const text = buildSmsText(body, inviteCode, buildInviteUrl(dependencies, inviteCode));
    const messageCount = await countDailyMessages(dependencies, company.id, phone, createdAt);
    if (messageCount <= MAX_DAILY_SMS_PER_PHONE) {
      await consumeInternationalSmsLimit(dependencies, phone, 'message');
      await dependencies.smsSender.send(phone, text[recipient?.language ?? opening.language]);
    }
  }

  await runInTransaction(dependencies, async (transaction) => {
    await transaction.db
      .update(invitationMessages)
      .set({ sentAt: transaction.clock.now() })
      .where(eq(invitationMessages.id, messageId));
    if (!recipient) return;
    await notifyUser(transaction, recipient.id, {
      category: 'hiring',
      title: MESSAGE_TITLES[kind],
      body,
      target: { type: 'invite', id: inviteCode },
    });
    publishChange(transaction, { userId: recipient.id }, 'applications', application.id);
  });
}
