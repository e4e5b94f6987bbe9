import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const reports = defineTranslations({
  en: {},
  zh: {},
});
