import { z } from 'zod';
import { City, CityCode } from '../../domain/city.ts';
import { createTextSchema } from '../../http/validation.ts';
import { CompanySummary } from '../accounts/schemas.ts';
import { PositionReference } from '../catalog/schemas.ts';
import { ScoreSummary } from '../reports/schemas.ts';
import { Report } from '../reports/view-schemas.ts';
import { ResumeSections } from '../resumes/schemas.ts';

export const PoolProfileUpdate = z
  .object({
    cityCode: CityCode,
    experienceYears: z.int().min(0).max(60),
    headline: z.string().trim().max(80),
    skills: z.array(createTextSchema(40)).max(12),
    /** The previewed report. Null keeps the pinned one, if any. */
    reportId: z.uuid().nullable(),
  })
  .meta({ id: 'PoolProfileUpdate' });
export type PoolProfileUpdate = z.infer<typeof PoolProfileUpdate>;

export const PoolReportOption = z
  .object({
    id: z.uuid(),
    position: PositionReference,
    score: ScoreSummary,
    thumbnailUrl: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'PoolReportOption' });
export type PoolReportOption = z.infer<typeof PoolReportOption>;

export const PoolProfile = z
  .object({
    /** `hidden`: the candidate is opted in, but deleted the pinned report. */
    status: z.enum(['out', 'awaiting_report', 'hidden', 'listed']),
    initial: z.string(),
    cityCode: z.string().nullable(),
    experienceYears: z.int(),
    headline: z.string(),
    skills: z.array(z.string()),
    pinnedReport: z.union([PoolReportOption, z.null()]),
    consentGrantedAt: z.date().nullable(),
  })
  .meta({ id: 'PoolProfile' });
export type PoolProfile = z.infer<typeof PoolProfile>;

export const PoolDownloader = z
  .object({ company: CompanySummary, isBlocked: z.boolean(), downloadedAt: z.date() })
  .meta({ id: 'PoolDownloader' });
export type PoolDownloader = z.infer<typeof PoolDownloader>;

/** In years. */
export const ExperienceBand = z
  .enum(['0', '1-2', '3-5', '6-9', '10+'])
  .meta({ id: 'ExperienceBand' });
export type ExperienceBand = z.infer<typeof ExperienceBand>;

export const PoolFilters = z.object({
  keyword: z.string().trim().max(60).optional(),
  positionId: z.uuid().optional(),
  cityCode: CityCode.optional(),
  experience: ExperienceBand.optional(),
  minScore: z.coerce.number().int().min(0).max(100).optional(),
});
export type PoolFilters = z.infer<typeof PoolFilters>;

const CardDetails = z.object({
  position: PositionReference,
  city: City,
  experienceYears: z.int(),
  headline: z.string(),
  skills: z.array(z.string()),
  score: ScoreSummary,
});

/** All that an employer receives before Download. */
export const PoolCard = z
  .object({
    ...CardDetails.shape,
    id: z.uuid(),
    initial: z.string(),
    thumbnailUrl: z.string().nullable(),
    interviewedAt: z.date(),
    /** Set if the viewer's company has downloaded the candidate. */
    downloadId: z.uuid().nullable(),
  })
  .meta({ id: 'PoolCard' });
export type PoolCard = z.infer<typeof PoolCard>;

/** What the card has in common with the closest search or opening. */
export const RecommendationReason = z
  .object({
    source: z.enum(['search', 'opening']),
    matchesPosition: z.boolean(),
    matchesCity: z.boolean(),
    /** The search's minimum score, if the card reaches it. */
    minScore: z.int().nullable(),
  })
  .meta({ id: 'RecommendationReason' });
export type RecommendationReason = z.infer<typeof RecommendationReason>;

export const Recommendation = z
  .object({ card: PoolCard, reason: RecommendationReason })
  .meta({ id: 'Recommendation' });
export type Recommendation = z.infer<typeof Recommendation>;

export const SavedCandidate = z
  .object({
    ...CardDetails.shape,
    /** The download's id. */
    id: z.uuid(),
    displayName: z.string().nullable(),
    savedAt: z.date(),
  })
  .meta({ id: 'SavedCandidate' });
export type SavedCandidate = z.infer<typeof SavedCandidate>;

export const DownloadedProfile = z
  .object({
    ...SavedCandidate.shape,
    candidateId: z.uuid(),
    phone: z.string().nullable(),
    resume: z.union([ResumeSections, z.null()]),
    report: Report,
    /** False once the candidate has deleted the report, left the pool or blocked the company. */
    hasVideoAccess: z.boolean(),
    /** The candidate's current card. Null if the company cannot see one. */
    cardId: z.uuid().nullable(),
  })
  .meta({ id: 'DownloadedProfile' });
export type DownloadedProfile = z.infer<typeof DownloadedProfile>;

export type DownloadSnapshot = z.infer<typeof CardDetails> &
  Pick<DownloadedProfile, 'displayName' | 'phone' | 'resume'> & {
    report: Omit<Report, 'createdAt'> & { createdAt: string };
  };
