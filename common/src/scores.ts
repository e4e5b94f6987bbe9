import type { Tone } from './tokens';

export type ScoreBand = 'low' | 'medium' | 'high';

const BAND_TONES = { low: 'danger', medium: 'warning', high: 'success' } as const;

export function getScoreBand(score: number): ScoreBand {
  if (score < 40) return 'low';
  return score < 70 ? 'medium' : 'high';
}

export function getScoreTone(score: number): Tone {
  return BAND_TONES[getScoreBand(score)];
}
