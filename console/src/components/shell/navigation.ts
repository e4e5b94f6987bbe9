import type { User } from '@spotlit/common/api';

import { operatorNavigation } from '@/operator/routes';

import type { NavigationItem } from './NavigationLink';

/** The user's sidebar entries. The first is their home page. */
export function getNavigation(user: User): NavigationItem[] {
  return user.role === 'operator' ? operatorNavigation : [];
}
