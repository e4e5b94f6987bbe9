import type { User } from '@spotlit/common/api';

import { useSessionStore } from '@/stores/session';

export const STAGE_HREFS = {
  signedOut: '/welcome',
  needsCompany: '/company-setup',
  needsProfile: '/profile',
  operator: '/operator',
  candidate: '/home',
  employer: '/employer/home',
  expert: '/expert/queue',
} as const;

type AccountStage = keyof typeof STAGE_HREFS;

const ONBOARDED_STAGES: AccountStage[] = ['candidate', 'employer', 'expert'];

/** The first prefix that matches a route's path under app/ decides. Other routes are public. */
const ROUTE_ACCESS: [prefix: string, stages: AccountStage[]][] = [
  ['(auth)', ['signedOut']],
  ['(onboarding)/profile', ['needsProfile']],
  ['(onboarding)/operator', ['operator']],
  ['(onboarding)', ['needsCompany']],
  ['(candidate)', ['candidate']],
  ['(employer)', ['employer']],
  ['(expert)', ['expert']],
  ['(shared)', ONBOARDED_STAGES],
];

function getAccountStage(user: User | null): AccountStage {
  if (!user) return 'signedOut';
  if (user.role === 'operator') return 'operator';
  const role = user.role === 'candidate' || user.role === 'expert' ? user.role : 'employer';
  if (role === 'employer' && !user.companyId) return 'needsCompany';
  return user.displayName ? role : 'needsProfile';
}

export function useAccountStage(): AccountStage {
  return useSessionStore((session) => getAccountStage(session.user));
}

export function isOnboarded(stage: AccountStage): boolean {
  return ONBOARDED_STAGES.includes(stage);
}

export function canAccessRoute(routeName: string, stage: AccountStage): boolean {
  const rule = ROUTE_ACCESS.find(([prefix]) => routeName.startsWith(prefix));
  return !rule || rule[1].includes(stage);
}
