import { z } from 'zod';
import { Competency } from '../../domain/competency.ts';
import { PositionReference } from '../catalog/schemas.ts';

/** An application counts in every stage that it reached, also after a withdrawal. */
export const Funnel = z
  .object({ invited: z.int(), started: z.int(), completed: z.int(), shortlisted: z.int() })
  .meta({ id: 'Funnel' });
export type Funnel = z.infer<typeof Funnel>;

/** `position` covers all of the company's openings for the same platform position. */
export const AnalyticsScope = z.enum(['opening', 'position']).meta({ id: 'AnalyticsScope' });
export type AnalyticsScope = z.infer<typeof AnalyticsScope>;

export const Analytics = z
  .object({
    opening: z.object({ id: z.uuid(), title: z.string() }),
    position: PositionReference,
    /** The company's openings for this position, whatever the scope. */
    positionOpeningCount: z.int(),
    funnel: Funnel,
    /** Reports with a complete score. Only these enter the figures below. */
    completeCount: z.int(),
    partialCount: z.int(),
    typedCount: z.int(),
    flaggedCount: z.int(),
    averageScore: z.int().nullable(),
    histogram: z.array(z.object({ minScore: z.int(), maxScore: z.int(), count: z.int() })),
    competencyAverages: z.array(
      z.object({ competency: Competency, score: z.int(), reportCount: z.int() }),
    ),
  })
  .meta({ id: 'Analytics' });
export type Analytics = z.infer<typeof Analytics>;
