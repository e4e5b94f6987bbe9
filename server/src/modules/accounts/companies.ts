import { and, eq, sql } from 'drizzle-orm';
import { prepareOnce } from '../../db/prepare.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, getRowOrNotFound, NotFoundError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { subscribeToCompany } from '../../realtime/connections.ts';
import { lockCompany } from '../team/company-lock.ts';
import { parseCreditCode } from './credit-code.ts';
import type { Company, CompanySetup, CompanyUpdate } from './schemas.ts';
import { lockUser } from './service.ts';
import { companies, users } from './tables.ts';

const getCompanyQuery = prepareOnce((db) =>
  db
    .select()
    .from(companies)
    .where(eq(companies.id, sql.placeholder('companyId')))
    .prepare('get_company'),
);

export async function getCompany({ db }: Dependencies, companyId: string | null): Promise<Company> {
  if (companyId === null) throw new NotFoundError('company');
  const rows = await getCompanyQuery(db).execute({ companyId });
  return getRowOrNotFound(rows, 'company');
}

export async function listAdminIds({ db }: Dependencies, companyId: string): Promise<string[]> {
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.companyId, companyId), eq(users.role, 'employer_admin')));
  return admins.map(({ id }) => id);
}

/** Makes `userId` the admin. A repeated request returns the company that the first one created. */
export function createCompany(
  dependencies: Dependencies,
  userId: string,
  setup: CompanySetup,
): Promise<Company> {
  const creditCode = parseCreditCode(setup.creditCode);
  return runInTransaction(dependencies, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.companyId !== null) {
      const existingCompany = await getCompany(transaction, user.companyId);
      if (existingCompany.creditCode === creditCode) return existingCompany;
      throw new ConflictError('already_in_company', `user ${userId} already has a company`);
    }

    const [company] = await transaction.db
      .insert(companies)
      .values({ ...setup, creditCode, createdAt: transaction.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!company) throw new ConflictError('credit_code_taken', 'creditCode is already registered');

    await transaction.db
      .update(users)
      .set({ companyId: company.id, role: 'employer_admin' })
      .where(eq(users.id, userId));
    subscribeToCompany(transaction, userId, company.id);
    publishChange(transaction, { userId }, 'account');
    return company;
  });
}

/** The badge vouches for the name, so a new name revokes the verification. */
export function updateCompany(
  dependencies: Dependencies,
  companyId: string,
  { name, industry, size }: CompanyUpdate,
): Promise<Company> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockCompany(transaction, companyId);
    const company = await getCompany(transaction, companyId);
    const isRevoked = company.verifiedAt !== null && name !== company.name;
    const revocation = { verifiedAt: null, verificationRevokedAt: transaction.clock.now() };
    const rows = await transaction.db
      .update(companies)
      .set({ name, industry, size, ...(isRevoked && revocation) })
      .where(eq(companies.id, companyId))
      .returning();
    publishChange(transaction, { companyId }, 'company');
    return getRowOrNotFound(rows, 'company');
  });
}
