import type {
  ApplicationDetail,
  ApplicationOverview,
  OwnApplication,
  Report,
  ScoreSummary,
} from '@spotlit/common/api';

const DATE = '2026-03-02T08:00:00.000Z';
const opening = { id: 'opening-1', title: 'Senior Backend Developer' };

export const position = {
  id: 'position-1',
  title: { en: 'Backend Developer', zh: '后端开发工程师' },
};
export const company = { id: 'company-1', name: 'Harbor Light', isVerified: true };
export const score: ScoreSummary = {
  overall: 82,
  answerCount: 3,
  scoredCount: 3,
  typedCount: 0,
  flaggedCount: 0,
};

export function buildPage<Item>(...items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

export const application: ApplicationDetail = {
  id: 'application-1',
  name: 'Priya Nair',
  phone: '+8613800138000',
  status: 'completed',
  decisionVersion: 0,
  reportId: 'report-1',
  score,
  humanRating: null,
  isReviewPending: false,
  activityAt: DATE,
  opening,
  candidateId: 'candidate-1',
  decidedBy: null,
  decidedAt: null,
  reviewRequestedAt: null,
  reviewReason: null,
  ratings: [],
  ownRating: null,
};

export const overview: ApplicationOverview = {
  opening: { ...opening, status: 'open', isAccepting: true },
  totalCount: 2,
  pendingReviewCount: 1,
  statusCounts: [
    { status: 'completed', count: 1 },
    { status: 'rejected', count: 1 },
  ],
};

export const ownApplication: OwnApplication = {
  id: 'application-1',
  opening,
  company,
  status: 'completed',
  interviewId: 'interview-1',
  reportId: 'report-1',
  activityAt: DATE,
  reviewRequestedAt: null,
  reviewedAt: null,
};

export const report: Report = {
  id: 'report-1',
  interviewId: 'interview-1',
  audience: 'employer',
  language: 'en',
  candidate: { id: 'candidate-1', displayName: 'Priya Nair' },
  position,
  opening: { ...opening, company },
  score,
  competencyScores: [{ competency: 'communication', score: 82 }],
  answers: [],
  scorerName: 'rubric',
  scorerVersion: '1',
  createdAt: DATE,
};
