import type { Opening } from '../api/generated';
import type { Tone } from '../tokens';

type OpeningState = 'open' | 'expired' | 'closed';

export const OPENING_STATE_TONES: Record<OpeningState, Tone> = {
  open: 'success',
  expired: 'warning',
  closed: 'neutral',
};

export function getOpeningState({
  status,
  isAccepting,
}: Pick<Opening, 'status' | 'isAccepting'>): OpeningState {
  if (status === 'closed') return 'closed';
  return isAccepting ? 'open' : 'expired';
}
