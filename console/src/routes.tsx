import { Navigate, type RouteObject } from 'react-router';

import { OpeningLayout } from './components/openings/OpeningLayout';
import { HomeRedirect, RoleGuard } from './components/shell/guards';
import { SignedInLayout } from './components/shell/SignedInLayout';
import { operatorRoutes } from './operator/routes';
import { AnalyticsPage } from './pages/AnalyticsPage';
import { CandidatesPage } from './pages/CandidatesPage';
import { CrashPage } from './pages/CrashPage';
import { InvitePage } from './pages/InvitePage';
import { NewReportsPage } from './pages/NewReportsPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { OpeningsPage } from './pages/OpeningsPage';
import { ReportsPage } from './pages/ReportsPage';
import { SavedCandidatesPage } from './pages/SavedCandidatesPage';
import { SharedReportsPage } from './pages/SharedReportsPage';

export const routes: RouteObject[] = [
  {
    Component: SignedInLayout,
    ErrorBoundary: CrashPage,
    HydrateFallback: () => null,
    children: [
      { index: true, Component: HomeRedirect },
      {
        element: <RoleGuard roles={['candidate']} />,
        children: [{ path: 'reports/:detailId?', Component: ReportsPage }],
      },
      {
        element: <RoleGuard roles={['employer_admin', 'recruiter']} />,
        children: [
          { path: 'openings', Component: OpeningsPage },
          {
            path: 'openings/:openingId',
            Component: OpeningLayout,
            children: [
              { index: true, element: <Navigate to="candidates" replace /> },
              { path: 'candidates/:detailId?', Component: CandidatesPage },
              { path: 'analytics', Component: AnalyticsPage },
              { path: 'invite', Component: InvitePage },
            ],
          },
          { path: 'new-reports/:detailId?', Component: NewReportsPage },
          { path: 'shared-reports/:detailId?', Component: SharedReportsPage },
          { path: 'saved-candidates/:detailId?', Component: SavedCandidatesPage },
        ],
      },
      { path: 'operator', element: <RoleGuard roles={['operator']} />, children: operatorRoutes },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
