import type { NotificationTarget, User } from '@spotlit/common/api';

import type { IconName } from '@/components/ui/Icon';

export const TARGET_ICONS: Record<NotificationTarget['type'], IconName> = {
  report: 'document-text',
  interview: 'videocam',
  invite: 'mail-open',
  application: 'person',
  my_applications: 'briefcase',
  team: 'people',
  company: 'business',
  order: 'receipt',
  consent_request: 'shield-checkmark',
  thread: 'chatbubbles',
  redemptions: 'gift',
  pool: 'sparkles',
};

export function getTargetHref({ type, id = '' }: NotificationTarget, role: User['role']): string {
  const hrefs: Record<NotificationTarget['type'], string> = {
    report: `/reports/${id}`,
    interview: `/interviews/${id}`,
    invite: `/invite/${id}`,
    application: `/applications/${id}`,
    my_applications: '/my-applications',
    team: '/team',
    company: '/employer/company',
    order: role === 'expert' ? `/expert-orders/${id}` : `/orders/${id}`,
    consent_request: `/consents/${id}`,
    thread: `/threads/${id}`,
    redemptions: '/redemptions',
    pool: '/pool',
  };
  return hrefs[type];
}
