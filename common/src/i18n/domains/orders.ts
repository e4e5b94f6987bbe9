import { defineTranslations } from '../defineTranslations';

export const orders = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
