import { createFormatter, type Formatter } from '@spotlit/common/format';
import { useMemo } from 'react';

import { useLanguage } from '@/i18n/language';

export function useFormatter(): Formatter {
  const language = useLanguage();
  return useMemo(() => createFormatter(language), [language]);
}
