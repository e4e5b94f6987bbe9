import type { User } from '@spotlit/common/api';
import { useNewReports } from '@spotlit/common/queries/applications';
import type { ReactElement } from 'react';
import {
  IoBookmarkOutline,
  IoBriefcaseOutline,
  IoDocumentTextOutline,
  IoFileTrayFullOutline,
  IoShareSocialOutline,
} from 'react-icons/io5';

import { operatorNavigation } from '@/operator/navigation';

import type { NavigationGroup } from './NavigationLink';
import { QueueBadge } from './QueueBadge';

const NewReportsBadge = (): ReactElement => <QueueBadge query={useNewReports()} />;

const CANDIDATE_NAVIGATION: NavigationGroup = {
  items: [{ path: '/reports', labelKey: 'common.tabs.reports', icon: IoDocumentTextOutline }],
};

const EMPLOYER_NAVIGATION: NavigationGroup = {
  items: [
    { path: '/openings', labelKey: 'openings.list.title', icon: IoBriefcaseOutline },
    {
      path: '/new-reports',
      labelKey: 'applications.newReports.title',
      icon: IoFileTrayFullOutline,
      Badge: NewReportsBadge,
    },
    {
      path: '/shared-reports',
      labelKey: 'applications.sharedReports.title',
      icon: IoShareSocialOutline,
    },
    { path: '/saved-candidates', labelKey: 'pool.saved.title', icon: IoBookmarkOutline },
  ],
};

/** The user's sidebar entries. The first is their home page. */
export function getNavigation(user: User): NavigationGroup[] {
  if (user.role === 'operator') return operatorNavigation;
  if (user.role === 'candidate') return [CANDIDATE_NAVIGATION];
  return user.companyId ? [EMPLOYER_NAVIGATION] : [];
}
