import type { Tone } from '@spotlit/common/tokens';
import type { ParseKeys } from 'i18next';

import type { IconName } from '@/components/ui/Icon';

interface Destination {
  href: string;
  titleKey: ParseKeys;
  icon: IconName;
  tone: Tone;
}

/** The screens that menus and tiles open, so that each has one title and one icon everywhere. */
export const DESTINATIONS = {
  positions: { href: '/positions', titleKey: 'home.positions', icon: 'search', tone: 'brand' },
  reports: {
    href: '/reports',
    titleKey: 'common.tabs.reports',
    icon: 'stats-chart',
    tone: 'success',
  },
  courses: { href: '/courses', titleKey: 'courses.title', icon: 'school', tone: 'warning' },
  myCourses: { href: '/my-courses', titleKey: 'courses.mine', icon: 'library', tone: 'warning' },
  resume: { href: '/resume', titleKey: 'resume.title', icon: 'document-text', tone: 'info' },
  chat: { href: '/threads', titleKey: 'common.tabs.chat', icon: 'chatbubbles', tone: 'brand' },
  invite: { href: '/invite', titleKey: 'invitations.code.label', icon: 'ticket', tone: 'success' },
  myApplications: {
    href: '/my-applications',
    titleKey: 'applications.own.title',
    icon: 'briefcase',
    tone: 'brand',
  },
  progress: {
    href: '/progress',
    titleKey: 'coaching.progress.title',
    icon: 'trending-up',
    tone: 'success',
  },
  pool: { href: '/pool', titleKey: 'pool.title', icon: 'people', tone: 'info' },
  receivedConsents: {
    href: '/consents',
    titleKey: 'services.consents.receivedTitle',
    icon: 'shield-checkmark',
    tone: 'success',
  },
  points: { href: '/points', titleKey: 'points.title', icon: 'star', tone: 'warning' },
  settings: { href: '/settings', titleKey: 'settings.title', icon: 'settings', tone: 'neutral' },

  openings: {
    href: '/openings',
    titleKey: 'openings.list.title',
    icon: 'briefcase',
    tone: 'brand',
  },
  sharedReports: {
    href: '/shared-reports',
    titleKey: 'applications.sharedReports.title',
    icon: 'share-social',
    tone: 'info',
  },
  savedCandidates: {
    href: '/talent/saved',
    titleKey: 'pool.saved.title',
    icon: 'bookmark',
    tone: 'success',
  },
  askExpert: {
    href: '/threads/new',
    titleKey: 'chat.askExpertShort',
    icon: 'chatbubbles',
    tone: 'brand',
  },
  team: { href: '/team', titleKey: 'company.team.title', icon: 'people', tone: 'brand' },
  integration: {
    href: '/integration',
    titleKey: 'integration.title',
    icon: 'git-network',
    tone: 'brand',
  },
  services: {
    href: '/services',
    titleKey: 'services.title',
    icon: 'shield-checkmark',
    tone: 'success',
  },
  sentConsents: {
    href: '/consents',
    titleKey: 'services.consents.sentTitle',
    icon: 'hand-left',
    tone: 'success',
  },
  orders: { href: '/orders', titleKey: 'orders.title', icon: 'receipt', tone: 'info' },
  quota: { href: '/quota', titleKey: 'labels.orderType.quota', icon: 'download', tone: 'brand' },
  employerCourses: {
    href: '/employer/courses',
    titleKey: 'courses.title',
    icon: 'school',
    tone: 'warning',
  },
} as const satisfies Record<string, Destination>;

export type DestinationName = keyof typeof DESTINATIONS;
