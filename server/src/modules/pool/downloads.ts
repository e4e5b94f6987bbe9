import { and, eq, gt, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getCity } from '../../domain/city.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { companies, users } from '../accounts/tables.ts';
import { notifyUser } from '../notifications/service.ts';
import { getReportRecord } from '../reports/access.ts';
import { buildReport } from '../reports/service.ts';
import { findResumeSections } from '../resumes/service.ts';
import { findVisibleCard } from './cards.ts';
import { buildActiveConsentCondition } from './profile.ts';
import { lockProfile } from './publishing.ts';
import type { DownloadSnapshot } from './schemas.ts';
import { downloads, poolCards, poolConsents } from './tables.ts';

type CardRow = typeof poolCards.$inferSelect;

async function getVisibleCard(
  dependencies: Dependencies,
  companyId: string,
  cardId: string,
): Promise<CardRow> {
  const card = await findVisibleCard(dependencies, companyId, eq(poolCards.id, cardId));
  if (!card) throw new NotFoundError('card', 'pool_card_unavailable');
  return card;
}

async function buildSnapshot(dependencies: Dependencies, card: CardRow): Promise<DownloadSnapshot> {
  const { candidateId, experienceYears, headline, skills, score } = card;
  const record = await getReportRecord(dependencies, card.reportId);
  const report = await buildReport(dependencies, record, 'external');
  const contactRows = await dependencies.db
    .select({ displayName: users.displayName, phone: users.phone })
    .from(users)
    .where(eq(users.id, candidateId));
  return {
    ...getOnlyRow(contactRows),
    position: report.position,
    city: getCity(card.cityCode),
    experienceYears,
    headline,
    skills,
    score,
    resume: (await findResumeSections(dependencies, candidateId)) ?? null,
    report: { ...report, createdAt: report.createdAt.toISOString() },
  };
}

/** Returns the company's name. */
async function chargeQuota(transaction: Dependencies, companyId: string): Promise<string> {
  const [company] = await transaction.db
    .update(companies)
    .set({ downloadQuota: sql`${companies.downloadQuota} - 1` })
    .where(and(eq(companies.id, companyId), gt(companies.downloadQuota, 0)))
    .returning({ name: companies.name });
  if (!company) throw new ConflictError('quota_exhausted', 'downloadQuota is 0');
  publishChange(transaction, { companyId }, 'company');
  return company.name;
}

async function notifyCandidate(
  transaction: Dependencies,
  candidateId: string,
  companyName: string,
): Promise<void> {
  await notifyUser(transaction, candidateId, {
    category: 'hiring',
    title: { en: 'A company downloaded your profile', zh: '有企业下载了你的资料' },
    body: {
      en: `${companyName} found you in the talent pool and may get in touch.`,
      zh: `${companyName}在人才库中找到了你，可能会与你联系。`,
    },
    target: { type: 'pool' },
  });
  publishChange(transaction, { userId: candidateId }, 'pool');
}

/** The first download of a candidate costs 1 quota. A later one is free and renews the snapshot. */
export function downloadCandidate(
  dependencies: Dependencies,
  companyId: string,
  cardId: string,
): Promise<{ downloadId: string; isCharged: boolean }> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    const { candidateId } = await getVisibleCard(transaction, companyId, cardId);
    await lockProfile(transaction, candidateId);
    // The candidate may have left, blocked the company or pinned another report before the lock.
    const card = await getVisibleCard(transaction, companyId, cardId);

    const isSameDownload = and(
      eq(downloads.companyId, companyId),
      eq(downloads.candidateId, candidateId),
    );
    const isCharged = (await db.$count(downloads, isSameDownload)) === 0;
    if (isCharged) {
      const companyName = await chargeQuota(transaction, companyId);
      await notifyCandidate(transaction, candidateId, companyName);
    }

    const snapshot = await buildSnapshot(transaction, card);
    const [consent] = await db
      .select({ id: poolConsents.id })
      .from(poolConsents)
      .where(buildActiveConsentCondition(candidateId));
    const content = {
      reportId: card.reportId,
      consentId: consent?.id,
      snapshot,
      savedAt: clock.now(),
    };
    const rows = await db
      .insert(downloads)
      .values({ ...content, companyId, candidateId, createdAt: clock.now() })
      .onConflictDoUpdate({ target: [downloads.companyId, downloads.candidateId], set: content })
      .returning({ id: downloads.id });
    const downloadId = getOnlyRow(rows).id;
    publishChange(transaction, { companyId }, 'downloads', downloadId);
    return { downloadId, isCharged };
  });
}
