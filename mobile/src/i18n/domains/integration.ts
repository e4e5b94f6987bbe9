import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const integration = defineTranslations({
  en: {},
  zh: {},
});
