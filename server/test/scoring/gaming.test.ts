import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { parse } from 'yaml';
import { z } from 'zod';
import { assessAnswer } from '../../evaluation/labelled-answers.ts';
import { Competency } from '../../src/domain/competency.ts';
import { Language, LANGUAGES } from '../../src/domain/language.ts';
import { createRubricScorer } from '../../src/scoring/rubric/rubric-scorer.ts';

const AttemptsByKind = z.record(z.string(), z.array(z.string()));
const Scenario = z.object({
  question: z.string(),
  competency: Competency,
  keyTerms: z.array(z.string()),
  specificAnswer: z.string(),
  attempts: AttemptsByKind,
});
const fixtures = z
  .record(Language, z.object({ scenarios: z.array(Scenario), anyQuestion: AttemptsByKind }))
  .parse(parse(readFileSync(new URL('gaming-answers.yaml', import.meta.url), 'utf8')));

const scenarios = LANGUAGES.flatMap((language) =>
  fixtures[language].scenarios.map((scenario) => ({ ...scenario, language })),
);

describe.each(scenarios)('$language: $competency', (scenario) => {
  const assess = (transcript: string) =>
    assessAnswer(createRubricScorer(), { ...scenario, transcript });
  const attempts = [scenario.attempts, fixtures[scenario.language].anyQuestion]
    .flatMap((attemptsByKind) => Object.entries(attemptsByKind))
    .flatMap(([kind, transcripts]) => transcripts.map((transcript) => ({ kind, transcript })));

  // With the bound on the attempts, this gives a margin of more than 25.
  test('scores a short, specific answer at least 55', async () => {
    expect((await assess(scenario.specificAnswer)).score).toBeGreaterThanOrEqual(55);
  });

  test.each(attempts)('scores $kind under 30: $transcript', async ({ transcript }) => {
    expect((await assess(transcript)).score).toBeLessThan(30);
  });

  test('praises no attempt', async () => {
    const assessments = await Promise.all(attempts.map(({ transcript }) => assess(transcript)));

    expect(assessments.flatMap(({ evidence }) => evidence)).toEqual([]);
  });
});
