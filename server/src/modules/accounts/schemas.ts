import { z } from 'zod';
import { Industry } from '../../domain/industry.ts';
import { Language } from '../../domain/language.ts';
import { createTextSchema } from '../../http/validation.ts';

export const Role = z
  .enum(['candidate', 'employer_admin', 'recruiter', 'expert', 'operator'])
  .meta({ id: 'Role' });
export type Role = z.infer<typeof Role>;

/** One phone number can hold one account of each type. */
export const AccountType = z.enum(['candidate', 'employer', 'staff']).meta({ id: 'AccountType' });
export type AccountType = z.infer<typeof AccountType>;

export const NotificationCategory = z
  .enum(['reports', 'hiring', 'messages', 'orders'])
  .meta({ id: 'NotificationCategory' });
export type NotificationCategory = z.infer<typeof NotificationCategory>;

/** A number as typed or pasted. Without a country code it is read as Chinese. */
export const PhoneInput = z.string().max(64);

export const User = z
  .object({
    id: z.uuid(),
    role: Role,
    companyId: z.uuid().nullable(),
    displayName: z.string().nullable(),
    phone: z.string().nullable(),
    language: Language,
    mutedSmsCategories: z.array(NotificationCategory),
    createdAt: z.date(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof User>;

export const UserUpdate = z
  .object({
    displayName: createTextSchema(50).optional(),
    language: Language.optional(),
    mutedSmsCategories: z.array(NotificationCategory).max(10).optional(),
  })
  .meta({ id: 'UserUpdate' });
export type UserUpdate = z.infer<typeof UserUpdate>;

export const CodeRequest = z
  .object({ phone: PhoneInput, language: Language.optional() })
  .meta({ id: 'CodeRequest' });
export type CodeRequest = z.infer<typeof CodeRequest>;

export const SentCode = z
  .object({ phone: z.string(), resendAfterSec: z.int() })
  .meta({ id: 'SentCode' });
export type SentCode = z.infer<typeof SentCode>;

export const VerifyRequest = z
  .object({
    phone: PhoneInput,
    code: z.string().max(32),
    role: AccountType,
    /** The language of a new account. */
    language: Language.optional(),
  })
  .meta({ id: 'VerifyRequest' });
export type VerifyRequest = z.infer<typeof VerifyRequest>;

export const Session = z.object({ token: z.string(), user: User }).meta({ id: 'Session' });
export type Session = z.infer<typeof Session>;

export const CompanySize = z
  .enum(['1-19', '20-99', '100-499', '500-1999', '2000+'])
  .meta({ id: 'CompanySize' });
export type CompanySize = z.infer<typeof CompanySize>;

export const CompanySetup = z
  .object({
    name: createTextSchema(100),
    industry: Industry,
    size: CompanySize,
    creditCode: z.string().max(64),
  })
  .meta({ id: 'CompanySetup' });
export type CompanySetup = z.infer<typeof CompanySetup>;

export const CompanyUpdate = CompanySetup.omit({ creditCode: true }).meta({ id: 'CompanyUpdate' });
export type CompanyUpdate = z.infer<typeof CompanyUpdate>;

export const Company = z
  .object({
    id: z.uuid(),
    name: z.string(),
    creditCode: z.string().nullable(),
    industry: Industry,
    size: CompanySize,
    downloadQuota: z.int(),
    verifiedAt: z.date().nullable(),
    suspendedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Company' });
export type Company = z.infer<typeof Company>;

/** What a candidate may know of a company. */
export const CompanySummary = z
  .object({ id: z.uuid(), name: z.string(), isVerified: z.boolean() })
  .meta({ id: 'CompanySummary' });
