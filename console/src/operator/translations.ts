import { selectLanguage } from '@spotlit/common/i18n/defineTranslations';

import { audit } from './translations/audit';
import { catalog } from './translations/catalog';
import { companies } from './translations/companies';
import { courses } from './translations/courses';
import { cover } from './translations/cover';
import { disputes } from './translations/disputes';
import { general } from './translations/general';
import { gifts } from './translations/gifts';
import { imports } from './translations/imports';
import { jobs } from './translations/jobs';
import { prices } from './translations/prices';
import { refunds } from './translations/refunds';
import { rewards } from './translations/rewards';
import { staff } from './translations/staff';

const areas = {
  audit,
  catalog,
  companies,
  courses,
  cover,
  disputes,
  gifts,
  imports,
  jobs,
  prices,
  refunds,
  rewards,
  staff,
};

export const operator = {
  en: { ...general.en, ...selectLanguage(areas, 'en') },
  zh: { ...general.zh, ...selectLanguage(areas, 'zh') },
};
