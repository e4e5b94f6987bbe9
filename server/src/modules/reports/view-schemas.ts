import { z } from 'zod';
import { Competency } from '../../domain/competency.ts';
import { Language } from '../../domain/language.ts';
import { Assessment } from '../../scoring/scorer.ts';
import { CompanySummary } from '../accounts/schemas.ts';
import { PositionReference } from '../catalog/schemas.ts';
import { TranscriptSource } from '../interviews/schemas.ts';
import { CompetencyScore, ScoreSummary } from './schemas.ts';

/** `employer` is the opening's company. `external` is another company, or an expert. */
export const ReportAudience = z
  .enum(['candidate', 'employer', 'external'])
  .meta({ id: 'ReportAudience' });
export type ReportAudience = z.infer<typeof ReportAudience>;

const AnswerContent = z
  .object({
    question: z.string(),
    transcript: z.string(),
    durationSec: z.number(),
    retakeUsed: z.boolean(),
    interruptionCount: z.int(),
    assessment: z.union([Assessment, z.null()]),
    /** Coaching for the candidate. It never enters a score, and nobody else receives it. */
    delivery: z
      .object({
        unitsPerMinute: z.number(),
        pace: z.enum(['slow', 'steady', 'fast']),
        fillerCount: z.int(),
      })
      .nullable(),
    /** Signed paths, relative to the API's origin. */
    videoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
  })
  .meta({ id: 'AnswerContent' });
export type AnswerContent = z.infer<typeof AnswerContent>;

export const ReportAnswer = z
  .object({
    id: z.uuid(),
    index: z.int(),
    competency: Competency,
    isCustom: z.boolean(),
    /** Null if the answer has no transcript. */
    score: z.int().nullable(),
    flag: z.enum(['too_short', 'implausible_pace']).nullable(),
    transcriptSource: TranscriptSource,
    /** Null for another company's custom question. */
    content: z.union([AnswerContent, z.null()]),
  })
  .meta({ id: 'ReportAnswer' });
export type ReportAnswer = z.infer<typeof ReportAnswer>;

export const Report = z
  .object({
    id: z.uuid(),
    interviewId: z.uuid(),
    audience: ReportAudience,
    language: Language,
    candidate: z.object({ id: z.uuid(), displayName: z.string().nullable() }),
    position: PositionReference,
    opening: z.object({ id: z.uuid(), title: z.string(), company: CompanySummary }).nullable(),
    score: ScoreSummary,
    competencyScores: z.array(CompetencyScore),
    answers: z.array(ReportAnswer),
    scorerName: z.string(),
    scorerVersion: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof Report>;
