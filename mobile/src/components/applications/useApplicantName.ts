import type { ApplicationSummary } from '@spotlit/common/api';
import { formatPhone } from '@spotlit/common/phone';
import { useTranslation } from 'react-i18next';

/** An invitation may have only a number, and a withdrawn application has neither. */
export function useApplicantName(application?: Pick<ApplicationSummary, 'name' | 'phone'>): string {
  const { t } = useTranslation();
  if (application?.name) return application.name;
  return application?.phone ? formatPhone(application.phone) : t('applications.anonymous');
}
