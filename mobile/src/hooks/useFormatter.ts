import { createFormatter, type Formatter } from '@spotlit/common/format';

import { useLanguage } from '@/i18n/language';

const FORMATTERS = { en: createFormatter('en'), zh: createFormatter('zh') };

export function useFormatter(): Formatter {
  return FORMATTERS[useLanguage()];
}
