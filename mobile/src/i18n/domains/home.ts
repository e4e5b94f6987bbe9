import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const home = defineTranslations({
  en: {},
  zh: {},
});
