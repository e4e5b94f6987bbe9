import { defineTranslations } from '../defineTranslations';

export const operator = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
