import type { Competency } from '../../domain/competency.ts';
import type { QuestionSource } from '../catalog/tables.ts';

export interface SelectableQuestion {
  id: string;
  competency: Competency;
  source: QuestionSource;
  topicIndex: number | null;
}

interface Draw<Question> {
  bank: Question[];
  count: number;
  /** The question ids of the candidate's last interviews for this position, newest first. */
  recentInterviews: string[][];
  /** The competencies of the custom questions that precede the draw. */
  askedCompetencies: Competency[];
  focusCompetency?: Competency;
  /** Returns a number in [0, 1). */
  random: () => number;
}

const SOURCE_ROTATION: QuestionSource[] = ['behavioural', 'topic', 'family', 'topic', 'topic'];

function compareRanks(left: number[], right: number[]): number {
  const differences = left.map((value, index) => value - (right[index] ?? 0));
  return differences.find((difference) => difference !== 0) ?? 0;
}

/**
 * Draws one question at a time. In order of priority: not seen recently (or else least recently
 * seen), a topic not yet used, the focus or the least asked competency, the source that is due.
 */
export function drawQuestions<Question extends SelectableQuestion>(
  draw: Draw<Question>,
): Question[] {
  const { recentInterviews, focusCompetency } = draw;
  const selected: Question[] = [];
  const askedCompetencies = [...draw.askedCompetencies];

  function getRank(question: Question): number[] {
    const seenIndex = recentInterviews.findIndex((ids) => ids.includes(question.id));
    const isTopicUsed =
      question.topicIndex !== null &&
      selected.some(({ topicIndex }) => topicIndex === question.topicIndex);
    const dueSource = SOURCE_ROTATION[selected.length % SOURCE_ROTATION.length];
    // An operator's question is written for this position, like a topic question.
    const source = question.source === 'operator' ? 'topic' : question.source;
    return [
      seenIndex === -1 ? 0 : recentInterviews.length - seenIndex,
      Number(isTopicUsed),
      Number(question.competency !== focusCompetency),
      askedCompetencies.filter((competency) => competency === question.competency).length,
      Number(source !== dueSource),
      draw.random(),
    ];
  }

  while (selected.length < draw.count) {
    const [best] = draw.bank
      .filter((question) => !selected.includes(question))
      .map((question) => ({ question, rank: getRank(question) }))
      .sort((left, right) => compareRanks(left.rank, right.rank));
    if (!best) break;
    selected.push(best.question);
    askedCompetencies.push(best.question.competency);
  }
  return selected;
}
