import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const positions = defineTranslations({
  en: {},
  zh: {},
});
