import { selectLanguage } from '@spotlit/common/i18n/defineTranslations';
import { sharedTranslations } from '@spotlit/common/i18n/sharedTranslations';

import { analytics } from './domains/analytics';
import { applications } from './domains/applications';
import { auth } from './domains/auth';
import { chat } from './domains/chat';
import { coaching } from './domains/coaching';
import { common } from './domains/common';
import { company } from './domains/company';
import { courses } from './domains/courses';
import { expert } from './domains/expert';
import { home } from './domains/home';
import { integration } from './domains/integration';
import { interview } from './domains/interview';
import { invitations } from './domains/invitations';
import { notifications } from './domains/notifications';
import { openings } from './domains/openings';
import { orders } from './domains/orders';
import { points } from './domains/points';
import { pool } from './domains/pool';
import { positions } from './domains/positions';
import { reports } from './domains/reports';
import { resume } from './domains/resume';
import { services } from './domains/services';
import { settings } from './domains/settings';

const domains = {
  ...sharedTranslations,
  analytics,
  applications,
  auth,
  chat,
  coaching,
  common,
  company,
  courses,
  expert,
  home,
  integration,
  interview,
  invitations,
  notifications,
  openings,
  orders,
  points,
  pool,
  positions,
  reports,
  resume,
  services,
  settings,
};

export const resources = {
  en: { translation: selectLanguage(domains, 'en') },
  zh: { translation: selectLanguage(domains, 'zh') },
};
