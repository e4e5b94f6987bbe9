import { defineTranslations } from '../defineTranslations';

export const resumes = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
