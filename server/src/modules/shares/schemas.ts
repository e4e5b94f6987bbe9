import { z } from 'zod';
import { Industry } from '../../domain/industry.ts';
import { CompanySummary } from '../accounts/schemas.ts';
import { PositionReference } from '../catalog/schemas.ts';
import { ScoreSummary } from '../reports/schemas.ts';

/** Company names are not unique, so the industry and credit code help to tell two apart. */
export const ShareRecipient = CompanySummary.extend({
  industry: Industry,
  creditCodeSuffix: z.string().nullable(),
}).meta({ id: 'ShareRecipient' });
export type ShareRecipient = z.infer<typeof ShareRecipient>;

export const ReportShare = z
  .object({ company: CompanySummary, createdAt: z.date() })
  .meta({ id: 'ReportShare' });
export type ReportShare = z.infer<typeof ReportShare>;

export const SharedReport = z
  .object({
    id: z.uuid(),
    reportId: z.uuid(),
    candidateName: z.string().nullable(),
    position: PositionReference,
    score: ScoreSummary,
    createdAt: z.date(),
  })
  .meta({ id: 'SharedReport' });
export type SharedReport = z.infer<typeof SharedReport>;

export const ShareParams = z.object({ reportId: z.uuid(), companyId: z.uuid() });
export type ShareParams = z.infer<typeof ShareParams>;
