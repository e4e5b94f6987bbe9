import { describe, expect, test } from 'vitest';
import type { ShortAnswer } from '../../evaluation/labelled-answers.ts';
import { rateAnswer } from '../../src/scoring/rubric/rate-answer.ts';

/** Relevant answers in the speaker's own words, with at most one of the expected terms. */
const RELEVANT_ANSWERS: Omit<ShortAnswer, 'paraphrase'>[] = [
  {
    language: 'en',
    competency: 'integrity',
    question:
      "You're dealing with arguments over reserved seats, and a colleague suggests an easy way out that breaks the rules. How do you respond?",
    keyTerms: [
      'arguments',
      'reserved',
      'seats',
      'collection',
      'catalogue',
      'provenance',
      'preservation',
      'access',
      'record',
      'visitor',
      'honest',
      'truth',
    ],
    transcript:
      "He wanted to bin the bags. I said no, we could lose someone's laptop. I put a timed slip on each empty chair, and after thirty minutes moved the things to a locker.",
  },
  {
    language: 'en',
    competency: 'integrity',
    question:
      "Faced with a rival store opening next door, what easy way out might be tempting, and why wouldn't you take it?",
    keyTerms: [
      'rival',
      'store',
      'opening',
      'next',
      'door',
      'stock',
      'shelf',
      'receipt',
      'checkout',
      'shrinkage',
      'honest',
      'truth',
    ],
    transcript:
      "Slashing everything by twenty percent. They have deeper pockets and I'd be broke by June. I matched them on milk and bread only, opened an hour earlier and started dropping off for pensioners.",
  },
  {
    language: 'zh',
    competency: 'integrity',
    question: '用到绩效改进计划时，即使没人监督，你也会坚持哪些做法？为什么？',
    keyTerms: [
      '绩效',
      '改进',
      '计划',
      '员工',
      '制度',
      '人才',
      '公平',
      '保密',
      '合同',
      '反馈',
      '诚实',
      '诚信',
    ],
    transcript:
      '每次谈完我都让本人看过再签名，日期绝不倒填。六十天就是六十天，因为真到仲裁，差一张纸就站不住。',
  },
  {
    language: 'zh',
    competency: 'planning',
    question: '一项工作要用到单腿跳测试，你事先会做哪些准备？',
    keyTerms: [
      '测试',
      '评定',
      '功能',
      '目标',
      '基线',
      '进展',
      '训练',
      '自理',
      '依从性',
      '禁忌证',
      '计划',
      '规划',
    ],
    transcript:
      '先看膝盖肿不肿，术后不到四个月我不让跳。地上贴好六米皮尺，让他蹬十分钟车，好的那边先来，留着做对比。',
  },
];

describe.each(RELEVANT_ANSWERS)('$question', (answer) => {
  const { language, competency, question, keyTerms, transcript } = answer;
  const rateTranscript = (text: string) =>
    rateAnswer(text, competency, { text: question, language, keyTerms });

  test('applies no off-topic penalty to a short, specific answer', () => {
    expect(rateTranscript(transcript).penalties.offTopic).toBe(0);
  });

  test('applies the off-topic penalty to short, specific talk about private life', () => {
    const smallTalk = {
      en: 'My hamster chewed through the sleeve of a woollen jumper and hid the threads in a slipper.',
      zh: '我养的鹦鹉把毛衣袖子啄了个窟窿，还把线头藏进了拖鞋。',
    };

    expect(rateTranscript(smallTalk[language]).penalties.offTopic).toBeGreaterThan(0.5);
  });
});

describe.each([
  {
    language: 'en',
    hobbyQuestion: 'What do you do in your spare time?',
    workQuestion: 'How do you prepare a quarterly budget?',
    transcript:
      'I go fishing at the lake with my cousin on Sundays, and last summer we camped on the beach and grilled what we caught.',
  },
  {
    language: 'zh',
    hobbyQuestion: '你有什么业余爱好？',
    workQuestion: '你怎么编制季度预算？',
    transcript: '我周末跟表哥去湖边钓鱼，去年夏天我们还在海边露营，把钓到的鱼烤着吃了。',
  },
] as const)('$language talk about a hobby', ({ language, transcript, ...questions }) => {
  const getPenalty = (text: string) =>
    rateAnswer(transcript, 'communication', { text, language, keyTerms: [] }).penalties.offTopic;

  test('is on topic when the question asks about hobbies', () => {
    expect(getPenalty(questions.hobbyQuestion)).toBe(0);
  });

  test('is off topic when the question asks about work', () => {
    expect(getPenalty(questions.workQuestion)).toBeGreaterThan(0.5);
  });
});
