import type { Dependencies } from '../../src/dependencies.ts';
import {
  createAccount,
  createCompanyAdmin,
  type Account,
  type EmployerAccount,
} from '../factories/accounts.ts';

export const DEMO_PHONES = {
  candidate: '+8613800000001',
  admin: '+8613800000002',
  recruiter: '+8613800000003',
  expert: '+8613800000004',
  operator: '+8613800000005',
};

export interface DemoAccounts {
  candidate: Account;
  admin: EmployerAccount;
  recruiter: EmployerAccount;
  expert: Account;
  operator: Account;
}

export async function createDemoAccounts(dependencies: Dependencies): Promise<DemoAccounts> {
  const admin = await createCompanyAdmin(
    dependencies,
    { downloadQuota: 5, verifiedAt: dependencies.clock.now() },
    { phone: DEMO_PHONES.admin, displayName: 'Zhao Min' },
  );
  const { companyId } = admin;
  const recruiter = await createAccount(dependencies, 'recruiter', {
    phone: DEMO_PHONES.recruiter,
    displayName: 'Daniel Wu',
    companyId,
  });
  return {
    admin,
    recruiter: { ...recruiter, companyId },
    candidate: await createAccount(dependencies, 'candidate', {
      phone: DEMO_PHONES.candidate,
      displayName: 'Lin Yue',
    }),
    expert: await createAccount(dependencies, 'expert', {
      phone: DEMO_PHONES.expert,
      displayName: 'Grace Chen',
    }),
    operator: await createAccount(dependencies, 'operator', {
      phone: DEMO_PHONES.operator,
      displayName: 'Sun Hao',
    }),
  };
}
