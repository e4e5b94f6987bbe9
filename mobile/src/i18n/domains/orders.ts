import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const orders = defineTranslations({
  en: {},
  zh: {},
});
