import type { User } from '@spotlit/common/api';

export const candidate: User = {
  id: 'candidate-id',
  role: 'candidate',
  companyId: null,
  displayName: 'Lin Yue',
  phone: '+8613800138000',
  language: 'en',
  mutedSmsCategories: [],
  createdAt: '2026-01-05T08:00:00.000Z',
};

export const admin: User = {
  ...candidate,
  id: 'admin-id',
  role: 'employer_admin',
  companyId: 'company-id',
  displayName: 'Chen Wei',
};

export const recruiter: User = { ...admin, id: 'recruiter-id', role: 'recruiter' };

export const expert: User = {
  ...candidate,
  id: 'expert-id',
  role: 'expert',
  displayName: 'Zhao Min',
};
