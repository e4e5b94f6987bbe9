import {
  IoBookOutline,
  IoBriefcaseOutline,
  IoBusinessOutline,
  IoChatbubbleEllipsesOutline,
  IoCubeOutline,
  IoFlagOutline,
  IoGiftOutline,
  IoPeopleOutline,
  IoPricetagOutline,
  IoReceiptOutline,
  IoTimeOutline,
  IoWarningOutline,
} from 'react-icons/io5';
import { Navigate, type RouteObject } from 'react-router';

import type { NavigationItem } from '@/components/shell/NavigationLink';

/** The operator's sidebar. The first entry is their home page. */
export const operatorNavigation: NavigationItem[] = [
  { path: '/operator/positions', labelKey: 'operator.nav.positions', icon: IoBriefcaseOutline },
  {
    path: '/operator/questions',
    labelKey: 'operator.nav.questions',
    icon: IoChatbubbleEllipsesOutline,
  },
  { path: '/operator/courses', labelKey: 'operator.nav.courses', icon: IoBookOutline },
  { path: '/operator/rewards', labelKey: 'operator.nav.rewards', icon: IoGiftOutline },
  { path: '/operator/gifts', labelKey: 'operator.nav.gifts', icon: IoCubeOutline },
  { path: '/operator/companies', labelKey: 'operator.nav.companies', icon: IoBusinessOutline },
  { path: '/operator/disputes', labelKey: 'operator.nav.disputes', icon: IoFlagOutline },
  { path: '/operator/prices', labelKey: 'operator.nav.prices', icon: IoPricetagOutline },
  { path: '/operator/refunds', labelKey: 'operator.nav.refunds', icon: IoReceiptOutline },
  { path: '/operator/staff', labelKey: 'operator.nav.staff', icon: IoPeopleOutline },
  { path: '/operator/failed-jobs', labelKey: 'operator.nav.jobs', icon: IoWarningOutline },
  { path: '/operator/audit-log', labelKey: 'operator.nav.audit', icon: IoTimeOutline },
];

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
