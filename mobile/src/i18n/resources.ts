import { selectLanguage } from '@spotlit/common/i18n/defineTranslations';
import { analytics } from '@spotlit/common/i18n/screens/analytics';
import { applications } from '@spotlit/common/i18n/screens/applications';
import { auth } from '@spotlit/common/i18n/screens/auth';
import { common } from '@spotlit/common/i18n/screens/common';
import { invitations } from '@spotlit/common/i18n/screens/invitations';
import { openings } from '@spotlit/common/i18n/screens/openings';
import { pool } from '@spotlit/common/i18n/screens/pool';
import { reports } from '@spotlit/common/i18n/screens/reports';
import { sharedTranslations } from '@spotlit/common/i18n/sharedTranslations';

import { chat } from './domains/chat';
import { coaching } from './domains/coaching';
import { company } from './domains/company';
import { courses } from './domains/courses';
import { expert } from './domains/expert';
import { home } from './domains/home';
import { integration } from './domains/integration';
import { interview } from './domains/interview';
import { notifications } from './domains/notifications';
import { orders } from './domains/orders';
import { points } from './domains/points';
import { positions } from './domains/positions';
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
