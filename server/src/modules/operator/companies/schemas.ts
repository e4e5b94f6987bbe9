import { z } from 'zod';
import { PageQuery } from '../../../http/pagination.ts';
import { createTextSchema } from '../../../http/validation.ts';
import { Company, CompanySummary } from '../../accounts/schemas.ts';
import { DisputeStatus } from '../../team/schemas.ts';
import { SearchQuery } from '../search.ts';

const Contact = z
  .object({ id: z.uuid(), displayName: z.string().nullable(), phone: z.string().nullable() })
  .meta({ id: 'OperatorContact' });

export const OperatorCompany = z
  .object({ ...Company.shape, admins: z.array(Contact) })
  .meta({ id: 'OperatorCompany' });
export type OperatorCompany = z.infer<typeof OperatorCompany>;

export const CompanyQuery = SearchQuery.extend({
  status: z.enum(['unverified', 'verified', 'suspended']).optional(),
});
export type CompanyQuery = z.infer<typeof CompanyQuery>;

export const VerificationQuery = z.object({
  /** The name that the operator checked. The request is refused if the company has another. */
  reviewedName: createTextSchema(100).optional(),
});

export const Suspension = z.object({
  reason: createTextSchema(500),
  /** Lets another company register the credit code. The suspension then cannot be lifted. */
  isCreditCodeReleased: z.boolean(),
});
export type Suspension = z.infer<typeof Suspension>;

export const OperatorDispute = z
  .object({
    id: z.uuid(),
    company: CompanySummary,
    claimant: Contact,
    creditCode: z.string(),
    reason: z.string(),
    status: DisputeStatus,
    createdAt: z.date(),
  })
  .meta({ id: 'OperatorDispute' });
export type OperatorDispute = z.infer<typeof OperatorDispute>;

export const DisputeQuery = PageQuery.extend({ status: DisputeStatus.default('open') });
export type DisputeQuery = z.infer<typeof DisputeQuery>;

export const DisputeOutcome = z.enum(['upheld', 'dismissed']);
export type DisputeOutcome = z.infer<typeof DisputeOutcome>;
