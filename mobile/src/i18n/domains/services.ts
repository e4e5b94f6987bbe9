import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const services = defineTranslations({
  en: {},
  zh: {},
});
