import { defineTranslations } from '../defineTranslations';

export const services = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
