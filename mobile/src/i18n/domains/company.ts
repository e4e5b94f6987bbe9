import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const company = defineTranslations({
  en: {},
  zh: {},
});
