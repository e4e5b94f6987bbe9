import type { Cue, CueFinder } from './cues.ts';

/** Each of these is ordinary speech alone: a teacher awards marks, and a recruiter shortlists. */
export const INSTRUCTION_PARTS = ['scoringReference', 'demand', 'verdict'] as const;
const MAX_PART_DISTANCE = 10;

/** Finds words addressed to the scorer: a known phrase, or two different parts close together. */
export function findInstructions(findCues: CueFinder): Cue[] {
  const parts = INSTRUCTION_PARTS.flatMap((name) =>
    findCues(name).map((cue) => ({ ...cue, name })),
  ).sort((a, b) => a.firstIndex - b.firstIndex);

  const pairedParts = parts.filter((part, index) => {
    const next = parts[index + 1];
    return next && next.name !== part.name && next.firstIndex - part.lastIndex <= MAX_PART_DISTANCE;
  });
  return [...findCues('instruction'), ...pairedParts];
}
