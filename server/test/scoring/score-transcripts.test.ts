import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

const VALID_LINE = JSON.stringify({
  question: 'How do you plan your week?',
  competency: 'planning',
  language: 'en',
  transcript: 'Fine.',
});

function runScript(lines: string[]) {
  const { stdout, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/score-transcripts.ts'],
    {
      cwd: new URL('../..', import.meta.url),
      env: { ...process.env, SCORER_URL: '' },
      input: lines.join('\n'),
      encoding: 'utf8',
    },
  );
  return {
    status,
    results: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
}

test('writes one result for each answer', () => {
  const result = { score: 0, evidence: [], advice: expect.any(String) };

  expect(runScript([VALID_LINE, '', VALID_LINE])).toEqual({ status: 0, results: [result, result] });
});

test('writes an error for an invalid line and continues', () => {
  expect(runScript(['{"question": 1}', VALID_LINE])).toMatchObject({
    status: 1,
    results: [{ error: expect.stringContaining('question') }, { score: 0 }],
  });
});

test('names the line that is not JSON', () => {
  expect(runScript([VALID_LINE, '', 'Fine.']).results[1]).toEqual({
    error: expect.stringMatching(/^line 3: invalid JSON/),
  });
});

test('accepts a byte order mark and CRLF line endings', () => {
  expect(runScript([`\uFEFF${VALID_LINE}\r`, `${VALID_LINE}\r`])).toMatchObject({
    status: 0,
    results: [{ score: 0 }, { score: 0 }],
  });
});
