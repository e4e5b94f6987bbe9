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

import { operator } from '../operator/translations';
import { results } from './domains/results';
import { shell } from './domains/shell';

const domains = {
  ...sharedTranslations,
  analytics,
  applications,
  auth,
  common,
  invitations,
  openings,
  operator,
  pool,
  reports,
  results,
  shell,
};

export const resources = {
  en: { translation: selectLanguage(domains, 'en') },
  zh: { translation: selectLanguage(domains, 'zh') },
};
