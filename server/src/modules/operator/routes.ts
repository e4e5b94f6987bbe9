import type { Route } from '../../http/route.ts';
import { auditRoutes } from './audit/routes.ts';
import { bankRoutes } from './catalog/routes.ts';
import { companyRoutes } from './companies/routes.ts';
import { authoringRoutes } from './courses/routes.ts';
import { importRoutes } from './imports/routes.ts';
import { failedJobRoutes } from './jobs/routes.ts';
import { giftRoutes } from './rewards/routes.ts';
import { staffRoutes } from './staff/routes.ts';

/** The routes for prices and refunds are in orders/payment-routes.ts. */
export const operatorRoutes: Route[] = [
  ...bankRoutes,
  ...authoringRoutes,
  ...importRoutes,
  ...giftRoutes,
  ...companyRoutes,
  ...staffRoutes,
  ...failedJobRoutes,
  ...auditRoutes,
];
