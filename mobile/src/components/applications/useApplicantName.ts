import type { ApplicationSummary } from '@spotlit/common/api';
import { getApplicantName } from '@spotlit/common/applications/names';
import { useTranslation } from 'react-i18next';

export function useApplicantName(application?: Pick<ApplicationSummary, 'name' | 'phone'>): string {
  const { t } = useTranslation();
  return getApplicantName(application) ?? t('applications.anonymous');
}
