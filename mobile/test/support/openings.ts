import type { Company, Invite, Opening } from '@spotlit/common/api';

export const company: Company = {
  id: 'company-id',
  name: 'Farsail',
  creditCode: '911522010783762860',
  industry: 'internet',
  size: '20-99',
  downloadQuota: 5,
  verifiedAt: null,
  suspendedAt: null,
  createdAt: '2026-01-05T08:00:00.000Z',
};

export const companySummary = { id: company.id, name: company.name, isVerified: false };

export const opening: Opening = {
  id: 'opening-id',
  position: { id: 'position-id', title: { en: 'Backend Developer', zh: '后端开发工程师' } },
  title: 'Payments Engineer',
  city: { code: 'shanghai', name: { en: 'Shanghai', zh: '上海' } },
  description: '',
  language: 'en',
  questionCount: 3,
  inviteCode: 'K7M2XQ4P',
  inviteUrl: 'https://spotlit.example/invite/K7M2XQ4P',
  status: 'open',
  deadline: null,
  isAccepting: true,
  createdAt: '2026-01-05T08:00:00.000Z',
  customQuestions: [
    { text: 'Why payments?', competency: 'learning' },
    { text: 'Why us?', competency: 'communication' },
  ],
};

export const closedOpening: Opening = { ...opening, status: 'closed', isAccepting: false };

export const invite: Invite = {
  ...opening,
  company: companySummary,
  progress: null,
  interviewId: null,
  reportId: null,
};
