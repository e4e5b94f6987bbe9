import { randomInt } from 'node:crypto';
import { getOnlyRow } from '../../src/db/rows.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { computeCheckCharacter } from '../../src/modules/accounts/credit-code.ts';
import type { AccountType, Role, User } from '../../src/modules/accounts/schemas.ts';
import { createSession } from '../../src/modules/accounts/sessions.ts';
import { companies, users } from '../../src/modules/accounts/tables.ts';

export interface Account extends User {
  phone: string;
  token: string;
}

export interface EmployerAccount extends Account {
  companyId: string;
}

export type AccountOptions = Partial<Pick<User, 'displayName' | 'language' | 'companyId'>> & {
  phone?: string;
};
export type CompanyOptions = Partial<typeof companies.$inferInsert>;

const ACCOUNT_TYPES: Record<Role, AccountType> = {
  candidate: 'candidate',
  employer_admin: 'employer',
  recruiter: 'employer',
  expert: 'staff',
  operator: 'staff',
};

let nextSubscriberNumber = randomInt(10_000_000, 90_000_000);

export function generatePhone(): string {
  nextSubscriberNumber += 1;
  return `+86139${nextSubscriberNumber}`;
}

export function generateCreditCode(): string {
  const body = `91110000${String(randomInt(1e9)).padStart(9, '0')}`;
  return body + computeCheckCharacter(body);
}

/** Inserts a signed-in user. */
export async function createAccount(
  dependencies: Dependencies,
  role: Role,
  { phone = generatePhone(), ...options }: AccountOptions = {},
): Promise<Account> {
  const accountType = ACCOUNT_TYPES[role];
  const user = getOnlyRow(
    await dependencies.db
      .insert(users)
      .values({ role, accountType, phone, displayName: 'Lin Yue', language: 'en', ...options })
      .returning(),
  );
  return { ...user, phone, token: await createSession(dependencies, user.id) };
}

/** Inserts a company and its signed-in admin. */
export async function createCompanyAdmin(
  dependencies: Dependencies,
  companyOptions: CompanyOptions = {},
  accountOptions: AccountOptions = {},
): Promise<EmployerAccount> {
  const { id: companyId } = getOnlyRow(
    await dependencies.db
      .insert(companies)
      .values({
        name: 'Harbor Light Technology',
        creditCode: generateCreditCode(),
        industry: 'internet',
        size: '100-499',
        ...companyOptions,
      })
      .returning(),
  );
  const options = { displayName: 'Zhao Min', ...accountOptions, companyId };
  return { ...(await createAccount(dependencies, 'employer_admin', options)), companyId };
}
