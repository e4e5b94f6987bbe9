import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const expert = defineTranslations({
  en: {},
  zh: {},
});
