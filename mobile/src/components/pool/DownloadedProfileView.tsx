import type { DownloadedProfile } from '@spotlit/common/api';
import { useDownloadCandidate } from '@spotlit/common/queries/pool';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportView } from '@/components/reports/ReportView';
import { ResumePreview } from '@/components/resume/ResumePreview';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showErrorToast, showToast } from '@/components/ui/toast';

import { ContactCard } from './ContactCard';

const TABS = ['report', 'resume'] as const;

export function DownloadedProfileView({ profile }: { profile: DownloadedProfile }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('report');
  const downloadCandidate = useDownloadCandidate();
  const { cardId, candidateId, report, resume, hasVideoAccess } = profile;

  function downloadAgain(currentCardId: string): void {
    downloadCandidate.mutate(
      { path: { cardId: currentCardId } },
      {
        onSuccess: () => showToast(t('pool.download.updated')),
        onError: showErrorToast,
      },
    );
  }

  return (
    <>
      <Column>
        <ContactCard profile={profile} />
        {!hasVideoAccess && (
          <Notice
            tone="neutral"
            icon="videocam-off"
            title={t('pool.profile.noVideosTitle')}
            message={t('pool.profile.noVideosMessage')}
          />
        )}
        <RowGroup>
          <ListRow
            variant="plain"
            icon="shield-checkmark"
            tone="success"
            title={t('labels.orderType.background_check')}
            subtitle={t('pool.profile.backgroundCheckHint')}
            onPress={() => router.push(`/services/background-check?candidateId=${candidateId}`)}
          />
          {cardId && (
            <ListRow
              variant="plain"
              icon="refresh"
              title={t('pool.download.again')}
              subtitle={t('pool.download.againHint')}
              trailing={null}
              disabled={downloadCandidate.isPending}
              onPress={() => downloadAgain(cardId)}
            />
          )}
        </RowGroup>
      </Column>
      <SegmentedControl
        label={t('pool.profile.sections')}
        options={TABS.map((value) => ({ value, label: t(`pool.profile.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'report' && <ReportView report={report} />}
      {tab === 'resume' && resume && <ResumePreview sections={resume} />}
      {tab === 'resume' && !resume && (
        <EmptyState
          compact
          icon="document-text-outline"
          tone="neutral"
          title={t('pool.profile.noResumeTitle')}
          message={t('pool.profile.noResumeMessage')}
        />
      )}
    </>
  );
}
