import { expect, test } from 'vitest';
import { createRubricScorer } from '../../src/scoring/rubric/rubric-scorer.ts';
import type { ScoringQuestion } from '../../src/scoring/scorer.ts';

const QUESTION: ScoringQuestion = {
  text: 'Tell me about a time you fixed a machine. What did you do?',
  language: 'en',
  keyTerms: ['machine', 'bearing', 'vibration', 'lockout', 'downtime'],
};
const CHINESE_QUESTION: ScoringQuestion = {
  text: '讲一次你修好设备的经历，你是怎么做的？',
  language: 'zh',
  keyTerms: ['设备', '轴承', '振动', '挂牌', '停机'],
};
const ACTIONS =
  'Last winter the conveyor kept jamming on the night shift. I measured the vibration at 4 points and traced it to a worn bearing. I replaced the bearing and realigned the shaft.';
const RESULT = 'Downtime fell from 6 hours a week to zero.';

function assess(transcript: string, question = QUESTION) {
  return createRubricScorer().score(transcript, 'problem_solving', question);
}

test('quotes the result of an answer', async () => {
  const { evidence } = await assess(`${ACTIONS} ${RESULT}`);

  expect(evidence.at(-1)).toEqual({
    criterion: 'structure',
    quote: 'Downtime fell from 6 hours a week to zero',
    comment: 'You say how it turned out, so the listener can judge whether your approach worked.',
  });
});

test('cuts a quote at a clause boundary when there is no punctuation', async () => {
  const { evidence } = await assess(ACTIONS.replaceAll('.', ''));

  expect(evidence.map(({ quote }) => quote)).toContain(
    'I measured the vibration at 4 points and traced it to a worn bearing',
  );
});

test('keeps the filler words and the pronouns of a Chinese quote', async () => {
  const transcript =
    '去年冬天传送带老是卡住。我请她嗯测了四个点的振动，查出是轴承磨损。我换了轴承，停机从每周六小时降到了零。';

  const { evidence } = await assess(transcript, CHINESE_QUESTION);

  expect(evidence.map(({ quote }) => quote)).toContain('我请她嗯测了四个点的振动');
});

test('asks for the result when an example has none', async () => {
  const { advice } = await assess(ACTIONS);

  expect(advice).toBe(
    "End with what changed because of you, with a number or someone's reaction if you have one.",
  );
});

test('points out an answer that says "we" throughout', async () => {
  const { gaps } = await assess(`${ACTIONS.replaceAll('I ', 'We ')} ${RESULT}`);

  expect(gaps[0]?.comment).toBe('You mostly say “we”, so your own part is hard to pick out.');
});

test('gives one gap for a text that is not an answer', async () => {
  const { gaps } = await assess(`${RESULT} `.repeat(5));

  expect(gaps.map(({ comment }) => comment)).toEqual([
    'Much of the answer repeats itself, and a point counts only once.',
  ]);
});

test('scores an empty transcript 0 with no praise', async () => {
  expect(await assess('')).toMatchObject({ score: 0, evidence: [] });
});

test('lowers the score when an answer is padded with general talk', async () => {
  const padding =
    'I think it is very important to work hard and stay positive, and I always try my best.';

  const plain = await assess(`${ACTIONS} ${RESULT}`);
  const padded = await assess(`${ACTIONS} ${RESULT} ${padding}`);

  expect(padded.score).toBeLessThan(plain.score);
});

test("builds the outline from the question's subject, its key terms and the competency", async () => {
  expect((await assess('')).outline).toEqual([
    'Pick one real example: a time you fixed a machine. Say when it was and what was at stake.',
    'Walk through two or three things that you did yourself, and why.',
    'Use the terms of the job where they fit, such as “bearing”, “vibration” and “lockout”.',
    'Explain how you narrowed down the cause and why you chose that fix.',
    'End with the result, in numbers if you can, and what you have done differently since.',
  ]);
});

test.each([
  [
    'en',
    'A pump starts to leak. What do you do?',
    'Start with what matters most in this situation: “A pump starts to leak”.',
  ],
  ['en', 'Why do bearings fail?', 'Open with a one-sentence reply to “Why do bearings fail”.'],
  [
    'zh',
    '讲一次你修好设备的经历，你是怎么做的？',
    '围绕“你修好设备”选一件真事，交代时间、场合和难点。',
  ],
  ['zh', '如果水泵突然漏水，你会怎么办？', '针对“水泵突然漏水”，先用一句话点明最要紧的是什么。'],
] as const)('opens the %s outline of "%s" with its subject', async (language, text, expected) => {
  const { outline } = await assess('', { text, language, keyTerms: [] });

  expect(outline[0]).toBe(expected);
});

test.each(['', 'Um.', 'Fine.'])('tells the answer "%s" that it holds too little', async (text) => {
  const { gaps } = await assess(text);

  expect(gaps[0]?.comment).toBe('There is too little here to show your problem solving.');
});

test.each(['还行', '团队合作'])(
  'tells the Chinese answer "%s" that it holds too little',
  async (text) => {
    const { gaps } = await assess(text, CHINESE_QUESTION);

    expect(gaps[0]?.comment).toMatch(/^回答的实际内容太少/);
  },
);
