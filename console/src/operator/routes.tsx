import type { RouteObject } from 'react-router';

import type { NavigationItem } from '@/components/shell/NavigationLink';

/** The operator's sidebar. The first entry is their home page. */
export const operatorNavigation: NavigationItem[] = [];

/** Mounted under /operator. Each page is lazy, so that other roles never download it. */
export const operatorRoutes: RouteObject[] = [];
