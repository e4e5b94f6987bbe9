import { defineTranslations } from '../defineTranslations';

export const points = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
