import type { User } from '@spotlit/common/api';
import {
  IoBookmarkOutline,
  IoBriefcaseOutline,
  IoDocumentTextOutline,
  IoFileTrayFullOutline,
  IoShareSocialOutline,
} from 'react-icons/io5';

import { operatorNavigation } from '@/operator/routes';

import type { NavigationItem } from './NavigationLink';

const CANDIDATE_NAVIGATION: NavigationItem[] = [
  { path: '/reports', labelKey: 'common.tabs.reports', icon: IoDocumentTextOutline },
];

const EMPLOYER_NAVIGATION: NavigationItem[] = [
  { path: '/openings', labelKey: 'openings.list.title', icon: IoBriefcaseOutline },
  { path: '/new-reports', labelKey: 'applications.newReports.title', icon: IoFileTrayFullOutline },
  {
    path: '/shared-reports',
    labelKey: 'applications.sharedReports.title',
    icon: IoShareSocialOutline,
  },
  { path: '/saved-candidates', labelKey: 'pool.saved.title', icon: IoBookmarkOutline },
];

/** The user's sidebar entries. The first is their home page. */
export function getNavigation(user: User): NavigationItem[] {
  if (user.role === 'operator') return operatorNavigation;
  if (user.role === 'candidate') return CANDIDATE_NAVIGATION;
  return user.companyId ? EMPLOYER_NAVIGATION : [];
}
