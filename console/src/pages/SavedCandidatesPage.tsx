import { useSavedCandidates } from '@spotlit/common/queries/pool';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBookmark } from 'react-icons/io5';

import { SavedCandidatePane } from '@/components/pool/SavedCandidatePane';
import { ScoreCell } from '@/components/reports/scores';
import { SplitView } from '@/components/results/SplitView';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/states';
import { useLanguage } from '@/i18n/language';

export function SavedCandidatesPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Page title={t('pool.saved.title')} subtitle={t('results.saved.subtitle')}>
      <SplitView
        label={t('pool.saved.title')}
        query={useSavedCandidates()}
        basePath="/saved-candidates"
        getDetailId={({ id }) => id}
        titleHeader={t('applications.table.candidate')}
        getTitle={({ displayName }) => displayName ?? t('applications.anonymous')}
        renderSubtitle={({ position, city }) =>
          `${position.title[language]} · ${city.name[language]}`
        }
        columns={[
          {
            header: t('applications.table.score'),
            renderCell: ({ score }) => <ScoreCell score={score} />,
          },
        ]}
        empty={
          <EmptyState
            icon={IoBookmark}
            title={t('pool.saved.emptyTitle')}
            message={t('results.saved.emptyMessage')}
          />
        }
        renderDetail={(downloadId) => <SavedCandidatePane downloadId={downloadId} />}
      />
    </Page>
  );
}
