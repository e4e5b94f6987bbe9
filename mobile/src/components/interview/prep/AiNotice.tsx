import type { CompanySummary } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VerificationChip } from '@/components/company/VerificationChip';
import { ExplainerRow } from '@/components/ui/ExplainerRow';
import { Column } from '@/components/ui/Flex';

/** What the candidate must know before the first recording. A practice interview has no company. */
export function AiNotice({ company }: { company?: CompanySummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <ExplainerRow
        icon="sparkles"
        title={t('interview.prep.aiTitle')}
        message={t('interview.prep.aiMessage', { name: t('interview.interviewerName') })}
      />
      <ExplainerRow
        icon="chatbox-ellipses"
        title={t('interview.prep.wordsTitle')}
        message={t('interview.prep.wordsMessage')}
      />
      {company ? (
        <ExplainerRow
          icon="eye"
          title={t('interview.prep.companyTitle', { company: company.name })}
          message={t('interview.prep.companyMessage')}
        >
          {!company.isVerified && <VerificationChip isVerified={false} />}
        </ExplainerRow>
      ) : (
        <ExplainerRow
          icon="lock-closed"
          title={t('interview.prep.privateTitle')}
          message={t('interview.prep.privateMessage')}
        />
      )}
    </Column>
  );
}
