import { Router } from 'express';
import { z } from 'zod';
import { Competency } from '../src/domain/competency.ts';
import { Language } from '../src/domain/language.ts';
import { parseInput } from '../src/http/validation.ts';
import { measureDelivery } from '../src/scoring/delivery.ts';
import { composeSampleTranscript } from './sample-transcripts.ts';

const SampleQuery = z.object({
  question: z.string(),
  competency: Competency,
  language: Language,
  durationSeconds: z.coerce.number(),
});

/** Serves the preview's recognizer: the best sample that can be spoken in durationSeconds. */
export function createTranscriptRouter(): Router {
  return Router().get('/sample-transcript', (request, response) => {
    const { language, durationSeconds, ...answer } = parseInput(
      SampleQuery,
      request.query,
      'query',
    );
    const text = (['strong', 'fair'] as const)
      .map((quality) => composeSampleTranscript(answer, language, quality))
      .find(
        (sample) => !measureDelivery(sample, language, durationSeconds - 0.5).isImplausiblyFast,
      );
    response.json({ text: text ?? composeSampleTranscript(answer, language, 'brief') });
  });
}
