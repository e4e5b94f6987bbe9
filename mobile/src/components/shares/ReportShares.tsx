import type { Report, ReportShare } from '@spotlit/common/api';
import { useReportShares, useRevokeReportShare } from '@spotlit/common/queries/shares';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { useFormatter } from '@/hooks/useFormatter';

import { ShareSheet } from './ShareSheet';

function ShareRow({
  reportId,
  share: { company, createdAt },
}: {
  reportId: string;
  share: ReportShare;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const confirm = useConfirm();
  const revokeShare = useRevokeReportShare();
  const details = [
    t('applications.share.sharedOn', { date: formatDate(createdAt) }),
    t(company.isVerified ? 'applications.verified' : 'applications.unverified'),
  ];

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('applications.share.revoke'),
      message: t('applications.share.revokeMessage', { company: company.name }),
      confirmLabel: t('applications.share.revoke'),
      cancelLabel: t('applications.share.keep'),
      destructive: true,
    });
    if (isConfirmed) revokeShare.mutate({ path: { reportId, companyId: company.id } });
  }

  return (
    <ListRow
      leading={<Avatar name={company.name} size={40} />}
      title={company.name}
      subtitle={details.join(' · ')}
      trailing={
        <IconButton
          icon="close-circle-outline"
          color="muted"
          label={t('applications.share.revokeLabel', { company: company.name })}
          disabled={revokeShare.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}

/** Share to employer, and the companies that have the report. */
export function ReportShares({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const shares = useReportShares(report.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="share-social"
        title={t('applications.share.title')}
        subtitle={t('applications.share.hint')}
        onPress={() => setIsSheetVisible(true)}
      />
      <QueryState query={shares} skeleton={null} compact>
        {(items) =>
          items.map((share) => (
            <ShareRow key={share.company.id} reportId={report.id} share={share} />
          ))
        }
      </QueryState>
      <ShareSheet
        report={report}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
