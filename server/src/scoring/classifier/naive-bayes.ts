import type { ClassVector } from './text-class.ts';

/** A text with fewer terms is treated as having this many. */
const MIN_TERM_COUNT = 10;
/** Terms are not independent, so the evidence grows more slowly than their number. */
const LENGTH_EXPONENT = 0.75;

/**
 * Returns how strongly a text's terms point to each class; only the differences have a meaning.
 * `termCounts` has each term's counts in the training texts, or undefined for an unknown term.
 */
export function computeClassEvidence(
  termCounts: (ClassVector | undefined)[],
  classTotals: ClassVector,
): ClassVector {
  const grandTotal = classTotals.reduce((sum, total) => sum + total);
  const norm = Math.max(termCounts.length, MIN_TERM_COUNT) ** LENGTH_EXPONENT;
  return classTotals.map((classTotal, index) => {
    const prior = classTotal / grandTotal;
    let evidence = 0;
    for (const counts of termCounts) {
      // log1p smooths each term with one more text, spread over the classes by their priors.
      const count = counts?.[index];
      if (count) evidence += Math.log1p(count / prior);
    }
    return evidence / norm;
  });
}
