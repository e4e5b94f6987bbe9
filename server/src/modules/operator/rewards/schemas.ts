import { z } from 'zod';
import { createTextSchema } from '../../../http/validation.ts';
import { RewardDefinition } from '../../rewards/schemas.ts';

export const OperatorReward = z
  .object({ ...RewardDefinition.shape, id: z.uuid(), isListed: z.boolean() })
  .meta({ id: 'OperatorReward' });
export type OperatorReward = z.infer<typeof OperatorReward>;

export const RewardInput = z
  .object({
    ...RewardDefinition.shape,
    isListed: z.boolean(),
    /** The stock that the operator saw, so that a save never undoes a redemption made since. */
    previousStock: z.int32().optional(),
  })
  .meta({ id: 'OperatorRewardInput' });
export type RewardInput = z.infer<typeof RewardInput>;

export const GiftSettlement = z.object({
  status: z.enum(['shipped', 'cancelled']),
  /** The carrier and tracking number, or the reason. The user sees it. */
  note: createTextSchema(200),
});
export type GiftSettlement = z.infer<typeof GiftSettlement>;
