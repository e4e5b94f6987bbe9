import { defineTranslations } from '../defineTranslations';

export const courses = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
