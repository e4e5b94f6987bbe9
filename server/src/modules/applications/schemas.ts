import { z } from 'zod';
import { createTextSchema } from '../../http/validation.ts';
import { CompanySummary } from '../accounts/schemas.ts';
import { OpeningStatus } from '../openings/schemas.ts';
import { ScoreSummary } from '../reports/schemas.ts';

const MAX_DECISION_COUNT = 100;

export const Decision = z.enum(['shortlisted', 'rejected']).meta({ id: 'ApplicationDecision' });
export type Decision = z.infer<typeof Decision>;

/** The progress, or the decision on a completed application. `completed` awaits a decision. */
export const ApplicationStatus = z
  .enum(['invited', 'started', 'completed', 'shortlisted', 'rejected', 'withdrawn'])
  .meta({ id: 'ApplicationStatus' });
export type ApplicationStatus = z.infer<typeof ApplicationStatus>;

export const ApplicationSort = z
  .enum(['highest_score', 'lowest_score', 'newest', 'oldest'])
  .meta({ id: 'ApplicationSort' });
export type ApplicationSort = z.infer<typeof ApplicationSort>;

export const ApplicationFilter = z.object({
  sort: ApplicationSort.default('highest_score'),
  status: ApplicationStatus.optional(),
  /** Matches complete scores only. */
  minScore: z.coerce.number().int().min(0).max(100).optional(),
  humanReview: z.enum(['pending']).optional(),
  search: z.string().max(100).optional(),
});
export type ApplicationFilter = z.infer<typeof ApplicationFilter>;

export const ApplicationSummary = z
  .object({
    id: z.uuid(),
    /** Null once withdrawn, and for an invitation without a name. */
    name: z.string().nullable(),
    phone: z.string().nullable(),
    status: ApplicationStatus,
    decisionVersion: z.int(),
    reportId: z.uuid().nullable(),
    score: z.union([ScoreSummary, z.null()]),
    humanRating: z.number().nullable(),
    isReviewPending: z.boolean(),
    /** When the latest stage was reached. */
    activityAt: z.date(),
  })
  .meta({ id: 'ApplicationSummary' });
export type ApplicationSummary = z.infer<typeof ApplicationSummary>;

const OpeningReference = z.object({ id: z.uuid(), title: z.string() });

export const NewReport = ApplicationSummary.extend({ opening: OpeningReference }).meta({
  id: 'ApplicationNewReport',
});
export type NewReport = z.infer<typeof NewReport>;

const Colleague = z.object({ id: z.uuid(), displayName: z.string().nullable() });

export const ApplicationDetail = ApplicationSummary.extend({
  opening: OpeningReference,
  candidateId: z.uuid().nullable(),
  decidedBy: Colleague.nullable(),
  decidedAt: z.date().nullable(),
  reviewRequestedAt: z.date().nullable(),
  reviewReason: z.string().nullable(),
  ratings: z.array(z.object({ reviewer: Colleague, rating: z.int() })),
  ownRating: z.int().nullable(),
}).meta({ id: 'ApplicationDetail' });
export type ApplicationDetail = z.infer<typeof ApplicationDetail>;

export const ApplicationOverview = z
  .object({
    opening: OpeningReference.extend({ status: OpeningStatus, isAccepting: z.boolean() }),
    totalCount: z.int(),
    pendingReviewCount: z.int(),
    /** A status with no application is left out. */
    statusCounts: z.array(z.object({ status: ApplicationStatus, count: z.int() })),
  })
  .meta({ id: 'ApplicationOverview' });
export type ApplicationOverview = z.infer<typeof ApplicationOverview>;

export const DecisionChange = z
  .object({
    applicationId: z.uuid(),
    /** Null takes the decision back. */
    decision: z.union([Decision, z.null()]),
    decisionVersion: z.int32().min(0),
  })
  .meta({ id: 'ApplicationDecisionChange' });
export type DecisionChange = z.infer<typeof DecisionChange>;

export const DecisionChanges = z.object({
  changes: z
    .array(DecisionChange)
    .min(1)
    .max(MAX_DECISION_COUNT)
    .refine(
      (changes) => new Set(changes.map((change) => change.applicationId)).size === changes.length,
      'applicationId must be unique',
    ),
});

export const RatingRequest = z.object({ rating: z.int().min(1).max(5).nullable() });

export const NoteRequest = z.object({ id: z.uuid(), text: createTextSchema(2000) });
export type NoteRequest = z.infer<typeof NoteRequest>;

export const Note = z
  .object({
    id: z.uuid(),
    author: Colleague,
    isOwn: z.boolean(),
    text: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'ApplicationNote' });
export type Note = z.infer<typeof Note>;

/** The candidate's view. It holds nothing of the team's notes, ratings or ranking. */
export const OwnApplication = z
  .object({
    id: z.uuid(),
    opening: OpeningReference,
    company: CompanySummary,
    status: ApplicationStatus,
    interviewId: z.uuid().nullable(),
    reportId: z.uuid().nullable(),
    activityAt: z.date(),
    reviewRequestedAt: z.date().nullable(),
    reviewedAt: z.date().nullable(),
  })
  .meta({ id: 'OwnApplication' });
export type OwnApplication = z.infer<typeof OwnApplication>;

export const HumanReviewRequest = z.object({ reason: z.string().trim().max(500).default('') });
