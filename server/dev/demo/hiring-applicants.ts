import type { Decision } from '../../src/modules/applications/schemas.ts';
import type { InterviewOptions } from '../factories/interviews.ts';

export interface DemoApplicant {
  displayName: string;
  daysAgo: number;
  interview: InterviewOptions;
  decision?: Decision;
  rating?: number;
  note?: string;
  reviewReason?: string;
  isWithdrawn?: boolean;
}

const STRONG: InterviewOptions = { qualities: ['strong'] };
const GOOD: InterviewOptions = { qualities: ['strong', 'fair', 'strong'] };
const MIXED: InterviewOptions = { qualities: ['fair', 'strong', 'fair'] };
const UNEVEN: InterviewOptions = { qualities: ['strong', 'weak', 'strong'] };
const FAIR: InterviewOptions = { qualities: ['fair'] };
const THIN: InterviewOptions = { qualities: ['fair', 'weak', 'fair'] };
const WEAK: InterviewOptions = { qualities: ['weak', 'weak', 'fair'] };

const PARTIAL: InterviewOptions = {
  transcripts: [
    'Last year our order service timed out at peak. I profiled the slow query, added an index and cut the response time from 4 seconds to 300 milliseconds.',
    null,
    'I wrote down both options, asked the team to test each for a day, and we chose the simpler one. We shipped on time.',
  ],
};

function inChinese(interview: InterviewOptions): InterviewOptions {
  return { ...interview, language: 'zh' };
}

export const CURRENT_APPLICANTS: DemoApplicant[] = [
  {
    displayName: '陈思远',
    daysAgo: 9,
    interview: inChinese(STRONG),
    decision: 'shortlisted',
    rating: 5,
    note: 'Traces problems to the root cause. Ask about on-call experience in the next round.',
  },
  { displayName: 'Priya Nair', daysAgo: 8, interview: GOOD, decision: 'shortlisted', rating: 4 },
  { displayName: '赵一鸣', daysAgo: 8, interview: inChinese(WEAK), decision: 'rejected' },
  { displayName: 'Marcus Tan', daysAgo: 7, interview: THIN, decision: 'rejected', rating: 2 },
  { displayName: '王雨桐', daysAgo: 6, interview: inChinese(GOOD), decision: 'shortlisted' },
  { displayName: '何静', daysAgo: 6, interview: inChinese(FAIR), isWithdrawn: true },
  { displayName: '欧阳子墨', daysAgo: 5, interview: inChinese(MIXED) },
  { displayName: 'Sofia Almeida', daysAgo: 4, interview: UNEVEN },
  { displayName: '刘博文', daysAgo: 4, interview: inChinese(FAIR) },
  { displayName: 'Kevin Zhou', daysAgo: 3, interview: PARTIAL },
  { displayName: '周嘉怡', daysAgo: 3, interview: { ...inChinese(GOOD), source: 'typed' } },
  {
    displayName: 'Hannah Lindqvist',
    daysAgo: 2,
    interview: MIXED,
    reviewReason: 'The transcript of my second answer missed most of the technical terms.',
  },
  { displayName: '孙浩然', daysAgo: 2, interview: inChinese(THIN) },
  { displayName: 'Ethan Park', daysAgo: 1, interview: STRONG },
  { displayName: '吴佳琪', daysAgo: 0, interview: inChinese(UNEVEN) },
];

export const PAST_APPLICANTS: DemoApplicant[] = [
  { displayName: '郑凯', daysAgo: 24, interview: inChinese(GOOD), decision: 'shortlisted' },
  { displayName: 'Olivia Huang', daysAgo: 22, interview: FAIR, decision: 'rejected' },
  { displayName: '马晓东', daysAgo: 21, interview: inChinese(WEAK), decision: 'rejected' },
];

export const STARTED_NAMES = ['林子涵', 'Arjun Mehta'];

export const INVITED_NAMES = ['黄诗涵', 'Noah Fischer', '高志强', '许文博'];
