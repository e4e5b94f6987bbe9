import { defineTranslations } from '../defineTranslations';

export const openings = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
