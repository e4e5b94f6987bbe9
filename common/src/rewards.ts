import type { RedemptionStatus } from './api/generated';
import type { Tone } from './tokens';

export const REDEMPTION_TONES: Record<RedemptionStatus, Tone> = {
  delivered: 'success',
  awaiting_shipment: 'warning',
  shipped: 'success',
  cancelled: 'neutral',
};
