import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const points = defineTranslations({
  en: {},
  zh: {},
});
