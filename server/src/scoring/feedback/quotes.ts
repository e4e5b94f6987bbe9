import type { SignalName, Signals } from '../rubric/signals.ts';
import { getSpanText, splitClauses } from './clauses.ts';

/** A clause of the transcript, with the signals that start in it. */
export interface Quote {
  text: string;
  /** Where the clause ends, from 0 at the start of the answer to 1 at its end. */
  relativeEnd: number;
  signalTexts: Partial<Record<SignalName, string[]>>;
}

export function listQuotes(transcript: string, { tokens, spans, language }: Signals): Quote[] {
  const quoteByTokenIndex: Quote[] = Array(tokens.length);
  const quotes = splitClauses(tokens, transcript, language).map((clause) => {
    const quote: Quote = {
      text: getSpanText(clause, tokens, transcript),
      relativeEnd: (clause.lastIndex + 1) / tokens.length,
      signalTexts: {},
    };
    quoteByTokenIndex.fill(quote, clause.firstIndex, clause.lastIndex + 1);
    return quote;
  });

  for (const name of Object.keys(spans) as SignalName[]) {
    for (const span of spans[name]) {
      const quote = quoteByTokenIndex[span.firstIndex];
      if (quote) (quote.signalTexts[name] ??= []).push(getSpanText(span, tokens, transcript));
    }
  }
  return quotes;
}

export function countSignals(quote: Quote, ...names: SignalName[]): number {
  return names.reduce((count, name) => count + (quote.signalTexts[name]?.length ?? 0), 0);
}
