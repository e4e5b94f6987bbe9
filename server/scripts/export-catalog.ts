import { pipeline } from 'node:stream/promises';
import { composePositions } from '../src/modules/catalog/composer.ts';
import { readCatalogSource } from '../src/modules/catalog/source.ts';

function* generateLines(): Generator<string> {
  for (const position of composePositions(readCatalogSource())) {
    const { code, industry, title, aliases, competencies } = position;
    const questions = position.questions.map(({ competency, text, keyTerms }) => ({
      competency,
      text,
      keyTerms,
    }));
    yield `${JSON.stringify({ code, industry, title, aliases, competencies, questions })}\n`;
  }
}

await pipeline(generateLines, process.stdout).catch((error: NodeJS.ErrnoException) => {
  // A reader such as `head` may close the pipe early.
  if (error.code !== 'EPIPE') throw error;
});
