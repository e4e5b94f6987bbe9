import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const courses = defineTranslations({
  en: {},
  zh: {},
});
