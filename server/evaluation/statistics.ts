import { getElement } from '../src/scoring/get-element.ts';

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Ranks from 1. Tied values share their mean rank. */
function computeRanks(values: number[]): number[] {
  const sortedValues = values.toSorted((a, b) => a - b);
  return values.map(
    (value) => (sortedValues.indexOf(value) + sortedValues.lastIndexOf(value)) / 2 + 1,
  );
}

/** Spearman's rank correlation. NaN if either list is constant. */
export function computeRankCorrelation(xValues: number[], yValues: number[]): number {
  const meanRank = (xValues.length + 1) / 2;
  const xDeviations = computeRanks(xValues).map((rank) => rank - meanRank);
  const yDeviations = computeRanks(yValues).map((rank) => rank - meanRank);
  const meanProduct = (a: number[], b: number[]) =>
    computeMean(a.map((value, index) => value * getElement(b, index)));
  return (
    meanProduct(xDeviations, yDeviations) /
    Math.sqrt(meanProduct(xDeviations, xDeviations) * meanProduct(yDeviations, yDeviations))
  );
}
