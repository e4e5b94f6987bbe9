import { defineTranslations } from '../defineTranslations';

export const integration = defineTranslations({
  en: {
    errors: {
      webhook_url_invalid: 'Enter a full address that starts with https://',
      webhook_url_missing: 'Save a webhook address first.',
    },
    labels: {},
  },
  zh: {
    errors: {
      webhook_url_invalid: '请输入以 https:// 开头的完整地址。',
      webhook_url_missing: '请先保存回调地址。',
    },
    labels: {},
  },
});
