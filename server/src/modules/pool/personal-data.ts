import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { companies } from '../accounts/tables.ts';
import { listBlockedCompanies } from './blocks.ts';
import { leavePool } from './profile.ts';
import { downloads, poolBlocks, poolConsents, poolProfiles } from './tables.ts';

export async function exportPoolData(
  dependencies: Dependencies,
  userId: string,
): Promise<Record<string, unknown>> {
  const { db } = dependencies;
  const [profile] = await db
    .select()
    .from(poolProfiles)
    .where(eq(poolProfiles.candidateId, userId));
  return {
    profile: profile ?? null,
    consents: await db
      .select({ grantedAt: poolConsents.grantedAt, revokedAt: poolConsents.revokedAt })
      .from(poolConsents)
      .where(eq(poolConsents.candidateId, userId))
      .orderBy(poolConsents.grantedAt),
    blockedCompanies: await listBlockedCompanies(dependencies, userId),
    downloads: await db
      .select({ companyName: companies.name, downloadedAt: downloads.createdAt })
      .from(downloads)
      .innerJoin(companies, eq(companies.id, downloads.companyId))
      .where(eq(downloads.candidateId, userId))
      .orderBy(downloads.createdAt),
  };
}

/** Companies' snapshots stay, as the consent text says, and so do the revoked consent records. */
export async function erasePoolData(transaction: Dependencies, userId: string): Promise<void> {
  await leavePool(transaction, userId);
  await transaction.db.delete(poolBlocks).where(eq(poolBlocks.candidateId, userId));
  await transaction.db.delete(poolProfiles).where(eq(poolProfiles.candidateId, userId));
}
