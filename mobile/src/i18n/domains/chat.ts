import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const chat = defineTranslations({
  en: {},
  zh: {},
});
