import type { RouteObject } from 'react-router';

import { HomeRedirect, RoleGuard } from './components/shell/guards';
import { SignedInLayout } from './components/shell/SignedInLayout';
import { operatorRoutes } from './operator/routes';
import { CrashPage } from './pages/CrashPage';
import { NotFoundPage } from './pages/NotFoundPage';

export const routes: RouteObject[] = [
  {
    Component: SignedInLayout,
    ErrorBoundary: CrashPage,
    HydrateFallback: () => null,
    children: [
      { index: true, Component: HomeRedirect },
      { path: 'operator', element: <RoleGuard roles={['operator']} />, children: operatorRoutes },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
