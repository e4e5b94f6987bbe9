import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const invitations = defineTranslations({
  en: {},
  zh: {},
});
