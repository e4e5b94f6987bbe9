interface TranscriptSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `transcript` at the first occurrence of each quote. Overlapping quotes merge. */
export function highlightQuotes(transcript: string, quotes: string[]): TranscriptSegment[] {
  const highlightFlags = new Array<boolean>(transcript.length).fill(false);
  for (const quote of quotes) {
    const start = transcript.indexOf(quote);
    if (start !== -1) highlightFlags.fill(true, start, start + quote.length);
  }

  const segments: TranscriptSegment[] = [];
  for (const [index, isHighlighted] of highlightFlags.entries()) {
    const segment = segments.at(-1);
    if (segment?.isHighlighted === isHighlighted) segment.text += transcript.charAt(index);
    else segments.push({ text: transcript.charAt(index), isHighlighted });
  }
  return segments;
}
