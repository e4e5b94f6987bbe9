import { extractFeatures, type TermLookup } from '../src/scoring/classifier/features.ts';
import type { ClassifierModel, TermTable } from '../src/scoring/classifier/model.ts';
import { extractTerms, TermKind, type Terms } from '../src/scoring/classifier/terms.ts';
import { createClassVector, type ClassVector } from '../src/scoring/classifier/text-class.ts';
import { getElement } from '../src/scoring/get-element.ts';
import type { Example } from './examples.ts';
import { fitWeights } from './fit-weights.ts';
import { PERSON_NAMES } from './person-names.ts';

/** A term that fewer texts use is left out of the model. */
const MIN_TEXT_COUNTS: Record<TermKind, number> = {
  word: 1,
  character: 1,
  wordPair: 2,
  pattern: 2,
};

interface CountedText extends Example {
  terms: Terms;
}

function isFrequent(kind: TermKind, counts: ClassVector): boolean {
  return counts.reduce((sum, count) => sum + count) >= MIN_TEXT_COUNTS[kind];
}

function countTerms(kind: TermKind, texts: CountedText[]): TermTable {
  const counts = new Map<string, ClassVector>();
  // Starting from 1 keeps every prior above 0 for a kind that a language lacks.
  const classTotals = createClassVector().fill(1);
  for (const { terms, classIndex } of texts) {
    for (const term of terms[kind]) {
      if (term.split(' ').some((word) => PERSON_NAMES.has(word))) continue;
      const termCounts = counts.get(term) ?? createClassVector();
      counts.set(term, termCounts.with(classIndex, getElement(termCounts, classIndex) + 1));
      classTotals[classIndex] = getElement(classTotals, classIndex) + 1;
    }
  }
  const frequentTerms = [...counts].filter(([, termCounts]) => isFrequent(kind, termCounts));
  return { counts: new Map(frequentTerms), classTotals };
}

/** Takes a text's own use out of the counts, so that its features look like those of a new text. */
function createLeaveOneOutLookup(
  termTables: ClassifierModel['termTables'],
  { terms, classIndex }: CountedText,
): TermLookup {
  return (kind, term) => {
    const counts = termTables[kind].counts.get(term);
    if (!counts || !terms[kind].has(term)) return counts;
    const otherCounts = counts.with(classIndex, getElement(counts, classIndex) - 1);
    return isFrequent(kind, otherCounts) ? otherCounts : undefined;
  };
}

export function trainModel(examples: Example[]): ClassifierModel {
  const texts = examples.map((example) => ({
    ...example,
    terms: extractTerms(example.signalsWithKeyTerms),
  }));
  const termTables = Object.fromEntries(
    TermKind.options.map((kind) => [kind, countTerms(kind, texts)]),
  ) as ClassifierModel['termTables'];

  const weights = fitWeights(
    texts.flatMap((text) =>
      [text.signalsWithKeyTerms, text.signalsWithoutKeyTerms].map((signals) => ({
        classIndex: text.classIndex,
        features: extractFeatures(
          signals,
          text.questionKind,
          termTables,
          createLeaveOneOutLookup(termTables, text),
        ),
      })),
    ),
  );
  return { weights, termTables };
}
