import { z } from 'zod';

export const PointsReason = z
  .enum(['interview', 'course', 'check_in', 'redemption', 'refund'])
  .meta({ id: 'PointsReason' });
export type PointsReason = z.infer<typeof PointsReason>;

export const PointsSummary = z.object({ balance: z.int() }).meta({ id: 'PointsSummary' });
export type PointsSummary = z.infer<typeof PointsSummary>;
