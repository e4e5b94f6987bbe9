import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const resume = defineTranslations({
  en: {},
  zh: {},
});
