import { z } from 'zod';

export const PointsReason = z
  .enum(['interview', 'course', 'check_in', 'redemption', 'refund'])
  .meta({ id: 'PointsReason' });
export type PointsReason = z.infer<typeof PointsReason>;

export const PointsSummary = z
  .object({ balance: z.int(), hasCheckedInToday: z.boolean() })
  .meta({ id: 'PointsSummary' });
export type PointsSummary = z.infer<typeof PointsSummary>;

export const PointsEntry = z
  .object({ id: z.uuid(), delta: z.int(), reason: PointsReason, createdAt: z.date() })
  .meta({ id: 'PointsEntry' });
export type PointsEntry = z.infer<typeof PointsEntry>;
