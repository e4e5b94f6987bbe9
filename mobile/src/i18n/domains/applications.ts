import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const applications = defineTranslations({
  en: {},
  zh: {},
});
