import { defineTranslations } from '../defineTranslations';

export const applications = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
