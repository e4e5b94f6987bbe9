import type { Route } from './http/route.ts';
import { accountRoutes } from './modules/accounts/routes.ts';
import { analyticsRoutes } from './modules/analytics/routes.ts';
import { applicationRoutes } from './modules/applications/routes.ts';
import { catalogRoutes } from './modules/catalog/routes.ts';
import { chatRoutes } from './modules/chat/routes.ts';
import { coachingRoutes } from './modules/coaching/routes.ts';
import { courseRoutes } from './modules/courses/routes.ts';
import { expertRoutes } from './modules/experts/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { integrationRoutes } from './modules/integration/routes.ts';
import { answerRoutes } from './modules/interviews/answer-routes.ts';
import { interviewRoutes } from './modules/interviews/routes.ts';
import { invitationRoutes } from './modules/invitations/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { openingRoutes } from './modules/openings/routes.ts';
import { operatorRoutes } from './modules/operator/routes.ts';
import { orderRoutes } from './modules/orders/routes.ts';
import { partnerRoutes } from './modules/partner/routes.ts';
import { pointsRoutes } from './modules/points/routes.ts';
import { poolRoutes } from './modules/pool/routes.ts';
import { privacyRoutes } from './modules/privacy/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { resumeRoutes } from './modules/resumes/routes.ts';
import { rewardRoutes } from './modules/rewards/routes.ts';
import { serviceRoutes } from './modules/services/routes.ts';
import { shareRoutes } from './modules/shares/routes.ts';
import { teamRoutes } from './modules/team/routes.ts';

export const routes: Route[] = [
  ...accountRoutes,
  ...teamRoutes,
  ...catalogRoutes,
  ...notificationRoutes,
  ...pointsRoutes,
  ...rewardRoutes,
  ...courseRoutes,
  ...openingRoutes,
  ...invitationRoutes,
  ...interviewRoutes,
  ...answerRoutes,
  ...reportRoutes,
  ...coachingRoutes,
  ...shareRoutes,
  ...applicationRoutes,
  ...analyticsRoutes,
  ...resumeRoutes,
  ...poolRoutes,
  ...chatRoutes,
  ...expertRoutes,
  ...orderRoutes,
  ...serviceRoutes,
  ...integrationRoutes,
  ...partnerRoutes,
  ...operatorRoutes,
  ...privacyRoutes,
  ...healthRoutes,
];
