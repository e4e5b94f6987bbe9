import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const pool = defineTranslations({
  en: {},
  zh: {},
});
