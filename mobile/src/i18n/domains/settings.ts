import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const settings = defineTranslations({
  en: {},
  zh: {},
});
