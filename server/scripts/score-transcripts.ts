// Reads one JSON answer per line on stdin and writes one JSON result per line on stdout.
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { Competency } from '../src/domain/competency.ts';
import { Language } from '../src/domain/language.ts';
import { MAX_TRANSCRIPT_LENGTH } from '../src/modules/interviews/schemas.ts';
import { createScorer } from '../src/scoring/create-scorer.ts';

const InputLine = z.object({
  question: z.string(),
  competency: Competency,
  language: Language,
  transcript: z.string().max(MAX_TRANSCRIPT_LENGTH),
  keyTerms: z.array(z.string()).default([]),
});

const scorer = createScorer({
  url: process.env.SCORER_URL,
  model: process.env.SCORER_MODEL,
  apiKey: process.env.SCORER_API_KEY,
});

async function scoreLine(line: string) {
  // `trim` also removes a byte order mark.
  const { question, competency, language, transcript, keyTerms } = InputLine.parse(
    JSON.parse(line.trim()),
  );
  const { score, evidence, advice } = await scorer.score(transcript, competency, {
    text: question,
    language,
    keyTerms,
  });
  return { score, evidence, advice };
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  if (error instanceof SyntaxError) return `invalid JSON: ${error.message}`;
  return error instanceof Error ? error.message : String(error);
}

let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin })) {
  lineNumber += 1;
  if (line.trim() === '') continue;
  try {
    console.log(JSON.stringify(await scoreLine(line)));
  } catch (error) {
    // An error line keeps the output aligned with the input, without a substitute score.
    const message = `line ${lineNumber}: ${describeError(error)}`;
    console.log(JSON.stringify({ error: message }));
    console.error(message);
    process.exitCode = 1;
  }
}
