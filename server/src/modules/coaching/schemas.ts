import { z } from 'zod';
import { Competency } from '../../domain/competency.ts';
import { PositionReference } from '../catalog/schemas.ts';
import { ScoreSummary } from '../reports/schemas.ts';

/** The weakest competency, and a position whose question bank covers it. */
export const CoachingFocus = z
  .object({ competency: Competency, score: z.int(), position: PositionReference })
  .meta({ id: 'CoachingFocus' });
export type CoachingFocus = z.infer<typeof CoachingFocus>;

const CoachingPoint = z
  .object({ reportId: z.uuid(), score: z.int(), createdAt: z.date() })
  .meta({ id: 'CoachingPoint' });
export type CoachingPoint = z.infer<typeof CoachingPoint>;

const CoachingTrend = z
  .object({
    /** Oldest first, and never empty. */
    points: z.array(CoachingPoint),
    /** The rounded mean of the last three points. */
    recentScore: z.int(),
    /** The last point minus the first. Null for a single point. */
    change: z.int().nullable(),
  })
  .meta({ id: 'CoachingTrend' });
export type CoachingTrend = z.infer<typeof CoachingTrend>;

const CompetencyTrend = z
  .object({ competency: Competency, ...CoachingTrend.shape })
  .meta({ id: 'CoachingCompetencyTrend' });
export type CompetencyTrend = z.infer<typeof CompetencyTrend>;

export const CoachingProgress = z
  .object({
    /** Partial scores are left out. Null without a complete one. */
    overall: CoachingTrend.or(z.null()),
    /** Lowest `recentScore` first. */
    competencies: z.array(CompetencyTrend),
    focus: CoachingFocus.or(z.null()),
  })
  .meta({ id: 'CoachingProgress' });
export type CoachingProgress = z.infer<typeof CoachingProgress>;

const PreviousAttempt = z
  .object({
    reportId: z.uuid(),
    createdAt: z.date(),
    score: ScoreSummary,
    /** Null if either score is partial. */
    overallChange: z.int().nullable(),
    /** Only the competencies that both attempts scored. */
    competencyChanges: z.array(z.object({ competency: Competency, change: z.int() })),
  })
  .meta({ id: 'CoachingPreviousAttempt' });
export type PreviousAttempt = z.infer<typeof PreviousAttempt>;

export const ReportCoaching = z
  .object({ previousAttempt: PreviousAttempt.or(z.null()), focus: CoachingFocus.or(z.null()) })
  .meta({ id: 'ReportCoaching' });
export type ReportCoaching = z.infer<typeof ReportCoaching>;
