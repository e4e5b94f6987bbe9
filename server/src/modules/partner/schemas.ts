import { z } from 'zod';
import { ApplicationSummary, Decision } from '../applications/schemas.ts';

export const PartnerApplication = ApplicationSummary.pick({
  id: true,
  name: true,
  phone: true,
  status: true,
  reportId: true,
  score: true,
  isReviewPending: true,
})
  .extend({ openingId: z.uuid(), externalId: z.string().nullable(), updatedAt: z.date() })
  .meta({ id: 'PartnerApplication' });
export type PartnerApplication = z.infer<typeof PartnerApplication>;

export const ApplicationChanges = z
  .object({
    items: z.array(PartnerApplication),
    hasMore: z.boolean(),
    /** Store it and send it with the next request, whether or not `hasMore` is set. */
    cursor: z.string(),
  })
  .meta({ id: 'ApplicationChanges' });
export type ApplicationChanges = z.infer<typeof ApplicationChanges>;

export const PartnerDecision = z.object({ decision: z.union([Decision, z.null()]) });
