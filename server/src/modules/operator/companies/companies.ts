import { and, eq, inArray, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import { buildSubstringCondition } from '../../../db/substring-search.ts';
import { runInTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ConflictError } from '../../../http/errors.ts';
import { buildNewestFirstClauses, buildPage, type Page } from '../../../http/pagination.ts';
import { publishChange } from '../../../realtime/changes.ts';
import { getCompany, listAdminIds } from '../../accounts/companies.ts';
import type { Company } from '../../accounts/schemas.ts';
import { companies, users } from '../../accounts/tables.ts';
import { notifyUser } from '../../notifications/service.ts';
import { lockCompany } from '../../team/company-lock.ts';
import { recordAuditEntry, type NewAuditEntry } from '../audit/service.ts';
import type { CompanyQuery, OperatorCompany, Suspension } from './schemas.ts';

const FREE_DOWNLOAD_COUNT = 5;
const FREE_DOWNLOADS_TEXT = {
  en: `${FREE_DOWNLOAD_COUNT} free downloads were added to your quota.`,
  zh: `已赠送 ${FREE_DOWNLOAD_COUNT} 次免费下载。`,
};
const BADGE_RESTORED_TEXT = {
  en: 'Candidates see the verified badge again.',
  zh: '认证标识已恢复，求职者可以再次看到。',
};

const STATUS_CONDITIONS = {
  unverified: and(isNull(companies.verifiedAt), isNull(companies.suspendedAt)),
  verified: and(isNotNull(companies.verifiedAt), isNull(companies.suspendedAt)),
  suspended: isNotNull(companies.suspendedAt),
};

function listAdmins({ db }: Dependencies, companyIds: string[]) {
  return db
    .select()
    .from(users)
    .where(and(inArray(users.companyId, companyIds), eq(users.role, 'employer_admin')))
    .orderBy(users.createdAt);
}

/** Each word of `search` must occur in the name or in the credit code. */
function buildSearchCondition(search: string): SQL | undefined {
  const words = search.match(/\S+/g) ?? [];
  return and(
    ...words.map((word) =>
      or(
        buildSubstringCondition(companies.name, word),
        buildSubstringCondition(companies.creditCode, word),
      ),
    ),
  );
}

export async function searchCompanies(
  dependencies: Dependencies,
  { search, status, cursor, limit }: CompanyQuery,
): Promise<Page<OperatorCompany>> {
  const page = buildNewestFirstClauses(companies.createdAt, companies.id, cursor);
  const isMatch = buildSearchCondition(search);
  const rows = await dependencies.db
    .select()
    .from(companies)
    .where(and(status && STATUS_CONDITIONS[status], isMatch, page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  const admins = await listAdmins(
    dependencies,
    rows.map(({ id }) => id),
  );
  const items = rows.map((company) => ({
    ...company,
    admins: admins.filter(({ companyId }) => companyId === company.id),
  }));
  return buildPage(items, limit, (row) => [row.createdAt, row.id]);
}

async function getLockedCompany(transaction: Dependencies, companyId: string): Promise<Company> {
  await lockCompany(transaction, companyId);
  return getCompany(transaction, companyId);
}

async function updateCompany(
  transaction: Dependencies,
  operatorId: string,
  { id: companyId, name }: Company,
  change: Partial<Company>,
  entry: Pick<NewAuditEntry, 'action' | 'details'>,
): Promise<void> {
  await transaction.db.update(companies).set(change).where(eq(companies.id, companyId));
  await recordAuditEntry(transaction, operatorId, {
    ...entry,
    subjectId: companyId,
    subject: name,
  });
  publishChange(transaction, { companyId }, 'company');
  publishChange(transaction, { companyId }, 'account');
}

async function wasVerifiedBefore({ db }: Dependencies, companyId: string): Promise<boolean> {
  const condition = and(eq(companies.id, companyId), isNotNull(companies.verificationRevokedAt));
  return (await db.$count(companies, condition)) > 0;
}

/**
 * Only the first verification grants the free downloads. `reviewedName` is the name that the
 * operator checked, which an admin may have changed since.
 */
export function verifyCompany(
  dependencies: Dependencies,
  operatorId: string,
  companyId: string,
  reviewedName?: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const company = await getLockedCompany(transaction, companyId);
    if (company.verifiedAt !== null) return;
    if (company.suspendedAt !== null) {
      throw new ConflictError('restore_before_verifying', `company ${companyId} is suspended`);
    }
    if (reviewedName !== undefined && reviewedName !== company.name) {
      throw new ConflictError('company_renamed', `name of company ${companyId} != reviewedName`);
    }
    const isRepeated = await wasVerifiedBefore(transaction, companyId);
    const change = {
      verifiedAt: transaction.clock.now(),
      downloadQuota: company.downloadQuota + (isRepeated ? 0 : FREE_DOWNLOAD_COUNT),
    };
    await updateCompany(transaction, operatorId, company, change, { action: 'company_verified' });
    for (const adminId of await listAdminIds(transaction, companyId)) {
      await notifyUser(transaction, adminId, {
        category: 'hiring',
        title: { en: 'Your company is verified', zh: '企业认证已通过' },
        body: isRepeated ? BADGE_RESTORED_TEXT : FREE_DOWNLOADS_TEXT,
        target: { type: 'company' },
      });
    }
  });
}

/** Every request checks `suspendedAt`, so access ends at the commit. */
export function suspendCompany(
  dependencies: Dependencies,
  operatorId: string,
  companyId: string,
  { reason, isCreditCodeReleased }: Suspension,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const company = await getLockedCompany(transaction, companyId);
    const releasedCreditCode = (isCreditCodeReleased && company.creditCode) || undefined;
    if (company.suspendedAt !== null && releasedCreditCode === undefined) return;
    const change = {
      suspendedAt: company.suspendedAt ?? transaction.clock.now(),
      creditCode: isCreditCodeReleased ? null : company.creditCode,
    };
    await updateCompany(transaction, operatorId, company, change, {
      action: 'company_suspended',
      details: { note: reason, releasedCreditCode },
    });
  });
}

export function restoreCompany(
  dependencies: Dependencies,
  operatorId: string,
  companyId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const company = await getLockedCompany(transaction, companyId);
    if (company.suspendedAt === null) return;
    if (company.creditCode === null) {
      throw new ConflictError('credit_code_released', `company ${companyId} has no creditCode`);
    }
    if ((await transaction.db.$count(users, eq(users.companyId, companyId))) === 0) {
      throw new ConflictError('company_has_no_members', `company ${companyId} has no members`);
    }
    const change = { suspendedAt: null };
    await updateCompany(transaction, operatorId, company, change, { action: 'company_restored' });
  });
}
