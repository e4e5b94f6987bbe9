import { defineTranslations } from '../defineTranslations';

export const pool = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
