import { Navigate, type RouteObject } from 'react-router';

/** Mounted under /operator. Each page is lazy, so that other roles never download it. */
export const operatorRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="positions" replace /> },
  {
    path: 'positions',
    lazy: { Component: async () => (await import('./catalog/PositionsPage')).PositionsPage },
  },
  {
    path: 'positions/:positionId',
    lazy: { Component: async () => (await import('./catalog/PositionPage')).PositionPage },
  },
  {
    path: 'questions',
    lazy: { Component: async () => (await import('./catalog/QuestionsPage')).QuestionsPage },
  },
  {
    path: 'questions/import',
    lazy: { Component: async () => (await import('./imports/ImportPage')).QuestionImportPage },
  },
  {
    path: 'courses',
    lazy: { Component: async () => (await import('./courses/CoursesPage')).CoursesPage },
  },
  {
    path: 'courses/import',
    lazy: { Component: async () => (await import('./imports/ImportPage')).CourseImportPage },
  },
  {
    path: 'courses/:courseId',
    lazy: { Component: async () => (await import('./courses/CoursePage')).CoursePage },
  },
  {
    path: 'rewards',
    lazy: { Component: async () => (await import('./rewards/RewardsPage')).RewardsPage },
  },
  {
    path: 'gifts',
    lazy: { Component: async () => (await import('./rewards/GiftsPage')).GiftsPage },
  },
  {
    path: 'companies',
    lazy: { Component: async () => (await import('./companies/CompaniesPage')).CompaniesPage },
  },
  {
    path: 'disputes',
    lazy: { Component: async () => (await import('./companies/DisputesPage')).DisputesPage },
  },
  {
    path: 'prices',
    lazy: { Component: async () => (await import('./billing/PricesPage')).PricesPage },
  },
  {
    path: 'refunds',
    lazy: { Component: async () => (await import('./billing/RefundsPage')).RefundsPage },
  },
  { path: 'staff', lazy: { Component: async () => (await import('./staff/StaffPage')).StaffPage } },
  {
    path: 'failed-jobs',
    lazy: { Component: async () => (await import('./system/FailedJobsPage')).FailedJobsPage },
  },
  {
    path: 'audit-log',
    lazy: { Component: async () => (await import('./system/AuditPage')).AuditPage },
  },
];
