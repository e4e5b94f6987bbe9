import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

/** Returns a function that gives "Today", "Yesterday" or the date. */
export function useDayLabel(): (time: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (time) => {
    if (isToday(time)) return t('chat.today');
    return isYesterday(time) ? t('chat.yesterday') : formatDate(time);
  };
}
