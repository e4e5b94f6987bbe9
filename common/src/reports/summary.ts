import type { CompetencyScore, ReportAnswer, ScoreSummary } from '../api/generated';
import type { Tone } from '../tokens';

interface ScoreNote {
  /** A key of `labels.scoreNote`. */
  kind: 'partial' | 'typed' | 'flagged';
  values: { count: number; total: number };
}

/** A key of `labels.answerNote`. */
export type AnswerNote = 'unscored' | 'typed' | NonNullable<ReportAnswer['flag']>;

export const ANSWER_NOTE_TONES: Record<AnswerNote, Tone> = {
  unscored: 'warning',
  typed: 'info',
  too_short: 'danger',
  implausible_pace: 'danger',
};

/** What a reader must know beside a score. Empty for a complete, spoken, unflagged interview. */
export function listScoreNotes(score: ScoreSummary | null): ScoreNote[] {
  if (!score) return [];
  const { answerCount: total, scoredCount, typedCount, flaggedCount } = score;
  const notes: ScoreNote[] = [];
  if (scoredCount < total) notes.push({ kind: 'partial', values: { count: scoredCount, total } });
  if (typedCount > 0) notes.push({ kind: 'typed', values: { count: typedCount, total } });
  if (flaggedCount > 0) notes.push({ kind: 'flagged', values: { count: flaggedCount, total } });
  return notes;
}

export function listAnswerNotes({ score, flag, transcriptSource }: ReportAnswer): AnswerNote[] {
  const notes: AnswerNote[] = [];
  if (score === null) notes.push('unscored');
  if (transcriptSource === 'typed') notes.push('typed');
  if (flag !== null) notes.push(flag);
  return notes;
}

/** Returns null unless the scores differ. */
export function findExtremes(
  scores: CompetencyScore[],
): { strongest: CompetencyScore; weakest: CompetencyScore } | null {
  const sorted = [...scores].sort((left, right) => left.score - right.score);
  const [weakest, strongest] = [sorted.at(0), sorted.at(-1)];
  return weakest && strongest && strongest.score > weakest.score ? { strongest, weakest } : null;
}

export function countInterruptions(answers: ReportAnswer[]): number {
  return answers.reduce((sum, { content }) => sum + (content?.interruptionCount ?? 0), 0);
}
