import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const notifications = defineTranslations({
  en: {},
  zh: {},
});
