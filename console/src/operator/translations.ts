import { defineTranslations } from '@spotlit/common/i18n/defineTranslations';

export const operator = defineTranslations({ en: {}, zh: {} });
