import type { PoolProfile } from '@spotlit/common/api';
import { useLeavePool } from '@spotlit/common/queries/pool';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toast';
import { useFormatter } from '@/hooks/useFormatter';

import { BlockedCompaniesRow } from './BlockedCompaniesRow';
import { CardPreview } from './CardPreview';
import { ConsentTerms } from './ConsentTerms';
import { RecentDownloaders } from './RecentDownloaders';

const STATUS_STYLES = {
  listed: { tone: 'success', icon: 'checkmark-circle' },
  awaiting_report: { tone: 'info', icon: 'time' },
  hidden: { tone: 'warning', icon: 'eye-off' },
} as const;

interface MembershipProps {
  profile: PoolProfile;
  status: keyof typeof STATUS_STYLES;
}

/** The Talent Pool screen's content for a candidate who has opted in. */
export function Membership({ profile, status }: MembershipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatter();
  const confirm = useConfirm();
  const leavePool = useLeavePool();
  const { pinnedReport, consentGrantedAt } = profile;

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pool.member.leaveTitle'),
      message: t('pool.member.leaveMessage'),
      confirmLabel: t('pool.member.leaveConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await leavePool.mutateAsync({});
    showToast(t('pool.member.left'));
  }

  return (
    <>
      <Notice
        {...STATUS_STYLES[status]}
        title={t(`pool.status.${status}.title`)}
        message={t(`pool.status.${status}.message`)}
      />
      <Section
        title={t('pool.member.card')}
        action={{ label: t('common.edit'), onPress: () => router.push('/pool/edit') }}
      >
        <CardPreview profile={profile} />
        <RowGroup>
          {pinnedReport && (
            <ListRow
              variant="plain"
              icon="document-text"
              title={t('pool.member.pinnedReport')}
              subtitle={formatDateTime(pinnedReport.createdAt)}
              onPress={() => router.push(`/reports/${pinnedReport.id}`)}
            />
          )}
          <BlockedCompaniesRow />
        </RowGroup>
      </Section>
      <RecentDownloaders isMember />
      <Section
        title={t('pool.consent.title')}
        description={
          consentGrantedAt
            ? t('pool.consent.grantedAt', { date: formatDate(consentGrantedAt) })
            : undefined
        }
      >
        <ConsentTerms />
      </Section>
      <Button title={t('pool.member.leave')} variant="destructive" onPress={confirmLeave} />
    </>
  );
}
