import { defineTranslations } from '../defineTranslations';

export const chat = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
