import { defineTranslations } from '../defineTranslations';

export const integration = defineTranslations({
  en: { errors: {}, labels: {} },
  zh: { errors: {}, labels: {} },
});
