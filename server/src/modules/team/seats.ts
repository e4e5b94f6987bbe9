import { and, eq, isNull } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Language } from '../../domain/language.ts';
import type { CompanyPrincipal } from '../../http/access.ts';
import { ConflictError, getRowOrNotFound } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { publishChange } from '../../realtime/changes.ts';
import { formatCompanyName } from '../accounts/company-text.ts';
import { consumeInternationalSmsLimit } from '../accounts/international-sms.ts';
import { parsePhone } from '../accounts/phone.ts';
import type { User } from '../accounts/schemas.ts';
import { companies, companySummaryColumns, users } from '../accounts/tables.ts';
import { lockCompany } from './company-lock.ts';
import { addMember, assertWithinTeamSize } from './members.ts';
import type { SeatRequest } from './schemas.ts';
import { seats } from './tables.ts';

// Each new seat sends an SMS to a number that the admin chooses.
const SEAT_ADDITIONS: RateLimit = { name: 'seat_additions', maxCount: 100, windowSec: 86_400 };
const SEATS_PER_PHONE: RateLimit = { name: 'seats_per_phone', maxCount: 5, windowSec: 86_400 };

interface SeatOfferPayload {
  seatId: string;
  language: Language;
}

export const SEND_SEAT_OFFER = defineJob<SeatOfferPayload>('send_seat_offer', 5);

/** Adding a number again changes its seat's role and sends no second SMS. */
export async function addSeat(
  dependencies: Dependencies,
  { companyId, language }: CompanyPrincipal,
  { role, ...request }: SeatRequest,
): Promise<void> {
  const phone = parsePhone(request.phone);
  await consumeRateLimit(dependencies, SEAT_ADDITIONS, companyId);
  await consumeRateLimit(dependencies, SEATS_PER_PHONE, `${companyId}:${phone}`);
  await runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    await lockCompany(transaction, companyId);
    if ((await db.$count(users, and(eq(users.companyId, companyId), eq(users.phone, phone)))) > 0) {
      throw new ConflictError('already_team_member', 'phone belongs to a member of this company');
    }
    const [newSeat] = await db
      .insert(seats)
      .values({ companyId, phone, role, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: seats.id });
    if (newSeat) await enqueueJob(transaction, SEND_SEAT_OFFER, { seatId: newSeat.id, language });
    else
      await db
        .update(seats)
        .set({ role })
        .where(and(eq(seats.companyId, companyId), eq(seats.phone, phone)));
    await assertWithinTeamSize(transaction, companyId);
    publishChange(transaction, { companyId }, 'company');
  });
}

export async function sendSeatOffer(
  dependencies: Dependencies,
  { seatId, language }: SeatOfferPayload,
): Promise<void> {
  const [offer] = await dependencies.db
    .select({ phone: seats.phone, company: companySummaryColumns, userId: users.id })
    .from(seats)
    .innerJoin(companies, eq(companies.id, seats.companyId))
    .leftJoin(users, and(eq(users.phone, seats.phone), eq(users.accountType, 'employer')))
    .where(eq(seats.id, seatId));
  if (!offer) return;
  if (offer.userId) publishChange(dependencies, { userId: offer.userId }, 'company');
  const companyName = formatCompanyName(offer.company);
  const text = {
    en: `Spotlit: ${companyName.en} added you to its hiring team. Sign in as an employer with this number to accept.`,
    zh: `【聚光面试】${companyName.zh}邀请你加入招聘团队。用本手机号以招聘方身份登录即可接受。`,
  };
  await consumeInternationalSmsLimit(dependencies, offer.phone, 'message');
  await dependencies.smsSender.send(offer.phone, text[language]);
}

export async function cancelSeat(
  dependencies: Dependencies,
  companyId: string,
  seatId: string,
): Promise<void> {
  const rows = await dependencies.db
    .delete(seats)
    .where(and(eq(seats.id, seatId), eq(seats.companyId, companyId)))
    .returning();
  getRowOrNotFound(rows, 'seat');
  publishChange(dependencies, { companyId }, 'company');
}

async function getOfferedSeat({ db }: Dependencies, user: User, seatId: string) {
  const rows = await db
    .select({ companyId: seats.companyId, role: seats.role })
    .from(seats)
    .innerJoin(companies, eq(companies.id, seats.companyId))
    .where(
      and(eq(seats.id, seatId), eq(seats.phone, user.phone ?? ''), isNull(companies.suspendedAt)),
    );
  return getRowOrNotFound(rows, 'seat');
}

export async function acceptSeat(
  dependencies: Dependencies,
  user: User,
  seatId: string,
): Promise<User> {
  const { companyId } = await getOfferedSeat(dependencies, user, seatId);
  return runInTransaction(dependencies, async (transaction) => {
    await lockCompany(transaction, companyId);
    // An admin may have changed or cancelled the seat before the lock was granted.
    const { role } = await getOfferedSeat(transaction, user, seatId);
    await addMember(transaction, companyId, user.id, role);
    return { ...user, companyId, role };
  });
}

export async function declineSeat(
  dependencies: Dependencies,
  user: User,
  seatId: string,
): Promise<void> {
  const { companyId } = await getOfferedSeat(dependencies, user, seatId);
  await cancelSeat(dependencies, companyId, seatId);
}
