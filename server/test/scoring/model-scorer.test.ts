import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { createScorer } from '../../src/scoring/create-scorer.ts';
import { createModelScorer } from '../../src/scoring/model-scorer.ts';
import type { ModelServerSettings } from '../../src/scoring/model-server.ts';
import { respondWithJson, startMockModelServer, TRANSPORT_FAILURES } from './mock-model-server.ts';

const TRANSCRIPT = 'I compared the logs and replaced the valve.';
const MODEL_OUTPUT = {
  evidence: [{ criterion: 'ownership', quote: 'replaced the valve', comment: 'Your own action.' }],
  gaps: [{ criterion: 'structure', comment: 'No result.' }],
  criteria: { relevance: 80, structure: 40, specifics: 50, ownership: 70, competency: 60 },
  score: 62,
  advice: 'Say how it ended.',
  outline: ['The fault', 'The fix'],
};

function respondWithContent(content: string | null, finishReason = 'stop') {
  return respondWithJson({
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  });
}

function respondWithOutput(overrides: object = {}) {
  return respondWithContent(JSON.stringify({ ...MODEL_OUTPUT, ...overrides }));
}

function scoreTranscript(settings: ModelServerSettings) {
  return createModelScorer(settings).score(TRANSCRIPT, 'problem_solving', {
    text: 'How did you fix it?',
    language: 'en',
    keyTerms: ['valve'],
  });
}

async function captureRequest() {
  const { url, requests } = await startMockModelServer(respondWithOutput());
  await scoreTranscript({ url, model: 'local-model', apiKey: 'test-key' });
  return { ...requests[0]!, json: JSON.parse(requests[0]!.body.toString()) };
}

test('uses the rubric when no URL is set', () => {
  expect(createScorer({ url: '' }).name).toBe('rubric');
});

test('names the model when a URL is set', () => {
  expect(createScorer({ url: 'http://model.invalid', model: 'local' }).name).toBe('model:local');
});

test("returns the model's assessment", async () => {
  const { url } = await startMockModelServer(respondWithOutput());

  expect(await scoreTranscript({ url })).toEqual({
    ...MODEL_OUTPUT,
    criteria: [
      { criterion: 'relevance', score: 80 },
      { criterion: 'structure', score: 40 },
      { criterion: 'specifics', score: 50 },
      { criterion: 'ownership', score: 70 },
      { criterion: 'competency', score: 60 },
    ],
  });
});

test('requests schema-constrained JSON from the chat-completions endpoint', async () => {
  expect(await captureRequest()).toMatchObject({
    path: '/v1/chat/completions',
    headers: { authorization: 'Bearer test-key' },
    json: {
      model: 'local-model',
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'assessment',
          schema: { type: 'object', additionalProperties: false },
        },
      },
    },
  });
});

test("sends the competency's anchors in the system message", async () => {
  const { json } = await captureRequest();

  expect(json.messages[0].content).toContain(
    'Level 4 (60-79): Uses evidence to find the cause before choosing a fix.',
  );
});

test('sends the question and the transcript as JSON data in the user message', async () => {
  const { json } = await captureRequest();

  expect(JSON.parse(json.messages[1].content)).toEqual({
    question: 'How did you fix it?',
    keyTerms: ['valve'],
    transcript: TRANSCRIPT,
  });
});

test('drops a quote that is not in the transcript', async () => {
  const invented = { criterion: 'specifics', quote: 'saved 40 percent', comment: 'A figure.' };
  const evidence = [invented, ...MODEL_OUTPUT.evidence];
  const { url } = await startMockModelServer(respondWithOutput({ evidence }));

  const assessment = await scoreTranscript({ url });

  expect(assessment.evidence.map(({ quote }) => quote)).toEqual(['replaced the valve']);
});

test('rejects a reply that reached the token limit', async () => {
  const { url } = await startMockModelServer(respondWithContent('{"evidence": [', 'length'));

  await expect(scoreTranscript({ url })).rejects.toMatchObject({ code: 'truncated_response' });
});

test.each([
  { title: 'prose', respond: respondWithContent('I would give this 80.') },
  { title: 'null content', respond: respondWithContent(null) },
  { title: 'no choices', respond: respondWithJson({ choices: [] }) },
  { title: 'no score', respond: respondWithOutput({ score: undefined }) },
  { title: 'a score above 100', respond: respondWithOutput({ score: 140 }) },
  { title: 'a NUL character', respond: respondWithOutput({ advice: 'Say\u0000more.' }) },
])('rejects a reply with $title', async ({ respond }) => {
  const { url } = await startMockModelServer(respond);

  await expect(scoreTranscript({ url })).rejects.toMatchObject({ code: 'malformed_response' });
});

test.each(TRANSPORT_FAILURES)('rejects on $title', async ({ respond, expected }) => {
  const { url } = await startMockModelServer(respond);

  await expect(scoreTranscript({ url })).rejects.toMatchObject(expected);
});

test('rejects when the body does not end before the timeout', async () => {
  const { url } = await startMockModelServer((response) => response.write('{"choices":'));

  await expect(scoreTranscript({ url, timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

test('keeps the API key and the transcript out of an error', async () => {
  const { url } = await startMockModelServer(respondWithJson({}, 500));

  const error = await scoreTranscript({ url, apiKey: 'test-key' }).catch((cause: unknown) => cause);

  expect(inspect(error, { depth: null })).not.toMatch(/test-key|replaced the valve/);
});
