import { and, eq, gte, inArray } from 'drizzle-orm';
import { getStartOfShanghaiDay } from '../../clock.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError, ConflictError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { getCompany } from '../accounts/companies.ts';
import { normalizePhone } from '../accounts/phone.ts';
import { users } from '../accounts/tables.ts';
import { applications } from '../applications/tables.ts';
import { assertAccepting } from '../openings/invite-code.ts';
import { getCompanyOpening } from '../openings/service.ts';
import type { OpeningRow } from '../openings/tables.ts';
import { lockCompany } from '../team/company-lock.ts';
import { queueMessages } from './messages.ts';
import type { NameList } from './name-list.ts';
import type { InvitationPreview, InvitationResult, Invitee } from './schemas.ts';
import { invitationMessages } from './tables.ts';

const DAILY_LIMIT = 500;
const VERIFIED_DAILY_LIMIT = 5000;

export async function getDailyAllowance(
  dependencies: Dependencies,
  companyId: string,
): Promise<{ dailyLimit: number; remainingCount: number }> {
  const { verifiedAt } = await getCompany(dependencies, companyId);
  const dailyLimit = verifiedAt ? VERIFIED_DAILY_LIMIT : DAILY_LIMIT;
  const sentCount = await dependencies.db.$count(
    invitationMessages,
    and(
      eq(invitationMessages.companyId, companyId),
      eq(invitationMessages.kind, 'invitation'),
      gte(invitationMessages.createdAt, getStartOfShanghaiDay(dependencies.clock.now())),
    ),
  );
  return { dailyLimit, remainingCount: Math.max(0, dailyLimit - sentCount) };
}

/** Maps each of `phones` that was invited to the opening, or joined it by code, to its application. */
async function findApplicationIds(
  { db }: Dependencies,
  openingId: string,
  phones: string[],
): Promise<Map<string | null, string>> {
  const invitedRows = await db
    .select({ id: applications.id, phone: applications.invitedPhone })
    .from(applications)
    .where(and(eq(applications.openingId, openingId), inArray(applications.invitedPhone, phones)));
  const joinedRows = await db
    .select({ id: applications.id, phone: users.phone })
    .from(applications)
    .innerJoin(users, eq(users.id, applications.candidateId))
    .where(and(eq(applications.openingId, openingId), inArray(users.phone, phones)));
  return new Map([...invitedRows, ...joinedRows].map(({ phone, id }) => [phone, id]));
}

export async function previewInvitations(
  dependencies: Dependencies,
  openingId: string,
  { invitees, problems }: NameList,
): Promise<InvitationPreview> {
  const phones = invitees.map(({ phone }) => phone);
  const applicationIds = await findApplicationIds(dependencies, openingId, phones);
  const firstRowNumbers = new Map<string, number>();
  const preview: InvitationPreview = { invitees: [], duplicates: [], problems };
  for (const invitee of invitees) {
    const firstRowNumber = firstRowNumbers.get(invitee.phone) ?? null;
    if (firstRowNumber !== null || applicationIds.has(invitee.phone)) {
      preview.duplicates.push({ ...invitee, firstRowNumber });
    } else {
      firstRowNumbers.set(invitee.phone, invitee.rowNumber);
      preview.invitees.push(invitee);
    }
  }
  return preview;
}

/** Gives each invitee an E.164 number, and keeps the first of those who share one. */
function normalizeInvitees(invitees: Invitee[]): Invitee[] {
  const inviteesByPhone = new Map<string, Invitee>();
  for (const [index, invitee] of invitees.entries()) {
    const phone = normalizePhone(invitee.phone);
    if (phone === undefined) {
      throw new BadRequestError('invalid_phone', `invitees.${index}.phone is not valid`, { index });
    }
    if (!inviteesByPhone.has(phone)) inviteesByPhone.set(phone, { ...invitee, phone });
  }
  return [...inviteesByPhone.values()];
}

async function insertInvitations(
  transaction: Dependencies,
  { id: openingId, companyId }: OpeningRow,
  invitees: Invitee[],
): Promise<void> {
  const allowance = await getDailyAllowance(transaction, companyId);
  if (invitees.length > allowance.remainingCount) {
    const message = `${invitees.length} new invitees exceed remainingCount ${allowance.remainingCount}`;
    throw new ConflictError('invitation_limit_reached', message, allowance);
  }
  const now = transaction.clock.now();
  const rows = await transaction.db
    .insert(applications)
    .values(
      invitees.map(({ phone, name, externalId }) => ({
        openingId,
        companyId,
        invitedPhone: phone,
        invitedName: name,
        externalId,
        progress: 'invited' as const,
        createdAt: now,
        updatedAt: now,
      })),
    )
    .returning({ id: applications.id });
  await queueMessages(
    transaction,
    companyId,
    'invitation',
    rows.map(({ id }) => id),
  );
  publishChange(transaction, { companyId }, 'applications');
}

/**
 * Invites all of the new numbers or, past the daily limit, none. A number that already has an
 * application gets no second SMS, so the call can be repeated.
 */
export async function inviteCandidates(
  dependencies: Dependencies,
  companyId: string,
  openingId: string,
  requestedInvitees: Invitee[],
): Promise<InvitationResult> {
  const invitees = normalizeInvitees(requestedInvitees);
  const phones = invitees.map(({ phone }) => phone);
  return runInTransaction(dependencies, async (transaction) => {
    await lockCompany(transaction, companyId);
    const opening = await getCompanyOpening(transaction, companyId, openingId);
    assertAccepting(transaction, opening);

    const existingIds = await findApplicationIds(transaction, openingId, phones);
    const newInvitees = invitees.filter(({ phone }) => !existingIds.has(phone));
    if (newInvitees.length > 0) await insertInvitations(transaction, opening, newInvitees);

    const applicationIds = await findApplicationIds(transaction, openingId, phones);
    const invitations = phones.flatMap((phone) => {
      const applicationId = applicationIds.get(phone);
      return applicationId ? [{ applicationId, phone, isNew: !existingIds.has(phone) }] : [];
    });
    return { sentCount: newInvitees.length, invitations };
  });
}
