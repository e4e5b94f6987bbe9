import type {
  City,
  DownloadedProfile,
  PoolCard,
  PoolProfile,
  PoolReportOption,
} from '@spotlit/common/api';

const createdAt = '2026-03-02T08:00:00.000Z';
const position = { id: 'position-id', title: { en: 'ICU Nurse', zh: '重症监护护士' } };
const score = { overall: 82, answerCount: 3, scoredCount: 3, typedCount: 0, flaggedCount: 0 };

export const beijing: City = { code: 'beijing', name: { en: 'Beijing', zh: '北京' } };

export const reportOption: PoolReportOption = {
  id: 'report-id',
  position,
  score,
  thumbnailUrl: null,
  createdAt,
};

export const outsiderProfile: PoolProfile = {
  status: 'out',
  initial: 'L',
  cityCode: null,
  experienceYears: 0,
  headline: '',
  skills: [],
  pinnedReport: null,
  consentGrantedAt: null,
};

export const memberProfile: PoolProfile = {
  ...outsiderProfile,
  status: 'listed',
  cityCode: 'beijing',
  pinnedReport: reportOption,
  consentGrantedAt: createdAt,
};

export const card: PoolCard = {
  id: 'card-id',
  initial: 'L',
  position,
  city: beijing,
  experienceYears: 4,
  headline: 'Calm on night shifts',
  skills: ['Triage'],
  score,
  thumbnailUrl: null,
  interviewedAt: createdAt,
  downloadId: null,
};

export const downloadedProfile: DownloadedProfile = {
  ...card,
  id: 'download-id',
  cardId: 'card-id',
  candidateId: 'candidate-id',
  displayName: 'Lin Yue',
  phone: '+8613800138000',
  resume: {
    summary: 'Nine years in intensive care.',
    experience: [],
    education: [],
    projects: [],
    skills: [],
  },
  hasVideoAccess: true,
  savedAt: createdAt,
  report: {
    id: 'report-id',
    interviewId: 'interview-id',
    audience: 'external',
    language: 'en',
    candidate: { id: 'candidate-id', displayName: 'Lin Yue' },
    position,
    opening: null,
    score,
    competencyScores: [{ competency: 'teamwork', score: 82 }],
    answers: [],
    scorerName: 'rubric',
    scorerVersion: '1',
    createdAt,
  },
};

export function createPage<Item>(...items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}
