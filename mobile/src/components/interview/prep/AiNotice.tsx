import type { CompanySummary } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/Flex';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';

interface NoticeItemProps {
  icon: IconName;
  title: string;
  message: string;
  warning?: string;
}

function NoticeItem({ icon, title, message, warning }: NoticeItemProps) {
  return (
    <Row align="flex-start">
      <IconCircle name={icon} size={36} />
      <Column gap="xs" fill>
        <Column gap="none">
          <Text variant="label">{title}</Text>
          <Text variant="small" color="muted">
            {message}
          </Text>
        </Column>
        {!!warning && <StatusChip tone="warning" icon="alert-circle" label={warning} />}
      </Column>
    </Row>
  );
}

/** What the candidate must know before the first recording. A practice interview has no company. */
export function AiNotice({ company }: { company?: CompanySummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <NoticeItem
        icon="sparkles"
        title={t('interview.prep.aiTitle')}
        message={t('interview.prep.aiMessage', { name: t('interview.interviewerName') })}
      />
      <NoticeItem
        icon="chatbox-ellipses"
        title={t('interview.prep.wordsTitle')}
        message={t('interview.prep.wordsMessage')}
      />
      {company ? (
        <NoticeItem
          icon="eye"
          title={t('interview.prep.companyTitle', { company: company.name })}
          message={t('interview.prep.companyMessage')}
          warning={company.isVerified ? undefined : t('interview.prep.unverified')}
        />
      ) : (
        <NoticeItem
          icon="lock-closed"
          title={t('interview.prep.privateTitle')}
          message={t('interview.prep.privateMessage')}
        />
      )}
    </Column>
  );
}
