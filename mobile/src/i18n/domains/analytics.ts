import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const analytics = defineTranslations({
  en: {},
  zh: {},
});
