import { usePoolDownloaders } from '@spotlit/common/queries/pool';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyBlockRow } from '@/components/pool/CompanyBlockRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/navigation/goBack';

export default function PoolDownloadersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePoolDownloaders();
  const hasDownloaders = !!query.data?.pages[0]?.items.length;
  return (
    <Screen scroll={false} header={<Header title={t('pool.downloaders.title')} />}>
      <PagedList
        query={query}
        header={
          hasDownloaders && (
            <Notice tone="neutral" icon="lock-open" message={t('pool.downloaders.explanation')} />
          )
        }
        keyExtractor={({ company }) => company.id}
        renderItem={(downloader) => <CompanyBlockRow {...downloader} />}
        empty={
          <EmptyState
            icon="download-outline"
            title={t('pool.downloaders.emptyTitle')}
            message={t('pool.downloaders.emptyMessage')}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
