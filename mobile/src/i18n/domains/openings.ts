import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const openings = defineTranslations({
  en: {},
  zh: {},
});
