import type { Point } from './radar';

interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Spaces `scores` evenly on a fixed 0 to 100 scale. A single score is centred. */
export function layOutTrend(scores: number[], { left, top, width, height }: Frame): Point[] {
  return scores.map((score, index) => ({
    x: left + width * (scores.length === 1 ? 0.5 : index / (scores.length - 1)),
    y: top + height * (1 - score / 100),
  }));
}
