import { z } from 'zod';

export const INDUSTRIES = [
  'internet',
  'business_services',
  'finance',
  'sales_marketing',
  'retail',
  'hospitality',
  'manufacturing',
  'construction',
  'real_estate',
  'transport',
  'healthcare',
  'education',
  'media',
  'sports_leisure',
  'personal_services',
  'public_service',
  'science',
  'energy',
  'environment',
  'mining',
  'agriculture',
] as const;

export const Industry = z.enum(INDUSTRIES).meta({ id: 'Industry' });
export type Industry = z.infer<typeof Industry>;
