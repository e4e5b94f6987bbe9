import { defineTranslations } from '../defineTranslations';

export const interviews = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
