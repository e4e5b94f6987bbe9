import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.ts';
import type { Principal } from '../modules/accounts/principal.ts';
import { User } from '../modules/accounts/schemas.ts';
import { exportApplicationsData } from '../modules/applications/personal-data.ts';
import { exportChatData } from '../modules/chat/personal-data.ts';
import { exportCoursesData } from '../modules/courses/personal-data.ts';
import { notifications } from '../modules/notifications/tables.ts';
import { exportOrdersData } from '../modules/orders/personal-data.ts';
import { exportPointsData } from '../modules/points/personal-data.ts';
import { exportPoolData } from '../modules/pool/personal-data.ts';
import { exportInterviewsData } from '../modules/reports/personal-data.ts';
import { findResumeSections } from '../modules/resumes/service.ts';
import { exportRewardsData } from '../modules/rewards/personal-data.ts';
import { exportServicesData } from '../modules/services/personal-data.ts';
import { exportSharesData } from '../modules/shares/personal-data.ts';
import { exportTeamData } from '../modules/team/personal-data.ts';

const ACCOUNT_EXPORTS: RateLimit = { name: 'account_exports', maxCount: 10, windowSec: 3600 };

export async function exportAccount(
  dependencies: Dependencies,
  user: Principal,
): Promise<Record<string, unknown>> {
  const { db, clock, settings } = dependencies;
  await consumeRateLimit(dependencies, ACCOUNT_EXPORTS, user.id);
  const { title, body, createdAt } = notifications;
  return {
    exportedAt: clock.now(),
    mediaOrigin: settings.publicUrl,
    account: User.parse(user),
    interviews: await exportInterviewsData(dependencies, user.id),
    resume: (await findResumeSections(dependencies, user.id)) ?? null,
    hiring: await exportApplicationsData(dependencies, user.id),
    shares: await exportSharesData(dependencies, user.id),
    talentPool: await exportPoolData(dependencies, user.id),
    services: await exportServicesData(dependencies, user.id),
    orders: await exportOrdersData(dependencies, user.id),
    team: await exportTeamData(dependencies, user.id),
    messages: await exportChatData(dependencies, user.id),
    courses: await exportCoursesData(dependencies, user.id),
    points: await exportPointsData(dependencies, user.id),
    redemptions: await exportRewardsData(dependencies, user.id),
    notifications: await db
      .select({ title, body, createdAt })
      .from(notifications)
      .where(eq(notifications.userId, user.id)),
  };
}
