import { createAccount, createCompanyAdmin } from '../../dev/factories/accounts.ts';
import { server } from './server.ts';

export const createCandidate = (options?) =>
  createAccount(server.dependencies, 'candidate', options);

export const createAdmin = (companyOptions?, accountOptions?) =>
  createCompanyAdmin(server.dependencies, companyOptions, accountOptions);

/** A recruiter in the admin's company, or with no company. */
export const createRecruiter = (admin?, options?) =>
  createAccount(server.dependencies, 'recruiter', { companyId: admin?.companyId, ...options });

export const createExpert = (options?) => createAccount(server.dependencies, 'expert', options);

export const createOperator = (options?) => createAccount(server.dependencies, 'operator', options);
