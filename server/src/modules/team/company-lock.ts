import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { companies } from '../accounts/tables.ts';

/** Serializes the transactions that check a company-wide rule, such as a limit or the last admin. */
export async function lockCompany({ db }: Dependencies, companyId: string): Promise<void> {
  await db
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.id, companyId))
    .for('no key update');
}
