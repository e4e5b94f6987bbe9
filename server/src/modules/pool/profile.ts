import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BadRequestError, ConflictError, NotFoundError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { User } from '../accounts/schemas.ts';
import { reports } from '../reports/tables.ts';
import { getInitial } from './cards.ts';
import { lockProfile, updateProfile } from './publishing.ts';
import { PUBLISH_POOL_EXIT } from './report-grant.ts';
import { findReportOption } from './report-options.ts';
import type { PoolProfile, PoolProfileUpdate } from './schemas.ts';
import { poolConsents, poolProfiles, type PoolProfileRow } from './tables.ts';

/** A phone number (10 or more digits) or an email address. */
const CONTACT_DETAILS_PATTERN = /\d(?:[\s().-]*\d){9}|\w@[\w-]+\.\w/;

function getStatus(profile: PoolProfileRow | undefined): PoolProfile['status'] {
  if (!profile?.optedIn) return 'out';
  if (profile.isAwaitingFirstReport) return 'awaiting_report';
  return profile.pinnedReportId === null ? 'hidden' : 'listed';
}

export function buildActiveConsentCondition(candidateId: string): SQL | undefined {
  return and(eq(poolConsents.candidateId, candidateId), isNull(poolConsents.revokedAt));
}

export async function getPoolProfile(
  dependencies: Dependencies,
  candidate: User,
): Promise<PoolProfile> {
  const { db } = dependencies;
  const [profile] = await db
    .select()
    .from(poolProfiles)
    .where(eq(poolProfiles.candidateId, candidate.id));
  const [consent] = await db
    .select()
    .from(poolConsents)
    .where(buildActiveConsentCondition(candidate.id));
  const pinnedReport = profile?.pinnedReportId
    ? await findReportOption(dependencies, candidate.id, profile.pinnedReportId)
    : undefined;
  return {
    status: getStatus(profile),
    initial: getInitial(candidate.displayName),
    cityCode: profile?.cityCode ?? null,
    experienceYears: profile?.experienceYears ?? 0,
    headline: profile?.headline ?? '',
    skills: profile?.skills ?? [],
    pinnedReport: pinnedReport ?? null,
    consentGrantedAt: consent?.grantedAt ?? null,
  };
}

async function buildPinChanges(
  transaction: Dependencies,
  candidateId: string,
  reportId: string,
): Promise<Partial<PoolProfileRow>> {
  if (!(await findReportOption(transaction, candidateId, reportId))) {
    throw new NotFoundError('report');
  }
  return { pinnedReportId: reportId, isAwaitingFirstReport: false };
}

async function applyUpdate(
  transaction: Dependencies,
  candidateId: string,
  { reportId, skills, ...details }: PoolProfileUpdate,
): Promise<void> {
  const texts = [details.headline, ...skills];
  if (texts.some((text) => CONTACT_DETAILS_PATTERN.test(text.normalize('NFKC')))) {
    const message = 'headline and skills must hold no phone number or email address';
    throw new BadRequestError('pool_contact_details', message);
  }
  await updateProfile(transaction, candidateId, {
    ...details,
    skills: [...new Set(skills)],
    ...(reportId !== null && (await buildPinChanges(transaction, candidateId, reportId))),
  });
}

/** Records the consent and publishes the card. For a member, it only updates the profile. */
export function joinPool(
  dependencies: Dependencies,
  candidateId: string,
  update: PoolProfileUpdate,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    const { optedIn } = await lockProfile(transaction, candidateId);
    if (!optedIn) {
      const hasReport = (await db.$count(reports, eq(reports.candidateId, candidateId))) > 0;
      if (hasReport && update.reportId === null) {
        throw new ConflictError('pool_report_required', 'reportId must name the previewed report');
      }
      await db.insert(poolConsents).values({ candidateId, grantedAt: clock.now() });
      await updateProfile(transaction, candidateId, {
        optedIn: true,
        isAwaitingFirstReport: !hasReport,
      });
    }
    await applyUpdate(transaction, candidateId, update);
  });
}

/** An edit never opts in, so a stale screen on another device cannot undo leaving. */
async function lockMembership(transaction: Dependencies, candidateId: string): Promise<void> {
  const { optedIn } = await lockProfile(transaction, candidateId);
  if (!optedIn) throw new ConflictError('pool_not_joined', `user ${candidateId} is not opted in`);
}

export function editPoolProfile(
  dependencies: Dependencies,
  candidateId: string,
  update: PoolProfileUpdate,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockMembership(transaction, candidateId);
    await applyUpdate(transaction, candidateId, update);
  });
}

export function pinReport(
  dependencies: Dependencies,
  candidateId: string,
  reportId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockMembership(transaction, candidateId);
    const changes = await buildPinChanges(transaction, candidateId, reportId);
    await updateProfile(transaction, candidateId, changes);
  });
}

/** Keeps the city, headline and skills, so that joining again needs no retyping. */
export function leavePool(dependencies: Dependencies, candidateId: string): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockProfile(transaction, candidateId);
    // This also ends the video access of every download made under the consent.
    const [revoked] = await transaction.db
      .update(poolConsents)
      .set({ revokedAt: transaction.clock.now() })
      .where(buildActiveConsentCondition(candidateId))
      .returning({ consentId: poolConsents.id });
    await updateProfile(transaction, candidateId, {
      optedIn: false,
      pinnedReportId: null,
      isAwaitingFirstReport: false,
    });
    if (revoked) await enqueueJob(transaction, PUBLISH_POOL_EXIT, revoked);
  });
}
