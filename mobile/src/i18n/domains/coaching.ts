import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const coaching = defineTranslations({
  en: {},
  zh: {},
});
