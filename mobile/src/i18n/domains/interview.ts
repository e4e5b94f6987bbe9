import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const interview = defineTranslations({
  en: {},
  zh: {},
});
