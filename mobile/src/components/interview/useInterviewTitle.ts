import type { InterviewSummary } from '@spotlit/common/api';

import { useLanguage } from '@/i18n/language';

export function useInterviewTitle({ opening, position }: InterviewSummary): string {
  const language = useLanguage();
  return opening?.title ?? position.title[language];
}
